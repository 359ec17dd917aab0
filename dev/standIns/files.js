/** The phone's files, in memory. */
export const createFiles = () => {
  const exports = new Map();

  return {
    exports,
    writeExport: async (name, contents, encoding) => {
      const uri = `file:///cache/exports/${encodeURIComponent(name)}`;
      exports.set(uri, { contents, encoding });
      return uri;
    },
    clearExports: async () => exports.clear(),
  };
};
