import { storageKeyOf } from '../../../domain/records/photos.js';
import { db, recordsOf } from '../../common/firebase.js';

/**
 * The ids of deleted photos. Were one used again, the delete of its old file,
 * which comes later, could take the new one.
 */
export const retiredPhotosOf = projectId =>
  recordsOf(projectId, 'retiredPhotos');

/** Deletes a photo's record and notes its file for deletion, in one commit. */
export const discardPhoto = (writer, projectId, photoId) => {
  writer.delete(recordsOf(projectId, 'photos').doc(photoId));
  writer.set(retiredPhotosOf(projectId).doc(photoId), {});
  writer.set(db.collection('fileDeletions').doc(`${projectId}.${photoId}`), {
    storageKey: storageKeyOf(projectId, photoId),
  });
};
