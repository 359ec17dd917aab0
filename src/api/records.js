import { collection, doc } from 'firebase/firestore';
import { childKindsOf } from '../../domain/records/kinds.js';
import { call } from './call.js';
import { TIMEOUT_MS } from './problems.js';
import { watchRows } from './snapshots.js';

export const recordsOf = (db, projectId, kind) =>
  collection(db, 'projects', projectId, kind);

export const recordRef = (db, { projectId, kind, id }) =>
  doc(recordsOf(db, projectId, kind), id);

export const watchRecords = ({ db }, { projectId, kind }, onRows, onProblem) =>
  watchRows(recordsOf(db, projectId, kind), onRows, onProblem);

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
