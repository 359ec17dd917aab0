import {
  documentId,
  getCountFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
} from 'firebase/firestore';
import { answerTo } from './problems.js';
import { recordsOf } from './records.js';
import { toRow } from './snapshots.js';

// A page is about a megabyte, which even a poor link carries in this time.
const PAGE_SIZE = 1000;
const PAGE_TIMEOUT_MS = 90_000;

export const countRecords = async ({ db }, { projectId, kind }) =>
  (await answerTo(getCountFromServer(recordsOf(db, projectId, kind)))).data()
    .count;

/** All records of a kind, from the server only. `onPage` gets the size of each page. */
export const loadRecords = async ({ db }, { projectId, kind }, onPage) => {
  const firstPage = query(
    recordsOf(db, projectId, kind),
    orderBy(documentId()),
    limit(PAGE_SIZE),
  );
  const rows = [];

  for (;;) {
    const page =
      rows.length === 0
        ? firstPage
        : query(firstPage, startAfter(rows.at(-1).id));
    const { docs } = await answerTo(getDocsFromServer(page), PAGE_TIMEOUT_MS);
    rows.push(...docs.map(toRow));
    onPage(docs.length);
    if (docs.length < PAGE_SIZE) {
      return rows;
    }
  }
};
