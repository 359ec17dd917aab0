import Button from '../../controls/Button.js';
import EmptyState from '../../controls/EmptyState.js';
import Field from '../../controls/form/Field.js';
import Keys from '../../controls/Keys.js';
import Notice from '../../controls/Notice.js';
import ProgressBar from '../../controls/ProgressBar.js';
import ProjectPicker from '../../controls/ProjectPicker.js';
import Screen from '../../controls/Screen.js';
import Scroll from '../../controls/Scroll.js';
import Text from '../../controls/Text.js';
import WhenLoaded from '../../controls/WhenLoaded.js';
import useOnline from '../../hooks/useOnline.js';
import usePickedProject from '../../hooks/usePickedProject.js';
import useProjects from '../../hooks/useProjects.js';
import useExport from './useExport.js';

const ABOUT = {
  CSV: 'A ZIP with a table for each kind of record, for a spreadsheet. Photos are listed, but not included.',
  GeoJSON: 'The points with all of their values, for a GIS.',
};

const ExportScreen = () => {
  const online = useOnline();
  const projects = useProjects();
  const [project, pickProject] = usePickedProject(projects.rows);
  const { formats, format, chooseFormat, start, progress, busy, problem } =
    useExport(project);

  const footer = project && (
    <>
      {problem && (
        <Notice message={`Nothing was exported. ${problem.message}`} />
      )}
      {busy && <ProgressBar label="Export" fraction={progress} />}
      <Button
        kind="main"
        label="Export and share"
        busy={busy}
        disabled={!online}
        onPress={start}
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
              disabled={busy}
              onPick={pickProject}
            />
            <Field label="Format">
              <Keys
                label="Format"
                choices={formats}
                value={format}
                onChoose={chooseFormat}
              />
            </Field>
            <Text color="muted">{ABOUT[format]}</Text>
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
