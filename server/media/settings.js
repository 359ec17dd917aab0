import { resolve } from 'node:path';
import { z } from 'zod';
import { validate } from '../../domain/validate.js';

const text = (message, length = 1) => z.string(message).min(length, message);

const schema = z.object({
  MEDIA_SIGNING_SECRET: text('Set a secret of at least 32 characters', 32),
  MEDIA_FOLDER: text('Set the folder that holds the photos'),
  MEDIA_PUBLIC_URL: z.url({
    protocol: /^https?$/,
    error: 'Set the address at which phones reach this server',
  }),
  GCLOUD_PROJECT: text('Set the id of the Firebase project'),
  MEDIA_HOST: text('Set an address to listen on').default('127.0.0.1'),
  MEDIA_PORT: z.coerce.number().int().min(1).max(65_535).default(8083),
  MEDIA_KEEP_FREE_MB: z.coerce.number().min(20).default(100),
});

export const readSettings = environment => {
  const values = validate(schema, { ...environment });
  return {
    secret: values.MEDIA_SIGNING_SECRET,
    folder: resolve(values.MEDIA_FOLDER),
    publicUrl: values.MEDIA_PUBLIC_URL.replace(/\/+$/, ''),
    host: values.MEDIA_HOST,
    port: values.MEDIA_PORT,
    keepFreeBytes: values.MEDIA_KEEP_FREE_MB * 2 ** 20,
  };
};
