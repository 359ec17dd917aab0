import { Problem } from '../Problem.js';
import { fieldNaming } from '../records/kinds.js';

/**
 * Tables are read one after another, while the crew works on. This throws unless
 * every record that a row refers to is there too.
 */
export const requireWhole = recordsByKind => {
  const rows = Object.values(recordsByKind).flat();

  for (const [kind, records] of Object.entries(recordsByKind)) {
    const ids = new Set(records.map(({ id }) => id));
    const field = fieldNaming(kind);
    if (rows.some(row => row[field] && !ids.has(row[field]))) {
      throw new Problem(
        'unavailable',
        'A teammate changed the project during the export.',
      );
    }
  }
};
