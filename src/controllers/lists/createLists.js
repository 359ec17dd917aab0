import { watchPoints } from '../../api/points.js';
import { watchProjects } from '../../api/projectList.js';
import { watchRecords } from '../../api/records.js';
import { watchTeam } from '../../api/team.js';
import { createCopies } from './copies.js';
import { createLiveList } from './liveList.js';

/** One person's live lists. Screens that ask for the same list share it. */
export const createLists = ({ firebase, shelf, userId, onError }) => {
  const copies = createCopies(shelf);
  const lists = new Map();

  const shared = (name, watch, openCopy = () => copies.open(name)) => {
    if (!lists.has(name)) {
      lists.set(name, createLiveList({ watch, openCopy, onError }));
    }
    return lists.get(name);
  };

  const watchAllowedProjects = (onProjects, onProblem) =>
    watchProjects(
      firebase,
      userId,
      projects => {
        copies.allowOnly(projects.map(({ id }) => id)).catch(onError);
        onProjects(projects);
      },
      onProblem,
    );

  return {
    projects: () => shared('projects', watchAllowedProjects),

    team: organisationId =>
      shared('team', (onPeople, onProblem) =>
        watchTeam(firebase, organisationId, onPeople, onProblem),
      ),

    records: (projectId, kind) =>
      shared(
        `${projectId}/${kind}`,
        (onRows, onProblem, known) =>
          kind === 'points'
            ? watchPoints(firebase, { projectId, known }, onRows, onProblem)
            : watchRecords(firebase, { projectId, kind }, onRows, onProblem),
        () => copies.openRecords(projectId, kind),
      ),

    /** Takes them off the phone. Call it once no screen shows a list. */
    clear: copies.clear,
  };
};
