import { Upload } from 'tus-js-client';
import { Problem } from '../../../domain/Problem.js';
import { TIMEOUT_MS, unreachable } from '../problems.js';
import { unlessCancelled } from '../cancelling.js';
import { problemIn } from './replies.js';

const unreadable = () =>
  new Problem('invalid-argument', 'This photo’s file could not be read.');

/**
 * One try at an upload. With an `uploadUrl` it first asks what the server holds,
 * and waits for `onAnswer(offset)` before it sends the rest. Resolves to
 * `{ isStored }` once it has nothing more to send.
 */
export const sendOnce = ({ file, onAnswer, onSending, signal, ...options }) => {
  let upload;
  let stallTimer;
  let isOver = false;
  let lengthOnServer;

  const sending = new Promise((resolve, reject) => {
    const expectLife = () => {
      // tus ignores an abort that comes while it prepares a request.
      if (isOver) {
        throw unreachable();
      }
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => reject(unreachable()), TIMEOUT_MS);
    };

    upload = new Upload(file, {
      ...options,
      uploadDataDuringCreation: true,
      storeFingerprintForResuming: false,
      retryDelays: null,
      onBeforeRequest: expectLife,
      onProgress: (bytes, total) => {
        if (!isOver) {
          expectLife();
          onSending(bytes, total);
        }
      },
      // Left alone, tus answers any failed HEAD by sending the whole file anew.
      onAfterResponse: async (request, response) => {
        const status = response.getStatus();
        const header = name => response.getHeader(name);
        const isQuestion = request.getMethod() === 'HEAD';
        const isUnstarted =
          isQuestion && status === 404 && !header('Problem-Code');
        if (status >= 300 && !isUnstarted) {
          throw problemIn(status, header);
        }
        if (isQuestion) {
          clearTimeout(stallTimer);
          lengthOnServer = header('Upload-Length');
          await onAnswer(Number(header('Upload-Offset') ?? 0));
        }
      },
      onSuccess: ({ lastResponse }) =>
        resolve({
          isStored:
            !lengthOnServer ||
            lengthOnServer === lastResponse.getHeader('Upload-Offset'),
        }),
      onError: ({ causingError, originalRequest }) => {
        if (causingError instanceof Problem) {
          reject(causingError);
        } else {
          reject(originalRequest ? unreachable() : unreadable());
        }
      },
    });
    upload.start();
  });

  const end = () => {
    isOver = true;
    clearTimeout(stallTimer);
  };
  return unlessCancelled(sending, signal).then(
    outcome => {
      end();
      return outcome;
    },
    async error => {
      end();
      await upload.abort();
      throw error;
    },
  );
};
