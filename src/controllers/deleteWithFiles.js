import { deleteRecord } from '../api/records.js';

/** The records go first, so that none is left naming a file that is gone. */
export const deleteWithFiles = async ({ firebase, mediaStore }, target) => {
  const { storageKeys } = await deleteRecord(firebase, target);
  // Nobody need wait: the media server deletes whatever these fail to.
  Promise.allSettled(storageKeys.map(key => mediaStore.remove(key)));
};
