import { createLists } from './lists/createLists.js';
import { openNotebook } from './notebook.js';

/** Everything on the phone that belongs to one person. */
export const openWorkspace = async ({ services, userId }) => {
  const { firebase, crashReporter } = services;
  const onError = crashReporter.report;
  const shelf = services.shelf.within('people').within(userId);

  return {
    lists: createLists({
      firebase,
      shelf: shelf.within('lists'),
      userId,
      onError,
    }),
    notebook: await openNotebook(shelf.within('notebook'), onError),
  };
};
