import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';
import { wordsOf } from '../../../domain/addresses/words.js';
import { spotSchema } from '../../../domain/records/points.js';
import { sortNaturally } from '../../../domain/text.js';
import { requireActivePerson } from '../../common/access.js';
import {
  addresses,
  metresBetween,
  readAddresses,
  readAround,
} from '../../common/addresses.js';
import { db } from '../../common/firebase.js';
import { callable } from '../callable.js';

const MAX_MATCHES = 8;
const MAX_WORDS = 12;
const READ_AT_ONCE = 40;
const NEAR_RADII_M = [150, 1200, 20_000];

const inputSchema = z.object({
  text: z.string().max(200, 'A search can have at most 200 characters'),
  near: spotSchema.nullish(),
});

const isNumber = word => /^\d/.test(word);

const queryFor = (words, fieldFor) =>
  words.reduce(
    (query, word) =>
      query.where(new FieldPath(fieldFor(word), word), '==', true),
    addresses.limit(READ_AT_ONCE),
  );

/** Where there are more matches than are read at once, prefers those nearby. */
const candidatesFor = async (query, near) => {
  const anywhere = await readAddresses(query);
  if (anywhere.length < READ_AT_ONCE || !near) {
    return anywhere;
  }
  const nearby = [];
  for (const radiusM of NEAR_RADII_M) {
    const found = await readAround(query, near, radiusM);
    nearby.push(...found);
    if (found.length >= MAX_MATCHES) {
      break;
    }
  }
  return [...nearby, ...anywhere];
};

/** Whole words first, so that `12` finds 12 before 120; then the nearest. */
const bestOf = (candidates, words, near) => {
  const ranked = sortNaturally(candidates, ({ address }) => address)
    .map(match => ({
      match,
      wholeWords: wordsOf(match.address).filter(word => words.includes(word))
        .length,
      metres: near ? metresBetween(near, match) : 0,
    }))
    .sort((a, b) => b.wholeWords - a.wholeWords || a.metres - b.metres)
    .map(({ match }) => match);
  const isFirstOfItsName = (match, at) =>
    ranked.findIndex(({ address }) => address === match.address) === at;
  return ranked.filter(isFirstOfItsName).slice(0, MAX_MATCHES);
};

export const searchAddresses = callable(
  inputSchema,
  async (callerId, { text, near }) => {
    await requireActivePerson(db, callerId);
    const words = wordsOf(text).slice(0, MAX_WORDS);
    if (words.length === 0) {
      return { matches: [] };
    }
    const queries = [queryFor(words, () => 'starts')];
    if (words.some(isNumber)) {
      queries.push(
        queryFor(words, word => (isNumber(word) ? 'words' : 'starts')),
      );
    }
    const found = await Promise.all(
      queries.map(query => candidatesFor(query, near)),
    );
    return { matches: bestOf(found.flat(), words, near) };
  },
);
