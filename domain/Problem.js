/**
 * An expected failure, with a message that can be shown as it is.
 * `code` is a Cloud Functions status such as `not-found`, so that a problem
 * reads the same whether the phone or the server found it.
 */
export class Problem extends Error {
  constructor(code, message, details) {
    super(message);
    this.name = 'Problem';
    this.code = code;
    this.details = details;
  }
}

export const noAccess = () => new Problem('permission-denied', 'No access');

/** Whether the same request may well work a moment later. */
export const isWorthRetrying = problem =>
  ['unavailable', 'deadline-exceeded'].includes(problem?.code);

/** A bug's own message is not for users. */
export const asShown = error =>
  error instanceof Problem
    ? error
    : new Problem('internal', 'Something went wrong on this phone.');
