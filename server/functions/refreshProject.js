import { AggregateField, GrpcStatus } from 'firebase-admin/firestore';
import { projects, recordsOf, serverTime } from '../common/firebase.js';

const COUNTERS = {
  points: { field: 'pointCount', total: AggregateField.count() },
  lamps: { field: 'lampCount', total: AggregateField.sum('quantity') },
};

const storeUnlessOutdated = async (projectId, counted) => {
  const project = await projects.doc(projectId).get();
  if (project.get('countedAt') > counted.countedAt) {
    return;
  }
  try {
    await project.ref.update(
      { ...counted, updatedAt: serverTime() },
      { lastUpdateTime: project.updateTime },
    );
  } catch (error) {
    if (error.code !== GrpcStatus.FAILED_PRECONDITION) {
      throw error;
    }
    await storeUnlessOutdated(projectId, counted);
  }
};

/**
 * A transaction would lock every counted record against the crew's saves. So
 * no lock is taken, and of two counts that race, the later one is kept.
 */
const recount = async (projectId, kind) => {
  const { field, total } = COUNTERS[kind];
  const count = await recordsOf(projectId, kind).aggregate({ total }).get();
  await storeUnlessOutdated(projectId, {
    [field]: count.data().total,
    countedAt: count.readTime,
  });
};

/** Brings a project's counter and time up to date, after these kinds changed in number. */
export const refreshProject = (projectId, changedKinds) => {
  const counted = changedKinds.find(kind => COUNTERS[kind]);
  return counted
    ? recount(projectId, counted)
    : projects.doc(projectId).update({ updatedAt: serverTime() });
};
