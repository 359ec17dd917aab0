import { createPhotoPicker, createResizer } from './camera.js';
import { createConnection } from './connection.js';
import { createFiles } from './files.js';
import { createLinks } from './links.js';
import { createLocation } from './location.js';
import { createFakeMediaStore } from './mediaStore.js';
import { createPermissions } from './permissions.js';
import { createStorage } from './storage.js';

/** Stand-ins for the phone's services, each with a few handles to work it by. */
export const createPhone = () => {
  const files = createFiles();
  const shared = [];
  const reports = [];

  return {
    storage: createStorage(),
    connection: createConnection(),
    permissions: createPermissions(),
    location: createLocation(),
    links: createLinks(),
    files,
    photoPicker: createPhotoPicker(files),
    resizer: createResizer(files),
    mediaStore: createFakeMediaStore(),
    shareSheet: {
      shared,
      share: async file => {
        shared.push({ ...file, ...files.exports.get(file.uri) });
      },
    },
    crashReporter: {
      reports,
      report: error => {
        reports.push(error);
      },
    },
    appVersion: '1.0.0-dev',
  };
};
