import { isWorthRetrying } from '../../../domain/Problem.js';

const PAUSES_MS = [500, 2000, 5000];

const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

/** Makes a small request, and repeats it a few times if it does not get through. */
export const despiteHiccups = async (request, signal, pauses = PAUSES_MS) => {
  try {
    return await request();
  } catch (error) {
    if (!isWorthRetrying(error) || pauses.length === 0 || signal.aborted) {
      throw error;
    }
    await pause(pauses[0]);
    if (signal.aborted) {
      throw error;
    }
    return despiteHiccups(request, signal, pauses.slice(1));
  }
};
