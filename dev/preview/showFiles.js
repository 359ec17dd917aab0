/** Gives the stand-in's files addresses that a browser can show. */
export const showFilesByUrl = files => {
  const urls = new WeakMap();

  files.temporaryUriFor = blob => URL.createObjectURL(blob ?? new Blob());
  files.uriOf = path => {
    const blob = files.kept.get(path);
    if (blob && !urls.has(blob)) {
      urls.set(blob, URL.createObjectURL(blob));
    }
    return urls.get(blob) ?? 'data:,';
  };
};
