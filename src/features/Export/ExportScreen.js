import { exportProject } from '../../controllers/exportProject.js';
import Button from '../../controls/Button.js';
import EmptyState from '../../controls/EmptyState.js';
import Notice from '../../controls/Notice.js';
import ProjectPicker from '../../controls/ProjectPicker.js';
import Screen from '../../controls/Screen.js';
import Scroll from '../../controls/Scroll.js';
import WhenLoaded from '../../controls/WhenLoaded.js';
import useAction from '../../hooks/useAction.js';
import useOnline from '../../hooks/useOnline.js';
import usePickedProject from '../../hooks/usePickedProject.js';
import useProjects from '../../hooks/useProjects.js';
import useServices from '../../hooks/useServices.js';

const ExportScreen = () => {
  const services = useServices();
  const online = useOnline();
  const projects = useProjects();
  const [project, pickProject] = usePickedProject(projects.rows);
  const { run, busy, problem } = useAction();

  const footer = project && (
    <>
      {problem && <Notice message={problem.message} />}
      <Button
        kind="main"
        label="Export and share"
        busy={busy}
        disabled={!online}
        onPress={() => run(() => exportProject(services, project.id))}
      />
    </>
  );

  return (
    <Screen title="Export" footer={footer}>
      <WhenLoaded lists={[projects]}>
        {project ? (
          <Scroll>
            <ProjectPicker
              projects={projects.rows}
              value={project.id}
              onPick={pickProject}
            />
          </Scroll>
        ) : (
          <EmptyState
            icon="export-variant"
            title="Nothing to export"
            message="Projects that you are a member of appear here."
          />
        )}
      </WhenLoaded>
    </Screen>
  );
};

export default ExportScreen;
