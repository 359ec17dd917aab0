import { Problem } from '../../domain/Problem.js';
import { pause } from '../../src/api/cancelling.js';
import { unreachable } from '../../src/api/problems.js';

const STEPS = 5;

// Only the browser's files are Blobs, and only it needs an address that loads.
const addressOf = (key, file) =>
  globalThis.Blob && file instanceof globalThis.Blob
    ? URL.createObjectURL(file)
    : `memory://${key}`;

/**
 * A MediaStore in memory. While `failing` is set, a put fails at its next step.
 * A longer `stepMs` makes it slow.
 */
export const createFakeMediaStore = () => {
  const files = new Map();
  const stepsDone = new Map();
  const addresses = new Map();

  const store = {
    files,
    failing: false,
    stepMs: 5,

    put: async (key, file, onProgress, signal) => {
      while (!files.has(key)) {
        const done = stepsDone.get(key) ?? 0;
        onProgress?.(done / STEPS);
        await pause(store.stepMs, signal);
        if (store.failing) {
          throw unreachable();
        }
        stepsDone.set(key, done + 1);
        if (done + 1 === STEPS) {
          stepsDone.delete(key);
          files.set(key, file);
        }
      }
      onProgress?.(1);
    },

    remove: async key => {
      [files, stepsDone, addresses].forEach(map => map.delete(key));
    },

    url: async key => {
      if (!files.has(key)) {
        throw new Problem('not-found', 'This photo is not on the server.');
      }
      if (!addresses.has(key)) {
        addresses.set(key, addressOf(key, files.get(key)));
      }
      const url = addresses.get(key);
      return { url, thumbnailUrl: `${url}#thumbnail` };
    },
  };
  return store;
};
