import { answerTo, unreachable } from '../problems.js';
import { problemIn } from './replies.js';
import { withToken } from './tokens.js';

const failAsUnreachable = () => {
  throw unreachable();
};

/** A small request to the media server. Resolves to its JSON, if it has any. */
export const request = (user, method, url) => {
  const controller = new AbortController();
  const { signal } = controller;

  const send = async headers => {
    const response = await fetch(url, { method, headers, signal }).catch(
      failAsUnreachable,
    );
    if (!response.ok) {
      throw problemIn(response.status, name => response.headers.get(name));
    }
    return response.status === 204
      ? undefined
      : response.json().catch(failAsUnreachable);
  };

  return answerTo(withToken(user, send)).catch(error => {
    controller.abort();
    throw error;
  });
};
