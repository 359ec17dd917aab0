import { ProjectContext } from '../context/ProjectContext.js';
import NoAccess from '../controls/NoAccess.js';
import Screen from '../controls/Screen.js';
import Waiting from '../controls/Waiting.js';
import useProjects from '../hooks/useProjects.js';

/** Shows a project's screen only while the person is a member of it. */
const ProjectGate = ({ projectId, children }) => {
  const projects = useProjects();
  const project = projects.rows.find(({ id }) => id === projectId);

  if (project) {
    return <ProjectContext value={project}>{children}</ProjectContext>;
  }
  // The phone's copy of the list may be too old to know of this project.
  return (
    <Screen title="Project">
      {projects.fresh ? (
        <NoAccess />
      ) : (
        <Waiting problem={projects.problem} onRetry={projects.retry} />
      )}
    </Screen>
  );
};

export default ProjectGate;
