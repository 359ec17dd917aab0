import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

/** A sharp pipeline of random pixels, so that no two files are alike. */
export const noise = (width, height) =>
  sharp(randomBytes(width * height * 3), {
    raw: { width, height, channels: 3 },
  });

/** About 300 KB. */
export const newJpeg = () => noise(800, 600).jpeg().toBuffer();
