import { holderOf } from '../../../domain/records/photos.js';
import { recordsOf } from '../../common/firebase.js';
import { discardPhoto } from './discardPhoto.js';

// A `place` has a `projectId`, and a `roomId` or a `pointId`.

export const holderRef = place => {
  const { kind, id } = holderOf(place);
  return recordsOf(place.projectId, kind).doc(id);
};

export const photosOfHolder = place => {
  const { field, id } = holderOf(place);
  return recordsOf(place.projectId, 'photos').where(field, '==', id);
};

const chosenAt = photo => photo.get('createdAt').toMillis();

/**
 * Makes a room's count, or a point's photo, agree with its `photos`. Of a
 * point's uploaded photos the one chosen last stays, whichever arrived last.
 */
export const settleHolder = (transaction, place, photos) => {
  const uploaded = photos.filter(
    photo => photo.get('uploadState') === 'uploaded',
  );
  if (place.roomId) {
    transaction.update(holderRef(place), { photoCount: uploaded.length });
    return;
  }
  const [latest, ...replaced] = uploaded.sort(
    (a, b) => chosenAt(b) - chosenAt(a),
  );
  transaction.update(holderRef(place), {
    photoKey: latest?.get('storageKey') ?? null,
  });
  for (const photo of replaced) {
    discardPhoto(transaction, place.projectId, photo.id);
  }
};
