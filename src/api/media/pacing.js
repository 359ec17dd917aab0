import { pause } from '../cancelling.js';

const PAUSES_MS = [0, 500, 1000, 2000, 4000];

/**
 * Spaces out one upload's tries, and throws the last failure once too many in a
 * row got nothing through. Bytes that left the app may still have died in a
 * buffer, so a try that was sending is judged by the server's next answer.
 */
export const createPacing = signal => {
  let bytesThrough = 0;
  let fruitlessTries = 0;
  let wasSending = false;
  let unjudgedFailure = null;

  const backOff = async failure => {
    if (fruitlessTries === PAUSES_MS.length) {
      throw failure;
    }
    await pause(PAUSES_MS[fruitlessTries++], signal);
  };

  return {
    noteSending: () => {
      wasSending = true;
    },

    afterFailure: async failure => {
      unjudgedFailure = wasSending ? failure : null;
      wasSending = false;
      if (!unjudgedFailure) {
        await backOff(failure);
      }
    },

    afterAnswer: async offset => {
      if (offset > bytesThrough) {
        bytesThrough = offset;
        fruitlessTries = 0;
      } else if (unjudgedFailure) {
        await backOff(unjudgedFailure);
      }
    },
  };
};
