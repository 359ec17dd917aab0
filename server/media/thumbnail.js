import sharp from 'sharp';
import { notJpeg } from './refusals.js';

// Under a fifth of a photo's edge, so that sharp decodes it at a quarter of its size.
const LONG_EDGE = 400;
const QUALITY = 70;
const MAX_PIXELS = 50_000_000;

// No decoder but the one for JPEG ever sees an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer'] });
sharp.cache(false);

/** Reads the whole picture, so it is also the check that the file is sound. */
export const thumbnailOf = async bytes => {
  try {
    return await sharp(bytes, { limitInputPixels: MAX_PIXELS })
      .autoOrient()
      .resize(LONG_EDGE, LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: QUALITY })
      .toBuffer();
  } catch {
    throw notJpeg();
  }
};
