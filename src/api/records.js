import { collection, doc, runTransaction } from 'firebase/firestore';
import { requireKept } from '../../domain/records/checkSave.js';
import { childKindsOf } from '../../domain/records/kinds.js';
import { call } from './call.js';
import { TIMEOUT_MS, answerTo } from './problems.js';
import { toRow, watchRows } from './snapshots.js';

export const recordsOf = (db, projectId, kind) =>
  collection(db, 'projects', projectId, kind);

export const recordRef = (db, { projectId, kind, id }) =>
  doc(recordsOf(db, projectId, kind), id);

export const watchRecords = ({ db }, { projectId, kind }, onRows, onProblem) =>
  watchRows(recordsOf(db, projectId, kind), onRows, onProblem);

export const loadRecord = async ({ db }, target) => {
  // A transaction asks the server itself, where a plain read may be answered
  // by a listener that is running behind.
  const snapshot = await answerTo(
    runTransaction(db, transaction => transaction.get(recordRef(db, target))),
  );
  requireKept(target.kind, snapshot.data());
  return toRow(snapshot);
};

const CASCADE_TIMEOUT_MS = 60_000;

export const previewDelete = (firebase, target) =>
  call(firebase, 'previewDelete', target);

export const deleteRecord = (firebase, target) =>
  call(
    firebase,
    'deleteRecord',
    target,
    childKindsOf(target.kind).length > 0 ? CASCADE_TIMEOUT_MS : TIMEOUT_MS,
  );
