import { dotted } from '../../../domain/wording.js';
import Screen from '../../controls/Screen.js';
import Toolbar from '../../controls/Toolbar.js';
import useOpen from '../../hooks/useOpen.js';
import useProject from '../../hooks/useProject.js';

/** The first screen of a project, of either type. */
const ProjectFrame = ({ size, tools = [], footer, children }) => {
  const project = useProject();
  const open = useOpen();
  const edit = {
    label: 'Edit project',
    icon: 'pencil',
    onPress: () => open('EditProject'),
  };
  const power = {
    label: 'Power network',
    icon: 'transmission-tower',
    onPress: () => open('PowerNetwork'),
  };

  return (
    <Screen
      title={project.name}
      subtitle={dotted(size, project.client)}
      actions={project.role === 'lead' ? [edit] : []}
      toolbar={<Toolbar items={[...tools, power]} />}
      footer={footer}
    >
      {children}
    </Screen>
  );
};

export default ProjectFrame;
