import { z } from 'zod';
import { optional } from '../../../domain/fields.js';
import { PROJECT_TYPES, projectSchema } from '../../../domain/projects.js';
import { saveProject } from '../../api/projects.js';
import { loadProject } from '../../api/serverReads.js';
import ChoiceField from '../../controls/form/ChoiceField.js';
import FormScreen from '../../controls/form/FormScreen.js';
import TextField from '../../controls/form/TextField.js';
import Section from '../../controls/Section.js';
import useEditor from '../../hooks/useEditor.js';
import useServices from '../../hooks/useServices.js';
import MembersField from './MembersField.js';

// An address that was typed but never added would otherwise be lost unseen.
const formSchema = projectSchema.extend({
  memberEmail: optional(z.never('Tap “Add member”, or clear this field')),
});

const ProjectForm = ({ project, isNew = false }) => {
  const { firebase } = useServices();
  const editor = useEditor({
    draftName: isNew ? 'project' : `${project.id}/project`,
    schema: formSchema,
    original: project,
    extraFields: { memberEmail: null },
    save: request => saveProject(firebase, request),
    reload: ({ id }) => loadProject(firebase, id),
    returnsTo: 'Home',
  });

  return (
    <FormScreen title={isNew ? 'New project' : 'Edit project'} editor={editor}>
      <TextField name="name" label="Name" autoCapitalize="words" />
      <TextField name="client" label="Client" autoCapitalize="words" />
      <TextField
        name="jobNumber"
        label="Job number (optional)"
        autoCapitalize="characters"
      />
      {isNew && (
        <ChoiceField
          name="type"
          label="Type (can’t be changed later)"
          choices={PROJECT_TYPES}
        />
      )}
      <Section title="Members">
        <MembersField creatorId={isNew ? project.members[0].userId : null} />
      </Section>
    </FormScreen>
  );
};

export default ProjectForm;
