import { Problem, noAccess } from '../../domain/Problem.js';
import { requireProjectAccess } from '../common/access.js';
import { auth, db, recordsOf } from '../common/firebase.js';
import { createRateLimit } from '../common/rateLimit.js';
import { idsIn } from './keys.js';
import { noSuchPhoto } from './refusals.js';

const REQUESTS_PER_MINUTE = 1200;
const passRateLimit = createRateLimit(REQUESTS_PER_MINUTE);

const identify = async authorization => {
  const token = /^Bearer (.+)$/i.exec(authorization)?.[1] ?? '';
  const { uid } = await auth.verifyIdToken(token).catch(error => {
    throw error.code?.startsWith('auth/') &&
      error.code !== 'auth/internal-error'
      ? new Problem('unauthenticated', 'Sign in first.')
      : error;
  });
  await passRateLimit(uid);
  return uid;
};

const recordOf = async key => {
  const { projectId, photoId } = idsIn(key);
  return (await recordsOf(projectId, 'photos').doc(photoId).get()).data();
};

export const requireRecord = async key => {
  if (!(await recordOf(key))) {
    throw noSuchPhoto();
  }
};

/** Resolves to the caller's `userId`, and the photo's `record` if it has one. */
export const requireMember = async (authorization, key) => {
  const userId = await identify(authorization);
  const { projectId } = idsIn(key);
  const [record] = await Promise.all([
    recordOf(key),
    requireProjectAccess(db, userId, projectId),
  ]);
  return { userId, record };
};

export const requireOwner = async (authorization, key) => {
  const { userId, record } = await requireMember(authorization, key);
  if (!record) {
    throw noSuchPhoto();
  }
  if (record.ownerId !== userId) {
    throw noAccess();
  }
};
