import { requireKept } from '../../domain/records/checkSave.js';
import { call } from './call.js';
import { deleteRecord, recordRef } from './records.js';
import { transact } from './transact.js';

const setUploadState = (db, target, uploadState) =>
  transact(db, async transaction => {
    const ref = recordRef(db, target);
    const photo = requireKept('photos', (await transaction.get(ref)).data());
    if (photo.uploadState !== 'uploaded') {
      transaction.update(ref, {
        uploadState,
        progress: uploadState === 'uploaded' ? 1 : 0,
      });
    }
  });

/** What the upload queue asks of the database. */
export const photoApi = firebase => ({
  reserve: ({ projectId, roomId = null, pointId = null }, photos) =>
    call(firebase, 'reservePhotos', { projectId, roomId, pointId, photos }),

  report: (projectId, id, uploadState) =>
    setUploadState(firebase.db, { projectId, kind: 'photos', id }, uploadState),

  release: (projectId, id) =>
    deleteRecord(firebase, { projectId, kind: 'photos', id }),
});
