import { AggregateField } from 'firebase-admin/firestore';
import { db, projects, recordsOf, serverTime } from '../common/firebase.js';

const COUNTERS = {
  points: { field: 'pointCount', total: AggregateField.count() },
};

export const touchProject = projectId =>
  projects.doc(projectId).update({ updatedAt: serverTime() });

/**
 * Counting inside a transaction would lock every record against the crew's
 * saves. So the count is taken outside, and of two counts the later one wins.
 */
export const recountProject = async (projectId, kind) => {
  const { field, total } = COUNTERS[kind];
  const count = await recordsOf(projectId, kind).aggregate({ total }).get();

  await db.runTransaction(async transaction => {
    const project = await transaction.get(projects.doc(projectId));
    if (project.get('countedAt') > count.readTime) {
      return;
    }
    transaction.update(project.ref, {
      [field]: count.data().total,
      countedAt: count.readTime,
      updatedAt: serverTime(),
    });
  });
};
