import { Problem } from '../../domain/Problem.js';

/** Settles as `work` does, or fails as soon as the optional `signal` aborts. */
export const unlessCancelled = (work, signal) =>
  new Promise((resolve, reject) => {
    const cancel = () =>
      reject(new Problem('cancelled', 'The upload was cancelled.'));
    if (signal?.aborted) {
      cancel();
    }
    signal?.addEventListener('abort', cancel);
    work
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', cancel));
  });

export const pause = (ms, signal) => {
  let timer;
  const elapsed = new Promise(resolve => {
    timer = setTimeout(resolve, ms);
  });
  return unlessCancelled(elapsed, signal).finally(() => clearTimeout(timer));
};
