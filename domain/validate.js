import { Problem } from './Problem.js';

/** Returns the clean value, or throws a Problem that names the first bad field. */
export const validate = (schema, input) => {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [{ path, message }] = result.error.issues;
  const field = path.join('.');
  throw new Problem(
    'invalid-argument',
    field ? `${message} (${field})` : message,
  );
};
