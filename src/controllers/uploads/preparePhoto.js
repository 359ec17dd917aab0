import { Problem } from '../../../domain/Problem.js';
import { PHOTO_FORMAT } from '../../../domain/records/photos.js';

const failWith = problem => () => {
  throw problem;
};

/** Resizes a picked picture, and moves it to `path` in the app's own folder. */
export const preparePhoto = async ({ resizer, files }, picture, path) => {
  const { uri, width, height } = await resizer
    .toJpeg(picture, PHOTO_FORMAT)
    .catch(
      failWith(
        new Problem('invalid-argument', 'This picture could not be read.'),
      ),
    );
  await files
    .keep(uri, path)
    .catch(
      failWith(
        new Problem(
          'resource-exhausted',
          'The phone could not store this photo. Is it full?',
        ),
      ),
    );
  return { path, width, height };
};
