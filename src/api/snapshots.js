import { onSnapshot } from 'firebase/firestore';
import { wholeMillis } from '../../domain/conflicts.js';
import { asProblem } from './problems.js';

/** A document as plain JSON, with its id, and its times in milliseconds. */
export const toRow = snapshot => {
  const row = snapshot.data();
  for (const field in row) {
    if (row[field]?.toMillis) {
      row[field] = wholeMillis(row[field]);
    }
  }
  row.id = snapshot.id;
  return row;
};

// Offline, Firestore answers from its empty cache. That says nothing about what
// exists, so both watchers speak only once the server has.
const listen = (target, onNext, onProblem) =>
  onSnapshot(target, { includeMetadataChanges: true }, onNext, error =>
    onProblem(asProblem(error)),
  );

/** Reports the document, or null while it does not exist. */
export const watchRow = (ref, onRow, onProblem) =>
  listen(
    ref,
    snapshot => {
      if (!snapshot.metadata.fromCache) {
        onRow(snapshot.exists() ? toRow(snapshot) : null);
      }
    },
    onProblem,
  );

/** Reports all rows on each change. A row that did not change is the same object. */
export const watchRows = (query, onRows, onProblem) => {
  const rows = new Map();
  let hasNews = true;

  return listen(
    query,
    snapshot => {
      for (const { type, doc } of snapshot.docChanges()) {
        hasNews = true;
        if (type === 'removed') {
          rows.delete(doc.ref.path);
        } else {
          rows.set(doc.ref.path, toRow(doc));
        }
      }
      if (hasNews && !snapshot.metadata.fromCache) {
        hasNews = false;
        onRows([...rows.values()]);
      }
    },
    onProblem,
  );
};
