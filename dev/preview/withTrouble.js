/**
 * The real MediaStore, behind the fake one. A photo has to get through the fake
 * first, which the preview's switches make slow or failing.
 */
export const withTrouble = (real, fake) => ({
  ...real,
  put: async (key, file, onProgress, ...rest) => {
    await fake.put(key, file, fraction => onProgress(fraction * 0.9), ...rest);
    await fake.remove(key);
    await real.put(
      key,
      file,
      fraction => onProgress(0.9 + fraction * 0.1),
      ...rest,
    );
  },
});
