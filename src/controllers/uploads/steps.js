import { Problem } from '../../../domain/Problem.js';
import {
  PHOTOS_PER_ROOM,
  storageKeyOf,
} from '../../../domain/records/photos.js';
import { despiteHiccups } from '../../api/despiteHiccups.js';
import { preparePhoto } from './preparePhoto.js';

const ROOM_FULL = `The room already has ${PHOTOS_PER_ROOM} photos.`;
const SLOT_FREED = 'A teammate freed this photo’s slot.';
const FILE_GONE = 'The file is no longer on this phone.';

const requestFor = ({ photoId, width, height, chosenAt }) => ({
  id: photoId,
  width,
  height,
  ageMs: Math.max(0, Date.now() - chosenAt),
});

export const failure = (reason, hopeless = false) => ({
  state: 'failed',
  reason,
  hopeless,
});

/**
 * What is done to a photo on its way. A step throws a Problem, or resolves to
 * the change to make to the photo. None of them touches the queue itself.
 */
export const createSteps = ({
  api,
  mediaStore,
  files,
  resizer,
  pathFor,
  newId,
}) => {
  // The record is gone. Asking for it again throws if its room or point is too.
  const explainMissingRecord = async (photo, error) => {
    if (error.code !== 'not-found') {
      throw error;
    }
    await api.reserve(photo.place, [requestFor(photo)]);
    throw new Problem('not-found', SLOT_FREED);
  };

  return {
    prepare: ({ id, picture }) =>
      preparePhoto({ resizer, files }, picture, pathFor(id)),

    /** For photos of one place. Resolves to a change for each. */
    reserve: async (photos, signal) => {
      const { accepted, retired } = await despiteHiccups(
        () => api.reserve(photos[0].place, photos.map(requestFor)),
        signal,
      );
      return photos.map(({ photoId }) => {
        if (retired.includes(photoId)) {
          return { photoId: newId(), started: false };
        }
        return accepted.includes(photoId)
          ? { reserved: true }
          : failure(ROOM_FULL);
      });
    },

    send: async (photo, onProgress, signal) => {
      if (!(await files.exists(photo.path))) {
        throw new Problem('data-loss', FILE_GONE);
      }
      const key = storageKeyOf(photo.place.projectId, photo.photoId);
      const file = await files.uploadable(photo.path);
      await mediaStore
        .put(key, file, onProgress, signal, { isFirstTry: !photo.started })
        .catch(error => explainMissingRecord(photo, error));
    },

    confirm: (photo, signal) =>
      despiteHiccups(
        () => api.report(photo.place.projectId, photo.photoId, 'uploaded'),
        signal,
      ).catch(error => explainMissingRecord(photo, error)),

    /** A refusal means that the slot is no longer this person's to free. */
    release: ({ place, photoId }, signal) =>
      despiteHiccups(() => api.release(place.projectId, photoId), signal).catch(
        error => {
          if (error.code !== 'permission-denied') {
            throw error;
          }
        },
      ),
  };
};
