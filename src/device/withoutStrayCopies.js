import {
  CachesDirectoryPath,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

const pickerCopies = async () =>
  (await readdir(CachesDirectoryPath)).filter(name =>
    name.startsWith('rn_image_picker_lib_temp_'),
  );

/**
 * On Android the picker copies each photo into the cache twice, at full size,
 * and tells of one copy only. This deletes the other.
 */
export const withoutStrayCopies = async pick => {
  const earlier = await pickerCopies();
  const pictures = await pick();
  const strays = (await pickerCopies()).filter(
    name =>
      !earlier.includes(name) &&
      !pictures.some(({ uri }) => uri.endsWith(name)),
  );
  await Promise.all(
    strays.map(name => unlink(`${CachesDirectoryPath}/${name}`)),
  );
  return pictures;
};
