import { findProjects } from '../../../domain/projects.js';
import Button from '../../controls/Button.js';
import EmptyState from '../../controls/EmptyState.js';
import List from '../../controls/List.js';
import NoMatches from '../../controls/NoMatches.js';
import Screen from '../../controls/Screen.js';
import SearchBox from '../../controls/SearchBox.js';
import WhenLoaded from '../../controls/WhenLoaded.js';
import useAccount from '../../hooks/useAccount.js';
import useProjects from '../../hooks/useProjects.js';
import useSearch from '../../hooks/useSearch.js';
import ProjectRow from './ProjectRow.js';

const ProjectListScreen = ({ navigation }) => {
  const { isLead } = useAccount();
  const projects = useProjects();
  const search = useSearch();

  const footer = isLead && (
    <Button
      kind="main"
      label="Create project"
      onPress={() => navigation.navigate('NewProject')}
    />
  );

  return (
    <Screen title="Projects" footer={footer}>
      <WhenLoaded lists={[projects]}>
        {projects.rows.length === 0 ? (
          <EmptyState
            icon="clipboard-text-outline"
            title="No projects yet"
            message={
              isLead
                ? 'Create one for a street or an office job.'
                : 'Ask your lead for access'
            }
          />
        ) : (
          <>
            <SearchBox label="Search by name or client" search={search} />
            <List
              rows={findProjects(projects.rows, search.query)}
              empty={<NoMatches query={search.query} />}
              renderRow={project => (
                <ProjectRow
                  project={project}
                  onPress={() =>
                    navigation.navigate('Project', { projectId: project.id })
                  }
                />
              )}
            />
          </>
        )}
      </WhenLoaded>
    </Screen>
  );
};

export default ProjectListScreen;
