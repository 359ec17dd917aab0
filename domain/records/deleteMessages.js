import { counted, listed } from '../wording.js';
import { KINDS } from './kinds.js';

// One lamp record can stand for many lamps, and elsewhere those are counted.
const countOf = ([kind, count]) =>
  kind === 'lamps'
    ? counted(count, 'lamp record')
    : counted(count, KINDS[kind].noun);

const inWords = counts => listed(Object.entries(counts).map(countOf));

export const blockedMessage = (kind, blockers) =>
  `This ${KINDS[kind].noun} is still used by ${inWords(blockers)}. Connect those elsewhere first.`;

export const confirmMessage = descendants =>
  Object.keys(descendants).length > 0
    ? `This also deletes ${inWords(descendants)}. It can’t be undone.`
    : 'This can’t be undone.';
