import { useEffect, useState } from 'react';
import { loadProject } from '../../api/serverReads.js';
import NoAccess from '../../controls/NoAccess.js';
import Screen from '../../controls/Screen.js';
import Waiting from '../../controls/Waiting.js';
import { useDraftBase } from '../../hooks/useDraft.js';
import useOnline from '../../hooks/useOnline.js';
import useProject from '../../hooks/useProject.js';
import useServices from '../../hooks/useServices.js';
import ProjectForm from './ProjectForm.js';

const EditProjectScreen = () => {
  const { firebase } = useServices();
  const online = useOnline();
  const { id, role } = useProject();
  const [project, setProject] = useState(useDraftBase(`${id}/project`));
  const [problem, setProblem] = useState(null);

  useEffect(() => {
    if (online && !project && !problem) {
      loadProject(firebase, id).then(setProject, setProblem);
    }
  }, [firebase, id, online, problem, project]);

  if (role === 'lead' && project) {
    return <ProjectForm project={project} />;
  }
  return (
    <Screen title="Edit project">
      {role === 'lead' ? (
        <Waiting problem={problem} onRetry={() => setProblem(null)} />
      ) : (
        <NoAccess />
      )}
    </Screen>
  );
};

export default EditProjectScreen;
