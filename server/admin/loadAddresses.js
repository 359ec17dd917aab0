import { Problem } from '../../domain/Problem.js';
import { counted } from '../../domain/wording.js';
import { addresses, indexEntryFor } from '../common/addresses.js';
import { writeInBatches } from '../common/writeInBatches.js';
import { readRows } from './addressFile/readRows.js';
import { NOT_DEGREES, toAddress } from './addressFile/toAddress.js';

const ROWS_PER_STEP = 2000;

const survey = async file => {
  const skipped = new Map();
  let usable = 0;
  for await (const row of readRows(file)) {
    const { flaw } = toAddress(row);
    if (flaw) {
      const { count = 0, firstLine = row.line } = skipped.get(flaw) ?? {};
      skipped.set(flaw, { count: count + 1, firstLine });
    } else {
      usable += 1;
    }
  }
  return { usable, skipped };
};

export const storeAddresses = entries =>
  writeInBatches(entries.map(indexEntryFor), (batch, { id, fields }) =>
    batch.set(addresses.doc(id), fields),
  );

/** Reads the file twice, so that one which is refused has changed nothing. */
export const loadAddresses = async (file, say) => {
  const { usable, skipped } = await survey(file);
  const skips = [...skipped].map(
    ([flaw, { count, firstLine }]) =>
      `Skipped ${counted(count, 'row')}: ${flaw} (first in row ${firstLine}).`,
  );
  if (skipped.get(NOT_DEGREES)?.count > usable) {
    throw new Problem(
      'invalid-argument',
      `The coordinates in ${file} look projected, or swapped. Give LON and LAT in WGS 84 degrees (EPSG:4326).`,
    );
  }
  if (usable === 0) {
    throw new Problem(
      'invalid-argument',
      [`${file} holds no usable address.`, ...skips].join('\n'),
    );
  }

  const step = [];
  let loaded = 0;
  for await (const row of readRows(file)) {
    const { flaw, ...entry } = toAddress(row);
    if (flaw) {
      continue;
    }
    step.push(entry);
    loaded += 1;
    if (step.length === ROWS_PER_STEP) {
      await storeAddresses(step.splice(0));
      say(`${loaded.toLocaleString('en')} of ${counted(usable, 'row')}…`);
    }
  }
  await storeAddresses(step);
  say(`Loaded ${counted(loaded, 'row')}.`);
  say(skips.join('\n') || 'Skipped 0 rows.');
};
