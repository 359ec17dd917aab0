import { getCountFromServer, query, where } from 'firebase/firestore';
import { recordsOf } from './records.js';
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
  for (const { id, updatedAt } of deleted) {
    if (points.get(id)?.updatedAt <= updatedAt) {
      points.delete(id);
    }
  }
  return [...points.values()];
};

const watchChanges = (db, { projectId, known }, onPoints, onProblem) => {
  const isNews = where('updatedAt', '>', knownUpTo(known));
  const news = {};
  const stops = ['points', 'deletedPoints'].map(name =>
    watchRows(
      query(recordsOf(db, projectId, name), isNews),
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
  { db },
  { projectId, known },
  onPoints,
  onProblem,
) => {
  const all = recordsOf(db, projectId, 'points');
  let stop;
  let isStopped = false;

  const download = () => {
    stop = watchRows(
      all,
      points => {
        stop();
        stop = watchChanges(
          db,
          { projectId, known: points },
          onPoints,
          onProblem,
        );
        onPoints(points);
      },
      onProblem,
    );
  };

  // An operator's delete, or a restored backup, leaves no note of the change.
  const downloadUnlessCountIs = async count => {
    const [counted] = await Promise.allSettled([getCountFromServer(all)]);
    if (!isStopped && counted.value && counted.value.data().count !== count) {
      stop();
      download();
    }
  };

  const catchUp = () => {
    let check;
    stop = watchChanges(
      db,
      { projectId, known },
      points => {
        check ??= downloadUnlessCountIs(points.length);
        onPoints(points);
      },
      onProblem,
    );
  };

  if (known) {
    catchUp();
  } else {
    download();
  }
  return () => {
    isStopped = true;
    stop();
  };
};
