import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { Problem } from '../../domain/Problem.js';
import { permissions } from './permissions.js';
import { withoutStrayCopies } from './withoutStrayCopies.js';

const toPictures = ({ errorCode, assets = [] }, failureMessage) => {
  if (errorCode) {
    throw new Problem('unavailable', failureMessage);
  }
  return assets.map(({ uri, width, height }) => ({ uri, width, height }));
};

export const photoPicker = {
  pickFromLibrary: limit =>
    withoutStrayCopies(async () =>
      toPictures(
        await launchImageLibrary({ mediaType: 'photo', selectionLimit: limit }),
        'The photos could not be opened.',
      ),
    ),

  takePhoto: async () => {
    // On iOS the picker would open a black viewfinder and report nothing.
    if ((await permissions.request('camera')) === 'denied') {
      throw new Problem(
        'permission-denied',
        'Lampwalk may not use the camera. Allow it in Settings.',
      );
    }
    return toPictures(
      await launchCamera({
        mediaType: 'photo',
        presentationStyle: 'fullScreen',
      }),
      'The camera is not available.',
    );
  },
};
