import { createListeners } from './listeners.js';

export const createLinks = () => {
  const listeners = createListeners();
  const links = {
    launchUrl: null,
    initialUrl: async () => links.launchUrl,
    subscribe: listeners.add,
    open: listeners.tell,
  };
  return links;
};
