/**
 * Small values that outlive a restart, such as drafts. All are held in memory,
 * so that a form can read its draft as it first renders.
 */
export const openNotebook = async (shelf, onError) => {
  const notes = new Map(Object.entries(await shelf.readAll()));

  return {
    get: name => notes.get(name),

    set: (name, value) => {
      notes.set(name, value);
      shelf.write({ [name]: value }).catch(onError);
    },

    remove: name => {
      if (notes.delete(name)) {
        shelf.remove(name).catch(onError);
      }
    },
  };
};
