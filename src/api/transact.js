import { runTransaction } from 'firebase/firestore';
import { answerTo } from './problems.js';

/**
 * Every write from the phone is a transaction: offline, a plain one would hang,
 * and be replayed later over a copy that may be newer.
 */
export const transact = (db, work) => {
  // The rules also refuse a commit that a teammate's delete got in ahead of.
  // A second run reads that, and gives the true reason.
  const runAgainIfRefused = error =>
    error.code === 'permission-denied'
      ? runTransaction(db, work)
      : Promise.reject(error);

  return answerTo(runTransaction(db, work).catch(runAgainIfRefused));
};
