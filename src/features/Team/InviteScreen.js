import { ROLES, invitationSchema } from '../../../domain/people.js';
import { Problem } from '../../../domain/Problem.js';
import { sendPasswordMail } from '../../api/account.js';
import { inviteTeammate } from '../../api/team.js';
import ChoiceField from '../../controls/form/ChoiceField.js';
import { EMAIL_INPUT } from '../../controls/form/emailInput.js';
import FormScreen from '../../controls/form/FormScreen.js';
import TextField from '../../controls/form/TextField.js';
import Text from '../../controls/Text.js';
import { showToast } from '../../controls/Toasts.js';
import useEditor from '../../hooks/useEditor.js';
import useServices from '../../hooks/useServices.js';
import useTeam from './useTeam.js';

// The server leaves a teammate as they are, which suits a retried invitation
// but would hide from the lead that a new role, or a return, did not happen.
const wouldChange = (person, invitation) =>
  person.email === invitation.email &&
  (!person.active || person.role !== invitation.role);

const InviteScreen = () => {
  const { firebase } = useServices();
  const team = useTeam();

  const editor = useEditor({
    draftName: 'invitation',
    schema: invitationSchema,
    original: { displayName: null, email: null, role: 'worker' },
    save: async ({ values }) => {
      if (team.rows.some(person => wouldChange(person, values))) {
        throw new Problem(
          'already-exists',
          `${values.email} is already in the team. Open them there to reactivate them or change their role.`,
        );
      }
      await inviteTeammate(firebase, values);
      await sendPasswordMail(firebase, values.email);
    },
    onSaved: ({ values }) => showToast(`Invitation sent to ${values.email}`),
  });

  return (
    <FormScreen title="Invite" editor={editor} saveLabel="Send invitation">
      <TextField name="displayName" label="Name" autoCapitalize="words" />
      <TextField name="email" label="E-mail" {...EMAIL_INPUT} />
      <ChoiceField name="role" label="Role" choices={ROLES} />
      <Text kind="detail" color="muted">
        Leads create projects and manage the team. The person gets an e-mail
        with a link to set their password.
      </Text>
    </FormScreen>
  );
};

export default InviteScreen;
