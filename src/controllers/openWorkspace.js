import uuid from 'react-native-uuid';
import { photoApi } from '../api/photos.js';
import { createLists } from './lists/createLists.js';
import { openNotebook } from './notebook.js';
import { openUploadQueue } from './uploads/openUploadQueue.js';

/** Everything on the phone that belongs to one person. */
export const openWorkspace = async ({ services, userId, onUploads }) => {
  const { firebase, mediaStore, files, resizer, crashReporter } = services;
  const onError = crashReporter.report;
  const shelf = services.shelf.within('people').within(userId);

  const lists = createLists({
    firebase,
    shelf: shelf.within('lists'),
    userId,
    onError,
  });

  return {
    userId,
    lists,
    /** Takes what came from the server off the phone. Unsent work stays. */
    clearCopies: () =>
      Promise.all([lists.clear(), files.clearExports()]).catch(onError),
    notebook: await openNotebook(shelf.within('notebook'), onError),
    uploads: await openUploadQueue({
      api: photoApi(firebase),
      mediaStore,
      files,
      resizer,
      shelf: shelf.within('uploads'),
      folder: `photos/${userId}`,
      newId: () => uuid.v4(),
      onChange: onUploads,
      onError,
    }),
  };
};
