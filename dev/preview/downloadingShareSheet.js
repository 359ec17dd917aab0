export const createDownloadingShareSheet = files => ({
  share: async ({ uri, name, type }) => {
    const { contents, encoding } = files.exports.get(uri);
    const bytes =
      encoding === 'base64'
        ? Uint8Array.from(atob(contents), letter => letter.charCodeAt(0))
        : contents;
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type }));
    link.download = name;
    link.click();
  },
});
