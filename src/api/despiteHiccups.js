import { isWorthRetrying } from '../../domain/Problem.js';
import { pause } from './cancelling.js';

const PAUSES_MS = [500, 2000, 5000];

/** Makes a request, and repeats it a few times if it does not get through. */
export const despiteHiccups = async (request, signal) => {
  for (const ms of PAUSES_MS) {
    try {
      return await request();
    } catch (error) {
      if (!isWorthRetrying(error)) {
        throw error;
      }
      await pause(ms, signal);
    }
  }
  return request();
};
