import equal from 'fast-deep-equal';
import { Problem } from './Problem.js';

/**
 * Whether `values` still have to be written over `stored`. A copy that already
 * holds them is a retried save, however new it is. Otherwise a copy newer than
 * the one that the form saw is a conflict. Times are whole milliseconds, and a
 * `seenAt` of null overwrites.
 */
export const needsWriting = ({ values, stored, storedAt, seenAt }) => {
  const alreadyStored = Object.keys(values).every(field =>
    equal(values[field], stored[field]),
  );
  if (alreadyStored) {
    return false;
  }
  if (seenAt !== null && storedAt > seenAt) {
    throw new Problem(
      'aborted',
      'Someone saved a newer version while you were editing.',
    );
  }
  return true;
};

/** Firestore's times carry microseconds, which a Date or JSON would lose. */
export const wholeMillis = timestamp => Math.floor(timestamp.toMillis());
