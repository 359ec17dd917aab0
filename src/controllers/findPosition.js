import { Problem } from '../../domain/Problem.js';
import { GOOD_ACCURACY_M } from '../../domain/records/points.js';

const GIVE_UP_AFTER_MS = 30_000;
const IMPROVE_FOR_MS = 4000;
// Receivers stamp a fix to the whole second, and deliver it a moment later.
const FRESH_WITHIN_MS = 2000;

const noFix = () =>
  new Problem(
    'unavailable',
    'No GPS fix. Check that location is on, and try under open sky.',
  );

/**
 * Resolves to a fix taken now, never the one that the phone kept from the
 * previous pole. A poor fix gets a few seconds to improve. Resolves to null if
 * `signal` aborts first.
 */
export const findPosition = (location, signal) => {
  const oldestAllowed = Date.now() - FRESH_WITHIN_MS;
  let best, timer, stopWatching;

  return new Promise((resolve, reject) => {
    const settle = () => (best ? resolve(best) : reject(noFix()));

    const onFix = fix => {
      if (fix.takenAt < oldestAllowed) {
        return;
      }
      if (!best) {
        clearTimeout(timer);
        timer = setTimeout(settle, IMPROVE_FOR_MS);
      }
      if (!best || fix.accuracyM <= best.accuracyM) {
        best = fix;
      }
      if (best.accuracyM <= GOOD_ACCURACY_M) {
        settle();
      }
    };

    signal.addEventListener('abort', () => resolve(null));
    timer = setTimeout(settle, GIVE_UP_AFTER_MS);
    // Any other error can still be followed by a fix.
    stopWatching = location.watch(
      onFix,
      ({ code }) => code === 'denied' && settle(),
    );
  }).finally(() => {
    clearTimeout(timer);
    stopWatching();
  });
};
