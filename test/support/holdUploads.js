/**
 * Keeps uploads in flight, at 40%, until they are interrupted or the returned
 * function is called. `isHeld(file)` picks which.
 */
export const holdUploads = (mediaStore, isHeld = () => true) => {
  const { put } = mediaStore;
  let release;
  const released = new Promise(resolve => {
    release = resolve;
  });

  mediaStore.put = async (key, file, onProgress, signal, options) => {
    if (isHeld(file)) {
      onProgress(0.4);
      await Promise.race([
        released,
        new Promise(resolve => signal.addEventListener('abort', resolve)),
      ]);
    }
    return put(key, file, onProgress, signal, options);
  };
  return release;
};
