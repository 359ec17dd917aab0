const NO_SUCH_FILE = 'ENOENT: no such file or directory';

/** The phone's files, in memory. */
export const createFiles = () => {
  const temporary = new Map();
  const kept = new Map();
  const exports = new Map();
  let made = 0;

  const files = {
    temporary,
    kept,
    exports,

    addTemporary: contents => {
      const uri = files.temporaryUriFor(contents);
      temporary.set(uri, contents);
      return uri;
    },
    temporaryUriFor: () => `file:///cache/${++made}.jpg`,

    keep: async (uri, path) => {
      if (!temporary.has(uri)) {
        throw new Error(NO_SUCH_FILE);
      }
      kept.set(path, temporary.get(uri));
      temporary.delete(uri);
    },
    discard: async uri => temporary.delete(uri),
    uriOf: path => `file:///app/${path}`,
    exists: async path => kept.has(path),
    remove: async path => kept.delete(path),
    uploadable: async path => kept.get(path),

    writeExport: async (name, contents, encoding) => {
      const uri = `file:///cache/exports/${encodeURIComponent(name)}`;
      exports.set(uri, { contents, encoding });
      return uri;
    },
    clearExports: async () => exports.clear(),
  };
  return files;
};
