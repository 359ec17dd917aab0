import { collectionGroup, doc, query, where } from 'firebase/firestore';
import { watchRow, watchRows } from './snapshots.js';

const LOOK_AGAIN_MS = 5000;

/**
 * A refusal ends a listener for good. It usually means that the Membership is
 * about to vanish too; if that stays, access has come back, so look again.
 */
const followProject = (db, projectId, onProject) => {
  let stop;
  const start = () => {
    stop = watchRow(doc(db, 'projects', projectId), onProject, () => {
      const timer = setTimeout(start, LOOK_AGAIN_MS);
      stop = () => clearTimeout(timer);
      onProject(null);
    });
  };
  start();
  return () => stop();
};

/**
 * Reports a person's projects, each with their `role` in it. Every project has a
 * listener of its own, as the rules could not vouch for one query over many.
 */
export const watchProjects = ({ db }, userId, onProjects, onProblem) => {
  const followed = new Map();
  let roles = new Map();

  const reportWhenWhole = () => {
    const projects = [...followed.values()].map(({ project }) => project);
    if (!projects.includes(undefined)) {
      onProjects(
        projects
          .filter(Boolean)
          .map(project => ({ ...project, role: roles.get(project.id) })),
      );
    }
  };

  const follow = projectId => {
    const entry = {};
    entry.stop = followProject(db, projectId, project => {
      entry.project = project;
      reportWhenWhole();
    });
    followed.set(projectId, entry);
  };

  const stopMemberships = watchRows(
    query(collectionGroup(db, 'members'), where('userId', '==', userId)),
    memberships => {
      roles = new Map(
        memberships.map(({ projectId, role }) => [projectId, role]),
      );
      for (const [projectId, { stop }] of followed) {
        if (!roles.has(projectId)) {
          stop();
          followed.delete(projectId);
        }
      }
      [...roles.keys()].filter(id => !followed.has(id)).forEach(follow);
      reportWhenWhole();
    },
    onProblem,
  );

  return () => {
    stopMemberships();
    followed.forEach(({ stop }) => stop());
  };
};
