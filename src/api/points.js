import { limit, orderBy, query, where } from 'firebase/firestore';
import { recordsOf } from './records.js';
import { countRecords, loadRecords } from './serverReads.js';
import { watchRows } from './snapshots.js';

// A save is stamped a moment before it commits, so a later stamp can be seen
// first. Asking again for this many of the newest points covers that.
const OVERLAP = 50;

const knownUpTo = points =>
  new Date(
    Float64Array.from(points, point => point.updatedAt).sort()[
      points.length - OVERLAP
    ] ?? 0,
  );

const withChanges = (known, changed, deleted) => {
  const points = new Map(
    [...known, ...changed].map(point => [point.id, point]),
  );
  deleted.forEach(({ id }) => points.delete(id));
  return [...points.values()];
};

const watchChanges = (
  { db },
  { projectId, known, since },
  onPoints,
  onProblem,
) => {
  const news = {};
  const stops = ['points', 'deletedPoints'].map(name =>
    watchRows(
      query(recordsOf(db, projectId, name), where('updatedAt', '>', since)),
      rows => {
        news[name] = rows;
        if (news.points && news.deletedPoints) {
          onPoints(withChanges(known, news.points, news.deletedPoints));
        }
      },
      onProblem,
    ),
  );
  return () => stops.forEach(stop => stop());
};

/**
 * Reports all of a project's points on each change. A town is megabytes, so it
 * is downloaded once. Given the `known` points, only what changed is fetched.
 */
export const watchPoints = (
  firebase,
  { projectId, known },
  onPoints,
  onProblem,
) => {
  const list = { projectId, kind: 'points' };
  const closing = new AbortController();
  const { signal } = closing;
  let stopListening;

  const follow = (points, newest, report) => {
    const start = { projectId, known: points, since: knownUpTo(newest) };
    stopListening = watchChanges(firebase, start, report, onProblem);
  };

  // The newest points come first. Their listener waits for a connection, and
  // their times tell from when to catch up with edits made during the download.
  const download = () => {
    stopListening = watchRows(
      query(
        recordsOf(firebase.db, projectId, 'points'),
        orderBy('updatedAt', 'desc'),
        limit(OVERLAP),
      ),
      newest => {
        stopListening();
        loadRecords(firebase, list, { signal }).then(
          points => signal.aborted || follow(points, newest, onPoints),
          problem => signal.aborted || onProblem(problem),
        );
      },
      onProblem,
    );
  };

  // An operator's delete, or a restored backup, leaves no note of the change.
  const downloadUnlessCountIs = async count => {
    const onServer = await countRecords(firebase, list).catch(() => count);
    if (onServer !== count && !signal.aborted) {
      stopListening();
      download();
    }
  };

  if (known) {
    let check;
    follow(known, known, points => {
      check ??= downloadUnlessCountIs(points.length);
      onPoints(points);
    });
  } else {
    download();
  }
  return () => {
    closing.abort();
    stopListening();
  };
};
