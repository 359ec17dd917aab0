const ANDROID_VALUE_LIMIT = 2 * 1024 * 1024;

/** AsyncStorage in memory. As on Android, a value past 2 MB cannot be read back. */
export const createStorage = () => {
  const values = new Map();
  const read = key => {
    if (values.get(key)?.length > ANDROID_VALUE_LIMIT) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return values.get(key) ?? null;
  };
  const setMany = async entries =>
    Object.entries(entries).forEach(([key, value]) => values.set(key, value));
  const removeMany = async keys => keys.forEach(key => values.delete(key));

  return {
    values,
    getItem: async key => read(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, read(key)])),
    getAllKeys: async () => [...values.keys()],
    setItem: (key, value) => setMany({ [key]: value }),
    setMany,
    removeItem: key => removeMany([key]),
    removeMany,
  };
};
