import { Router } from 'express';
import { Problem } from '../../domain/Problem.js';
import { requireMember } from './access.js';
import { PHOTO, THUMBNAIL } from './disk.js';
import { keyOf } from './keys.js';
import { noSuchPhoto } from './refusals.js';
import { createSigner } from './signing.js';

export const fileRoutes = ({ disk, store, secret, publicUrl }) => {
  const signer = createSigner(secret);

  const giveLinks = async (request, response) => {
    const key = keyOf(request);
    const { record } = await requireMember(request.get('Authorization'), key);
    if (!record || !(await disk.isStored(key))) {
      throw noSuchPhoto();
    }
    response.json({
      url: publicUrl + signer.sign(`/files/${key}`),
      thumbnailUrl: publicUrl + signer.sign(`/thumbnails/${key}`),
    });
  };

  const serve = name => (request, response) => {
    const secondsLeft = signer.requireValid(request.path, request.query);
    response.sendFile(name, {
      root: disk.pathOf(keyOf(request)),
      headers: {
        'Cache-Control': `private, max-age=${secondsLeft}, immutable`,
      },
    });
  };

  const remove = async (request, response) => {
    const key = keyOf(request);
    const { record } = await requireMember(request.get('Authorization'), key);
    if (record) {
      throw new Problem('failed-precondition', 'This photo is still in use.');
    }
    await store.erase(key);
    response.sendStatus(204);
  };

  return Router()
    .get('/links/*key', giveLinks)
    .get('/files/*key', serve(PHOTO))
    .get('/thumbnails/*key', serve(THUMBNAIL))
    .delete('/files/*key', remove);
};
