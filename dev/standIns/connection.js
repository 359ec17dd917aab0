import { createListeners } from './listeners.js';

export const createConnection = () => {
  const listeners = createListeners();
  const connection = {
    online: true,
    subscribe: listener => {
      listener(connection.online);
      return listeners.add(listener);
    },
    set: online => {
      connection.online = online;
      listeners.tell(online);
    },
  };
  return connection;
};
