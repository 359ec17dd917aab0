import {
  collection,
  doc,
  getDocsFromServer,
  runTransaction,
} from 'firebase/firestore';
import { requireKept } from '../../domain/records/checkSave.js';
import { answerTo } from './problems.js';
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

export const loadRecords = async ({ db }, { projectId, kind }) => {
  const { docs } = await answerTo(
    getDocsFromServer(recordsOf(db, projectId, kind)),
  );
  return docs.map(toRow);
};
