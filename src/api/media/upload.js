import { isWorthRetrying } from '../../../domain/Problem.js';
import { unreachable } from '../problems.js';
import { createPacing } from './pacing.js';
import { sendOnce } from './sendOnce.js';
import { withToken } from './tokens.js';

// The rest of the bar is the server's check.
const ALL_SENT = 0.99;

/** Tries until the server has stored the file, refuses it, or stays out of reach. */
export const upload = async ({
  user,
  endpoint,
  key,
  file,
  onProgress,
  signal,
  isFirstTry,
}) => {
  const pacing = createPacing(signal);
  let startsAnew = isFirstTry;
  let progress = 0;

  const onSending = (bytes, total) => {
    pacing.noteSending();
    progress = Math.max(progress, total && (bytes / total) * ALL_SENT);
    onProgress?.(progress);
  };

  const send = async headers => {
    const uploadUrl = startsAnew ? null : `${endpoint}/${key}`;
    startsAnew = false;
    const { isStored } = await sendOnce({
      endpoint,
      uploadUrl,
      headers,
      metadata: { key },
      file,
      signal,
      onSending,
      onAnswer: pacing.afterAnswer,
    });
    if (!isStored) {
      // The server is waiting for the rest of a longer file with this key.
      startsAnew = uploadUrl !== null;
      throw unreachable();
    }
  };

  for (;;) {
    try {
      await withToken(user, send);
      onProgress?.(1);
      return;
    } catch (error) {
      if (!isWorthRetrying(error)) {
        throw error;
      }
      await pacing.afterFailure(
        error.code === 'unavailable' ? error : unreachable(),
      );
    }
  }
};
