import { ERRORS, Server } from '@tus/server';
import { Router } from 'express';
import { requireOwner } from './access.js';
import { keyOf } from './keys.js';
import { MAX_BYTES, explain, tooLarge } from './refusals.js';

// A phone asks again only once it has given up on its last request, which may
// look alive from here for minutes. tus would wait 3 seconds for it.
const LOCK_DRAIN_MS = 50;

export const uploadRoutes = ({ store, publicUrl }) => {
  const tus = new Server({
    path: '/uploads',
    datastore: store,
    locker: store.locker,
    lockDrainTimeout: LOCK_DRAIN_MS,
    maxSize: MAX_BYTES,
    exposedHeaders: ['*'],
    namingFunction: (request, metadata) => metadata?.key ?? '',
    generateUrl: (request, { path, id }) => `${publicUrl}${path}/${id}`,
    getFileIdFromRequest: request => keyOf(request.runtime.node.req),
    onIncomingRequest: (request, key) =>
      requireOwner(request.headers.get('Authorization'), key),
    onResponseError: (request, thrown) => {
      const error =
        thrown === ERRORS.ERR_MAX_SIZE_EXCEEDED ? tooLarge() : thrown;
      if (error.status_code) {
        return error;
      }
      const { status, text } = explain(error, request.runtime.node.res);
      return { status_code: status, body: text };
    },
  });

  const handle = (request, response) => tus.handle(request, response);
  // By method, as tus would also answer GET and DELETE.
  return Router()
    .options('/uploads', handle)
    .post('/uploads', handle)
    .head('/uploads/*key', handle)
    .patch('/uploads/*key', handle);
};
