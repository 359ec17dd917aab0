import { setTimeout as pause } from 'node:timers/promises';
import { Problem } from '../../domain/Problem.js';
import { db } from '../common/firebase.js';

const NOTES_AT_ONCE = 100;
const RETRY_MS = 5000;

const notes = db.collection('fileDeletions');

const workOff = async (store, note) => {
  await store.erase(note.get('storageKey')).catch(error => {
    // A key that is not valid names no file, and no retry would change that.
    if (!(error instanceof Problem)) {
      throw error;
    }
  });
  await note.ref.delete();
};

const untilDone = async (what, work) => {
  for (;;) {
    try {
      return await work();
    } catch (error) {
      console.error(`Could not ${what}. Trying again.`, error);
      await pause(RETRY_MS);
    }
  }
};

/** Removes the files that `fileDeletions` names, now and as notes arrive. */
export const followDeletions = store => {
  const takeNewNotes = snapshot => {
    for (const { type, doc } of snapshot.docChanges()) {
      if (type === 'added') {
        untilDone(`delete ${doc.id}`, () => workOff(store, doc));
      }
    }
  };
  const listen = () =>
    new Promise((resolve, reject) => {
      notes.limit(NOTES_AT_ONCE).onSnapshot(takeNewNotes, reject);
    });
  untilDone('follow deletions', listen);
};
