import { Problem } from '../../domain/Problem.js';

const MAX_MB = 10;
export const MAX_BYTES = MAX_MB * 2 ** 20;

const STATUSES = {
  'invalid-argument': 400,
  unauthenticated: 401,
  'permission-denied': 403,
  'not-found': 404,
  'failed-precondition': 409,
  'resource-exhausted': 429,
};
const OUT_OF_SPACE = ['ENOSPC', 'EDQUOT'];

export const noSuchPhoto = () =>
  new Problem('not-found', 'This photo is not on the server.');

export const tooLarge = () =>
  new Problem('invalid-argument', `This photo is larger than ${MAX_MB} MB.`, {
    status: 413,
  });

export const notJpeg = () =>
  new Problem('invalid-argument', 'This file is not a readable photo.', {
    status: 422,
  });

export const diskFull = () =>
  new Problem('resource-exhausted', 'The server’s disk is full.', {
    status: 507,
  });

/**
 * The status and text that answer an error. A Problem is also named in headers
 * on `response`, since a reply to HEAD has no body.
 */
export const explain = (error, response) => {
  const problem = OUT_OF_SPACE.includes(error.code) ? diskFull() : error;
  if (!(problem instanceof Problem)) {
    console.error(error);
    return { status: 500, text: 'Something went wrong on the server.' };
  }
  const status = problem.details?.status ?? STATUSES[problem.code];
  if (status >= 500) {
    console.error(problem.message);
  }
  response.setHeader('Problem-Code', problem.code);
  response.setHeader('Problem-Message', encodeURIComponent(problem.message));
  return { status, text: problem.message };
};
