import { Problem } from '../../domain/Problem.js';

/**
 * Hands over whatever is in `selection`, as some pickers do whatever the limit.
 * A null there is a picture that the phone cannot decode.
 */
export const createPhotoPicker = files => {
  const toPicture = contents => ({
    uri: files.addTemporary(contents),
    width: contents ? 1600 : 0,
    height: contents ? 1200 : 0,
  });
  const picker = {
    selection: [],
    pickFromLibrary: async () => picker.selection.map(toPicture),
    takePhoto: async () => picker.selection.slice(0, 1).map(toPicture),
  };
  return picker;
};

/** Copies the file as it is. */
export const createResizer = files => ({
  toJpeg: async ({ uri, width, height }) => {
    if (!files.temporary.get(uri)) {
      throw new Problem('invalid-argument', 'This photo could not be read.');
    }
    return { uri: files.addTemporary(files.temporary.get(uri)), width, height };
  },
});
