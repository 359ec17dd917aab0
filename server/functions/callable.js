import { HttpsError, onCall } from 'firebase-functions/https';
import { Problem, noAccess } from '../../domain/Problem.js';
import { validate } from '../../domain/validate.js';
import { createRateLimit } from '../common/rateLimit.js';

const CALLS_PER_MINUTE = 1200;

/** A function for signed-in callers: `handle(callerId, validInput)`. */
export const callable = (inputSchema, handle, options = {}) => {
  const admit = createRateLimit(CALLS_PER_MINUTE);

  return onCall(options, async ({ auth, data }) => {
    try {
      if (!auth) {
        throw noAccess();
      }
      await admit(auth.uid);
      return await handle(auth.uid, validate(inputSchema, data));
    } catch (error) {
      throw error instanceof Problem
        ? new HttpsError(error.code, error.message, error.details)
        : error;
    }
  });
};
