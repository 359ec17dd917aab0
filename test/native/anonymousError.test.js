/** @jest-environment node */
import { Problem } from '../../domain/Problem.js';
import { anonymousError } from '../../src/device/anonymousError.js';

const everythingIn = error =>
  JSON.stringify(Object.getOwnPropertyDescriptors(error));

test.each([
  ['a message', new Error('No account for maria@example.com')],
  ['a line like a frame', new Error('Notes:\n    at maria (gate:10:30)')],
  ['details', new Problem('aborted', 'Changed', { by: 'maria' })],
  ['a code', new Problem('maria@example.com', 'Failed')],
  ['a thrown string', 'maria@example.com'],
])('personal data in %s stays out of a report', (_where, thrown) => {
  expect(everythingIn(anonymousError(thrown))).not.toContain('maria');
});

test('a report names the kind of error and its code', () => {
  const report = anonymousError(new Problem('not-found', 'No such person'));

  expect(report.message).toBe('Problem not-found');
});

test('a report keeps the frames of a Hermes stack', () => {
  const frames = [
    '    at savePoint (address at index.android.bundle:1:48211)',
    '    at forEach (native)',
  ];
  const error = new TypeError('12 Mill Lane');
  error.stack = ['TypeError: 12 Mill Lane', ...frames].join('\n');

  expect(anonymousError(error).stack.split('\n').slice(1)).toEqual(frames);
});
