import { z } from 'zod';
import { idField } from '../../domain/fields.js';
import { validate } from '../../domain/validate.js';

const KEY = /^(?<projectId>[^/]*)\/(?<photoId>[^/]*)\.jpg$/;
const idsSchema = z.object({ projectId: idField, photoId: idField });

/** Every path, on disk or in the database, is made from these checked ids. */
export const idsIn = key => validate(idsSchema, { ...KEY.exec(key)?.groups });

/** The key of a request to a route that ends in `*key`. */
export const keyOf = request => request.params.key.join('/');
