import moment from 'moment';

// What file systems, share sheets or mail programs refuse or misread.
const UNSAFE = /[\p{Cc}\p{Cf}\p{Cs}/\\:*?"<>|%#]+/gu;
// Even in four-byte letters, this and the date fit the usual 255 bytes.
const MAX_LETTERS = 58;

/** `<project-name>_<YYYY-MM-DD>.<extension>`, with the phone's own date. */
export const exportFileName = (projectName, extension, now) => {
  const tidy = projectName
    .replace(UNSAFE, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const name =
    Array.from(tidy).slice(0, MAX_LETTERS).join('').trim() || 'project';
  return `${name}_${moment(now).format('YYYY-MM-DD')}.${extension}`;
};
