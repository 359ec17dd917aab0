import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  ExternalCachesDirectoryPath,
  TemporaryDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { folderOf, isInside, toPath, toUri } from './filePaths.js';

// Android's share sheet is given access to the cache folder only.
const EXPORTS = `${CachesDirectoryPath}/exports`;

const TEMPORARY_FOLDERS = [
  CachesDirectoryPath,
  ExternalCachesDirectoryPath,
  TemporaryDirectoryPath,
].filter(Boolean);

const kept = path => `${DocumentDirectoryPath}/kept/${path}`;

const unlinkIfPresent = async path => {
  if (await exists(path)) {
    await unlink(path);
  }
};

export const files = {
  keep: async (uri, path) => {
    const target = kept(path);
    await mkdir(folderOf(target), { NSURLIsExcludedFromBackupKey: true });
    // Android replaces a file that is in the way, and iOS refuses to.
    await unlinkIfPresent(target);
    await moveFile(toPath(uri), target);
  },

  discard: async uri => {
    const path = toPath(uri);
    if (TEMPORARY_FOLDERS.some(folder => isInside(path, folder))) {
      await unlinkIfPresent(path);
    }
  },

  uriOf: path => toUri(kept(path)),
  exists: path => exists(kept(path)),
  remove: path => unlinkIfPresent(kept(path)),

  uploadable: async path => ({ uri: toUri(kept(path)) }),

  writeExport: async (name, contents, encoding) => {
    const path = `${EXPORTS}/${name}`;
    await mkdir(EXPORTS);
    await writeFile(path, contents, encoding);
    return toUri(path);
  },

  clearExports: () => unlinkIfPresent(EXPORTS),
};
