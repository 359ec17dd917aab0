import { db } from './firebase.js';

const BATCH_SIZE = 500;

/** Calls `write(batch, item)` for each item, and commits the batches in turn. */
export const writeInBatches = async (items, write) => {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const batch = db.batch();
    for (const item of items.slice(start, start + BATCH_SIZE)) {
      write(batch, item);
    }
    await batch.commit();
  }
};
