import { runTransaction, serverTimestamp } from 'firebase/firestore';
import {
  checkEdit,
  checkReferences,
  requireKept,
} from '../../domain/records/checkSave.js';
import { KINDS } from '../../domain/records/kinds.js';
import { call } from './call.js';
import { answerTo } from './problems.js';
import { recordRef } from './records.js';

// Always a transaction: offline, a plain write would hang, and be replayed
// later over a copy that may be newer.
const saveOwnRecord = (db, { kind, base, values, overwrite }) =>
  runTransaction(db, async transaction => {
    const { projectId, id, ownerId } = base;
    const read = async (ofKind, withId) => {
      const target = { projectId, kind: ofKind, id: withId };
      return (await transaction.get(recordRef(db, target))).data();
    };
    const ref = recordRef(db, { projectId, kind, id });
    const edit = {
      ...values,
      updatedBy: ownerId,
      updatedAt: serverTimestamp(),
    };
    const isNew = base.updatedAt === 0;
    const stored = await read(kind, id);

    if (isNew && !stored) {
      await checkReferences({ kind, values, read });
      transaction.set(ref, {
        ...edit,
        ...KINDS[kind].serverFields,
        projectId,
        ownerId,
      });
      return;
    }
    requireKept(kind, stored);
    // A new record that is already stored came from a try that timed out.
    const isOwnEarlierTry = isNew && stored.updatedBy === ownerId;
    const seenUpdatedAt = overwrite || isOwnEarlierTry ? null : base.updatedAt;
    if (await checkEdit({ kind, values, stored, seenUpdatedAt, read })) {
      transaction.update(ref, edit);
    }
  });

/**
 * Saves `values` over `base`, the record as the form first saw it. A new record
 * has an `updatedAt` of 0. One's own records are written directly, and a
 * teammate's through the server. Fails with the code `aborted` where the stored
 * copy is newer, unless `overwrite` is set.
 */
export const saveRecord = (firebase, userId, request) => {
  const { kind, base, values, overwrite } = request;
  if (base.ownerId === userId) {
    return answerTo(saveOwnRecord(firebase.db, request));
  }
  return call(firebase, 'correctRecord', {
    projectId: base.projectId,
    kind,
    id: base.id,
    values,
    seenUpdatedAt: overwrite ? null : base.updatedAt,
  });
};
