import { isSamePlace } from '../../../domain/records/photos.js';
import { openLedger } from './ledger.js';
import { createRunner } from './runner.js';
import { createSteps, failure } from './steps.js';

/**
 * One person's photos on their way to the server. Only `remove`, or a confirmed
 * upload, takes a photo out. `onChange` gets `{ photos, outcomes }`. Nothing is
 * sent until `setOnline(true)`.
 */
export const openUploadQueue = async ({
  shelf,
  folder,
  onChange,
  onError,
  ...tools
}) => {
  const { api, files, newId } = tools;
  let isOpen = true;
  const ledger = await openLedger(shelf, view => isOpen && onChange(view));
  const steps = createSteps({ ...tools, pathFor: id => `${folder}/${id}.jpg` });
  const runner = createRunner({ ledger, steps, api, files, onError });

  const change = (id, values) => {
    runner.interrupt(id);
    ledger.record(id, values).catch(onError);
    runner.tryPutOffAgain();
    runner.advance();
  };

  const enqueue = async photos => {
    const written = photos.map(photo =>
      ledger.add({ ...photo, photoId: photo.id, progress: 0 }),
    );
    runner.tryPutOffAgain();
    runner.advance();
    await Promise.all(written);
  };

  const isIn = (id, ...states) => states.includes(ledger.get(id)?.state);

  const retry = id => {
    if (isIn(id, 'failed') && !ledger.get(id).hopeless) {
      // The slot is asked for again, as it may have gone meanwhile.
      change(id, {
        state: ledger.get(id).path ? 'waiting' : 'preparing',
        reserved: false,
      });
    }
  };

  const remove = id => {
    if (isIn(id, 'preparing', 'waiting', 'uploading', 'failed')) {
      change(id, { state: 'removed' });
    }
  };

  runner.advance();
  return {
    add: (place, pictures) =>
      enqueue(
        pictures.map(picture => ({
          id: newId(),
          place,
          picture,
          chosenAt: Date.now(),
          state: 'preparing',
        })),
      ),

    /** Readies a point's photo, which its form holds until the point is saved. */
    hold: async picture => {
      const photo = { id: newId(), chosenAt: Date.now() };
      const file = await steps.prepare({ ...photo, picture });
      files.discard(picture.uri).catch(onError);
      return { ...photo, ...file };
    },

    /** It takes the place of any photo of that point which is still unsent. */
    addHeld: async (place, photo) => {
      if (!ledger.get(photo.id)) {
        const replaced = ledger
          .all()
          .filter(other => isSamePlace(other.place, place));
        await enqueue([{ ...photo, place, state: 'waiting' }]);
        replaced.forEach(({ id }) => remove(id));
      }
    },

    discardHeld: ({ id, path }) => {
      if (!ledger.get(id)) {
        files.remove(path).catch(onError);
      }
    },

    retry,
    retryAll: () => ledger.all().forEach(({ id }) => retry(id)),
    remove,

    cancel: id => {
      if (isIn(id, 'waiting', 'uploading')) {
        change(id, failure('You cancelled the upload.'));
      }
    },

    setOnline: online => {
      if (online) {
        runner.goOnline();
        return;
      }
      runner.goOffline();
      for (const { id } of ledger
        .all()
        .filter(({ state }) => state === 'uploading')) {
        change(id, failure('The connection was lost.'));
      }
    },

    stop: () => {
      isOpen = false;
      runner.stop();
    },
  };
};
