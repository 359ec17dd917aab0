import { createHmac, timingSafeEqual } from 'node:crypto';
import { Problem } from '../../domain/Problem.js';

const PERIOD_S = 15 * 60;

const nowInSeconds = () => Math.floor(Date.now() / 1000);

export const createSigner = secret => {
  const signatureOf = (path, expires) =>
    createHmac('sha256', secret)
      .update(JSON.stringify([path, String(expires)]))
      .digest('base64url');

  return {
    /** The same all through a period, and good until the end of the next. */
    sign: path => {
      const expires = (Math.floor(nowInSeconds() / PERIOD_S) + 2) * PERIOD_S;
      return `${path}?expires=${expires}&signature=${signatureOf(path, expires)}`;
    },

    /** Returns the seconds that a link has left. */
    requireValid: (path, { expires, signature }) => {
      const given = Buffer.from(String(signature));
      const right = Buffer.from(signatureOf(path, expires));
      const secondsLeft = Number(expires) - nowInSeconds();
      const isGenuine =
        given.length === right.length && timingSafeEqual(given, right);
      if (!isGenuine || secondsLeft <= 0) {
        throw new Problem('permission-denied', 'This link is no longer valid.');
      }
      return secondsLeft;
    },
  };
};
