import { createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { idsIn } from './keys.js';
import { diskFull } from './refusals.js';

export const PHOTO = 'photo.jpg';
export const THUMBNAIL = 'thumbnail.jpg';

// The name holds the full length, so no second file has to agree with it.
const partName = length => `${length}.part`;

// Ids differ by case, and some file systems do not.
const caseSafe = id => id.replace(/[A-Z]/g, '+$&');

const namesIn = folder =>
  fs.readdir(folder).catch(error => {
    if (error.code !== 'ENOENT') {
      throw error;
    }
    return [];
  });

const flush = async path => {
  const handle = await fs.open(path);
  await handle.sync().finally(() => handle.close());
};

/** A folder for each photo, with its partial upload or its two finished files. */
export const openDisk = async ({ folder: root, keepFreeBytes }) => {
  await fs.mkdir(root, { recursive: true });

  const pathOf = (key, name = '') => {
    const { projectId, photoId } = idsIn(key);
    return join(root, caseSafe(projectId), caseSafe(photoId), name);
  };
  const partOf = (key, length) => pathOf(key, partName(length));
  const remove = key => fs.rm(pathOf(key), { recursive: true, force: true });

  return {
    pathOf,
    remove,

    /** `{ length, received, isStored }`, or null where nothing was started. */
    stateOf: async key => {
      const names = await namesIn(pathOf(key));
      const isStored = names.includes(PHOTO);
      const name = isStored ? PHOTO : names.find(n => n.endsWith('.part'));
      if (!name) {
        return null;
      }
      const { size } = await fs.stat(pathOf(key, name));
      const length = isStored ? size : parseInt(name, 10);
      return { length, received: size, isStored };
    },

    isStored: async key => (await namesIn(pathOf(key))).includes(PHOTO),

    requireSpace: async () => {
      const { bavail, bsize } = await fs.statfs(root);
      if (bavail * bsize < keepFreeBytes) {
        throw diskFull();
      }
    },

    startPart: async (key, length) => {
      await remove(key);
      await fs.mkdir(pathOf(key), { recursive: true });
      await fs.writeFile(partOf(key, length), '');
    },

    writePart: (key, length, stream, start) =>
      pipeline(
        stream,
        createWriteStream(partOf(key, length), { flags: 'r+', start }),
      ),

    readPart: (key, length) => fs.readFile(partOf(key, length)),

    flushPart: (key, length) =>
      Promise.all([partOf(key, length), dirname(pathOf(key)), root].map(flush)),

    writeThumbnail: (key, bytes) =>
      fs.writeFile(pathOf(key, THUMBNAIL), bytes, { flush: true }),

    /** A rename, so that a crash never leaves half a photo under its name. */
    keepPart: async (key, length) => {
      await fs.rename(partOf(key, length), pathOf(key, PHOTO));
      await flush(pathOf(key));
    },
  };
};
