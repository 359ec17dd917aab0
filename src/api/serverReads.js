import {
  collection,
  doc,
  documentId,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
} from 'firebase/firestore/lite';
import { requireKept } from '../../domain/records/checkSave.js';
import { sortNaturally } from '../../domain/text.js';
import { unlessCancelled } from './cancelling.js';
import { despiteHiccups } from './despiteHiccups.js';
import { answerTo } from './problems.js';
import { toRow } from './snapshots.js';

// These use Firestore Lite. It has no cache that could answer for the server,
// and with none to fill it reads a town faster, in far less memory.

// The first page is about a megabyte, which even a poor link carries in time.
// Pages grow for as long as they arrive quickly.
const FIRST_PAGE_SIZE = 1000;
const MAX_PAGE_SIZE = 8000;
const QUICK_PAGE_MS = 3000;
const PAGE_TIMEOUT_MS = 90_000;

const listOf = (liteDb, { projectId, kind }) =>
  collection(liteDb, 'projects', projectId, kind);

export const loadRecord = async ({ liteDb }, target) => {
  const snapshot = await answerTo(
    getDoc(doc(listOf(liteDb, target), target.id)),
  );
  requireKept(target.kind, snapshot.data());
  return toRow(snapshot);
};

export const countRecords = async ({ liteDb }, list) =>
  (await answerTo(getCount(listOf(liteDb, list)))).data().count;

/** All records of a kind. `onPage` gets the size of each page. */
export const loadRecords = async (
  { liteDb },
  list,
  { onPage, signal } = {},
) => {
  const all = query(listOf(liteDb, list), orderBy(documentId()));
  let rows = [];
  let size = FIRST_PAGE_SIZE;

  for (;;) {
    const rest =
      rows.length === 0 ? all : query(all, startAfter(rows.at(-1).id));
    const page = query(rest, limit(size));
    const startedAt = Date.now();
    const reading = despiteHiccups(
      () => answerTo(getDocs(page), PAGE_TIMEOUT_MS),
      signal,
    );
    const { docs } = await unlessCancelled(reading, signal);

    rows = rows.concat(docs.map(toRow));
    onPage?.(docs.length);
    if (docs.length < size) {
      return rows;
    }
    size =
      Date.now() - startedAt < QUICK_PAGE_MS
        ? Math.min(2 * size, MAX_PAGE_SIZE)
        : FIRST_PAGE_SIZE;
  }
};

/** A project with its `members`. */
export const loadProject = async (firebase, projectId) => {
  // The project comes first. If the members change between the two reads, its
  // `editedAt` is then the older one, and a save raises the conflict prompt.
  const project = await answerTo(
    getDoc(doc(firebase.liteDb, 'projects', projectId)),
  );
  const members = await loadRecords(firebase, { projectId, kind: 'members' });
  return {
    ...toRow(project),
    members: sortNaturally(members, member => member.displayName),
  };
};
