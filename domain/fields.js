import { z } from 'zod';

/** Ids become parts of document paths and file names. */
export const idField = z
  .string('An id is missing')
  .regex(/^[A-Za-z0-9_-]{1,64}$/, 'Not a valid id')
  // Firestore keeps ids of this form for itself.
  .refine(id => !/^__.*__$/.test(id), 'Not a valid id');

const blankAsNull = value => {
  const trimmed = typeof value === 'string' ? value.trim() : value;
  return trimmed === '' || trimmed === undefined ? null : trimmed;
};

/** A field that may be left empty, and is then stored as null. */
export const optional = field => z.preprocess(blankAsNull, field.nullable());

export const textField = (label, max) =>
  z
    .string(`${label} is required`)
    .trim()
    .min(1, `${label} is required`)
    .max(max, `${label} can have at most ${max} characters`);

export const choiceField = (label, choices) =>
  z.enum(choices, `Choose a ${label}`);

export const emailField = z
  .string('Enter an e-mail address')
  .trim()
  .toLowerCase()
  .min(1, 'Enter an e-mail address')
  .max(254, 'An e-mail address can have at most 254 characters')
  .pipe(z.email('Enter an e-mail address such as name@example.com'));
