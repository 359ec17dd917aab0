const IDENTIFIER = /^[A-Za-z][A-Za-z_/-]{0,63}$/;
const FRAME = /^ {4}at .*(:\d+:\d+\)?|\(native\))$/;

const isIdentifier = value =>
  typeof value === 'string' && IDENTIFIER.test(value);

/**
 * A copy of an error with only its kind, its code and where it was thrown.
 * The message goes whole: no pattern can tell an address or a note from the
 * words around it.
 */
export const anonymousError = thrown => {
  if (!(thrown instanceof Error)) {
    return new Error(`Thrown ${typeof thrown}`);
  }
  const summary = [thrown.name, thrown.code].filter(isIdentifier).join(' ');
  const messageLines = String(thrown.message).split('\n');
  const frames = String(thrown.stack)
    .split('\n')
    .filter(line => FRAME.test(line) && !messageLines.includes(line));

  const error = new Error(summary);
  error.stack = [`Error: ${summary}`, ...frames].join('\n');
  return error;
};
