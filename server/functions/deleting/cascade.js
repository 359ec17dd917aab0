import { GrpcStatus } from 'firebase-admin/firestore';
import { childKindsOf } from '../../../domain/records/kinds.js';
import { recordsOf, serverTime } from '../../common/firebase.js';
import { writeInBatches } from '../../common/writeInBatches.js';
import { discardPhoto } from '../photos/discardPhoto.js';
import { childIdsOf } from './relatives.js';

const deleteOne = (batch, { projectId, kind, id }) => {
  if (kind === 'photos') {
    discardPhoto(batch, projectId, id);
    return;
  }
  batch.delete(recordsOf(projectId, kind).doc(id));
  if (kind === 'points') {
    // Phones fetch only the points that changed, and learn of a delete from this.
    batch.set(recordsOf(projectId, 'deletedPoints').doc(id), {
      updatedAt: serverTime(),
    });
  }
};

/** Lists the children of marked parents, and marks those that have children too. */
const claimChildren = async (parents, kind) => {
  const ids = await childIdsOf(parents, kind);
  if (childKindsOf(kind).length === 0) {
    return ids;
  }
  try {
    const records = recordsOf(parents.projectId, kind);
    await writeInBatches(ids, (batch, id) =>
      batch.update(records.doc(id), { deleting: true }),
    );
    return ids;
  } catch (error) {
    if (error.code !== GrpcStatus.NOT_FOUND) {
      throw error;
    }
    // Another delete took one of them first.
    return claimChildren(parents, kind);
  }
};

/**
 * Deletes records that are already marked `deleting`, with all that is in them,
 * and resolves to the deleted photos' ids. Marks go down, so nothing new can slip
 * in behind them. Deletes come up, so a cascade that is cut off leaves no orphan.
 */
export const cascade = async marked => {
  const { projectId, kind, ids } = marked;
  let photoIds = kind === 'photos' ? ids : [];

  for (const childKind of childKindsOf(kind)) {
    const childIds = await claimChildren(marked, childKind);
    photoIds = photoIds.concat(
      await cascade({ projectId, kind: childKind, ids: childIds }),
    );
  }
  await writeInBatches(ids, (batch, id) =>
    deleteOne(batch, { projectId, kind, id }),
  );
  return photoIds;
};
