import { Problem, noAccess } from '../../domain/Problem.js';

export const TIMEOUT_MS = 20_000;

// Our functions give these codes a message that is written for the user.
const EXPLAINED = [
  'aborted',
  'already-exists',
  'failed-precondition',
  'invalid-argument',
  'not-found',
  'resource-exhausted',
];

export const unreachable = () =>
  new Problem('unavailable', 'Can’t reach the server. Check your signal.');

/** Turns a Firebase error into a Problem. Anything else is a bug, and passes. */
export const asProblem = error => {
  if (error.name !== 'FirebaseError') {
    return error;
  }
  const code = error.code.replace('functions/', '');
  if (code === 'permission-denied') {
    return noAccess();
  }
  if (error.code.startsWith('functions/') && EXPLAINED.includes(code)) {
    return new Problem(code, error.message, error.details);
  }
  return unreachable();
};

/** Waits for a request, but not for ever, and fails with a Problem. */
export const answerTo = (request, timeoutMs = TIMEOUT_MS) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new Problem(
            'deadline-exceeded',
            'The server took too long to answer.',
          ),
        ),
      timeoutMs,
    );
    request
      .then(resolve, error => reject(asProblem(error)))
      .finally(() => clearTimeout(timer));
  });
