import express from 'express';
import { fileRoutes } from './files.js';
import { explain } from './refusals.js';
import { uploadRoutes } from './uploads.js';

// Any origin may ask: access rests on a token or a signature, never on a cookie.
const setCommonHeaders = (request, response, next) => {
  response.set({
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Expose-Headers': '*',
    'Cache-Control': 'no-store',
    'X-Content-Type-Options': 'nosniff',
  });
  next();
};

const answerPreflight = (request, response) =>
  response
    .set({
      'Access-Control-Allow-Methods': 'GET, HEAD, PATCH, DELETE',
      'Access-Control-Allow-Headers': 'Authorization, *',
      'Access-Control-Max-Age': '86400',
    })
    .sendStatus(204);

const answerError = (error, request, response, next) => {
  if (response.headersSent) {
    next(error);
  } else if (error.status < 500) {
    response.sendStatus(error.status);
  } else {
    const { status, text } = explain(error, response);
    response.status(status).type('text').send(text);
  }
};

export const createApp = parts =>
  express()
    .disable('x-powered-by')
    .use(setCommonHeaders)
    .get('/health', (request, response) => response.sendStatus(204))
    .options('/:route/*key', answerPreflight)
    .use(uploadRoutes(parts), fileRoutes(parts))
    .use(answerError);
