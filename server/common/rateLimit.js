import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Problem } from '../../domain/Problem.js';

/** A gate that each person may pass so many times a minute, in this process. */
export const createRateLimit = perMinute => {
  const limiter = new RateLimiterMemory({ points: perMinute, duration: 60 });
  return userId =>
    limiter.consume(userId).catch(() => {
      throw new Problem(
        'resource-exhausted',
        'Too many requests. Try again in a minute.',
      );
    });
};
