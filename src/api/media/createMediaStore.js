import { answerTo } from '../problems.js';
import { unlessCancelled } from '../cancelling.js';
import { createLinkMemory } from './linkMemory.js';
import { request } from './request.js';
import { signedInUser } from './tokens.js';
import { upload } from './upload.js';

/** The MediaStore that talks to the media server: see docs/media-server.md. */
export const createMediaStore = ({ firebase: { auth }, baseUrl }) => {
  const urlOf = path => `${baseUrl.replace(/\/+$/, '')}/${path}`;
  const links = createLinkMemory((user, key) =>
    request(user, 'GET', urlOf(`links/${key}`)),
  );

  return {
    put: (key, file, onProgress, signal, { isFirstTry = false } = {}) => {
      const job = { key, file, onProgress, signal, isFirstTry };
      const uploading = signedInUser(auth).then(user =>
        upload({ ...job, user, endpoint: urlOf('uploads') }),
      );
      return unlessCancelled(uploading, signal);
    },

    remove: async key => {
      links.forget(key);
      const user = await answerTo(signedInUser(auth));
      await request(user, 'DELETE', urlOf(`files/${key}`));
    },

    url: async key => links.get(await answerTo(signedInUser(auth)), key),
  };
};
