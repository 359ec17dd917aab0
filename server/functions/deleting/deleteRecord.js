import { Problem } from '../../../domain/Problem.js';
import { blockedMessage } from '../../../domain/records/deleteMessages.js';
import { childKindsOf } from '../../../domain/records/kinds.js';
import { storageKeyOf } from '../../../domain/records/photos.js';
import { requireProjectAccess } from '../../common/access.js';
import { db, recordsOf } from '../../common/firebase.js';
import { callable } from '../callable.js';
import { discardPhoto } from '../photos/discardPhoto.js';
import { photosOfHolder, settleHolder } from '../photos/settleHolder.js';
import { refreshProject } from '../refreshProject.js';
import { cascade } from './cascade.js';
import { countBlockers } from './relatives.js';
import { targetSchema } from './targetSchema.js';

// The app removes this many files itself. The media server works off the rest.
const KEYS_FOR_THE_APP = 20;

const withDescendants = kind => [
  kind,
  ...childKindsOf(kind).flatMap(withDescendants),
];

const deletePhoto = ({ projectId, id }) =>
  db.runTransaction(async transaction => {
    const photo = await transaction.get(recordsOf(projectId, 'photos').doc(id));
    if (photo.exists) {
      const { docs } = await transaction.get(photosOfHolder(photo.data()));
      settleHolder(
        transaction,
        photo.data(),
        docs.filter(other => other.id !== id),
      );
    }
    // Also with no record, so that a reservation still on its way is refused.
    discardPhoto(transaction, projectId, id);
    return [id];
  });

const markUnlessBlocked = target =>
  db.runTransaction(async transaction => {
    const record = await transaction.get(
      recordsOf(target.projectId, target.kind).doc(target.id),
    );
    const blockers = await countBlockers(transaction, target);
    if (Object.keys(blockers).length > 0) {
      throw new Problem(
        'failed-precondition',
        blockedMessage(target.kind, blockers),
        { blockers },
      );
    }
    if (record.exists) {
      transaction.update(record.ref, { deleting: true });
    }
  });

const deleteWithChildren = async target => {
  await markUnlessBlocked(target);
  return cascade({ ...target, ids: [target.id] });
};

export const deleteRecord = callable(
  targetSchema,
  async (callerId, target) => {
    const { projectId, kind } = target;
    await requireProjectAccess(db, callerId, projectId);

    const deleting =
      kind === 'photos' ? deletePhoto(target) : deleteWithChildren(target);
    // Also after a failure, which may have come halfway.
    const photoIds = await deleting.finally(() =>
      refreshProject(projectId, withDescendants(kind)),
    );

    return {
      storageKeys: photoIds
        .slice(0, KEYS_FOR_THE_APP)
        .map(id => storageKeyOf(projectId, id)),
    };
  },
  { timeoutSeconds: 300, memory: '512MiB' },
);
