import ImageEditor from '@react-native-community/image-editor';
import { Problem } from '../../domain/Problem.js';
import { cropPlan, uprightSize } from './cropPlan.js';

export const resizer = {
  toJpeg: async (picture, { longEdge, quality }) => {
    // The pickers give a file that they cannot decode a size of 0 or -1.
    if (!(picture.width > 0 && picture.height > 0)) {
      throw new Problem('invalid-argument', 'This photo could not be read.');
    }
    const resized = await ImageEditor.cropImage(picture.uri, {
      ...cropPlan(picture, longEdge),
      format: 'jpeg',
      quality,
    });
    return { uri: resized.uri, ...uprightSize(resized, picture) };
  },
};
