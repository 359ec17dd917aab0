import { Problem } from '../../../domain/Problem.js';

const PASSING_STATUSES = [401, 429];

/**
 * The Problem behind a failed reply. The media server names a refusal in
 * headers, as a reply to HEAD has no body. A bare 403 or 404 may come from a
 * proxy or a hotspot's sign-in page, so it says nothing about the photo.
 */
export const problemIn = (status, header) => {
  const code = header('Problem-Code');
  return code && !PASSING_STATUSES.includes(status)
    ? new Problem(code, decodeURIComponent(header('Problem-Message')))
    : new Problem('unavailable', 'The server is having trouble. Try again.', {
        status,
      });
};
