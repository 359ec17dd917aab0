import { serverTimestamp } from 'firebase/firestore';
import {
  checkEdit,
  checkReferences,
  requireKept,
} from '../../domain/records/checkSave.js';
import { KINDS } from '../../domain/records/kinds.js';
import { call } from './call.js';
import { recordRef } from './records.js';
import { transact } from './transact.js';

/** Resolves to the fields to write, or to null if they are stored already. */
const planWrite = async ({ kind, base, values, overwrite }, read) => {
  const { projectId, id, ownerId } = base;
  const isNew = base.updatedAt === 0;
  const [stored, deletion] = await Promise.all([
    read(kind, id),
    isNew && kind === 'points' && read('deletedPoints', id),
  ]);

  if (isNew && !stored && !deletion) {
    await checkReferences({ kind, values, read });
    return { ...values, ...KINDS[kind].serverFields, projectId, ownerId };
  }
  requireKept(kind, stored);
  // A new record that is already stored came from a try that timed out.
  const isOwnEarlierTry = isNew && stored.updatedBy === ownerId;
  const seenUpdatedAt = overwrite || isOwnEarlierTry ? null : base.updatedAt;
  return (await checkEdit({ kind, values, stored, seenUpdatedAt, read }))
    ? values
    : null;
};

const saveOwnRecord = (db, request) => {
  const { projectId, id, ownerId } = request.base;
  const refTo = (kind, withId) =>
    recordRef(db, { projectId, kind, id: withId });
  // Firestore goes on retrying after the timeout, when the user has moved on.
  let isAwaited = true;

  const saving = transact(db, async transaction => {
    const read = async (...target) =>
      (await transaction.get(refTo(...target))).data();
    const fields = await planWrite(request, read);
    if (fields && isAwaited) {
      transaction.set(
        refTo(request.kind, id),
        { ...fields, updatedBy: ownerId, updatedAt: serverTimestamp() },
        { merge: true },
      );
    }
  });
  return saving.finally(() => {
    isAwaited = false;
  });
};

/**
 * Saves `values` over `base`, the record as the form first saw it. A new record
 * has an `updatedAt` of 0. One's own records are written directly, and a
 * teammate's through the server. Fails with the code `aborted` where the stored
 * copy is newer, unless `overwrite` is set.
 */
export const saveRecord = (firebase, userId, request) => {
  const { kind, base, values, overwrite } = request;
  if (base.ownerId === userId) {
    return saveOwnRecord(firebase.db, request);
  }
  return call(firebase, 'correctRecord', {
    projectId: base.projectId,
    kind,
    id: base.id,
    values,
    seenUpdatedAt: overwrite ? null : base.updatedAt,
  });
};
