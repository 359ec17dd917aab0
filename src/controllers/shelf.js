import { createTurns } from './turns.js';

const shelfAt = (storage, inTurn, prefix) => {
  const ownKeys = async () =>
    (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
  const nameOf = key => key.slice(prefix.length);

  return {
    within: folder => shelfAt(storage, inTurn, `${prefix}${folder}/`),

    read: name =>
      inTurn(async () => JSON.parse(await storage.getItem(prefix + name))),

    readAll: () =>
      inTurn(async () => {
        const texts = await storage.getMany(await ownKeys());
        return Object.fromEntries(
          Object.entries(texts).map(([key, text]) => [
            nameOf(key),
            JSON.parse(text),
          ]),
        );
      }),

    /** Writes all of the values, by name, or none of them. */
    write: values =>
      inTurn(() =>
        storage.setMany(
          Object.fromEntries(
            Object.entries(values).map(([name, value]) => [
              prefix + name,
              JSON.stringify(value),
            ]),
          ),
        ),
      ),

    remove: name => inTurn(() => storage.removeItem(prefix + name)),

    removeWhere: isUnwanted =>
      inTurn(async () =>
        storage.removeMany(
          (await ownKeys()).filter(key => isUnwanted(nameOf(key))),
        ),
      ),
  };
};

/**
 * JSON values in the phone's storage, in folders. Calls take effect in the order
 * they were made, which AsyncStorage alone does not promise.
 */
export const createShelf = storage => shelfAt(storage, createTurns(), 'v1/');
