import { StyleSheet, View } from 'react-native';
import { ProjectContext } from '../../context/ProjectContext.js';
import EmptyState from '../../controls/EmptyState.js';
import ProjectPicker from '../../controls/ProjectPicker.js';
import Screen from '../../controls/Screen.js';
import WhenLoaded from '../../controls/WhenLoaded.js';
import usePickedProject from '../../hooks/usePickedProject.js';
import useProjects from '../../hooks/useProjects.js';
import { column, space } from '../../theme/measures.js';
import ProjectTotals from './ProjectTotals.js';

const ResourcesScreen = () => {
  const projects = useProjects();
  const offices = projects.rows.filter(({ type }) => type === 'office');
  const [project, pickProject] = usePickedProject(offices);

  return (
    <Screen title="Resources">
      <WhenLoaded lists={[projects]}>
        {project ? (
          <ProjectContext value={project}>
            <View style={styles.filter}>
              <ProjectPicker
                projects={offices}
                value={project.id}
                onPick={pickProject}
              />
            </View>
            <ProjectTotals key={project.id} />
          </ProjectContext>
        ) : (
          <EmptyState
            icon="office-building"
            title="No office projects"
            message="Their lamps and power are totalled here, station by station."
          />
        )}
      </WhenLoaded>
    </Screen>
  );
};

const styles = StyleSheet.create({ filter: { ...column, padding: space.lg } });

export default ResourcesScreen;
