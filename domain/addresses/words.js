import { fold } from '../text.js';

// Longer words are told apart by this many letters, which keeps the index small.
const LETTERS_KEPT = 12;

/** The distinct words of an address or a search, as the index holds them. */
export const wordsOf = text => {
  const words =
    fold(text)
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return [
    ...new Set(words.map(word => [...word].slice(0, LETTERS_KEPT).join(''))),
  ];
};

/** `ave` gives `a`, `av` and `ave`. */
export const startsOf = word =>
  [...word].map((_, at, letters) => letters.slice(0, at + 1).join(''));
