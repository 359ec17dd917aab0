import { noAccess } from '../../../domain/Problem.js';
import { answerTo } from '../problems.js';

const ACCOUNT_CLOSED = [
  'auth/invalid-user-token',
  'auth/user-disabled',
  'auth/user-token-expired',
];

export const signedInUser = async auth => {
  await auth.authStateReady();
  if (!auth.currentUser) {
    throw noAccess();
  }
  return auth.currentUser;
};

const headersFor = async (user, forceRefresh) => {
  const token = await answerTo(
    user.getIdToken(forceRefresh).catch(error => {
      throw ACCOUNT_CLOSED.includes(error.code) ? noAccess() : error;
    }),
  );
  return { Authorization: `Bearer ${token}` };
};

/** Calls `send(headers)`, and again with a new token if the server wants one. */
export const withToken = async (user, send) => {
  try {
    return await send(await headersFor(user, false));
  } catch (error) {
    if (error.details?.status !== 401) {
      throw error;
    }
    return send(await headersFor(user, true));
  }
};
