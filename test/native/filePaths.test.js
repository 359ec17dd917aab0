/** @jest-environment node */
import { fileURLToPath } from 'node:url';
import { isInside, toPath, toUri } from '../../src/device/filePaths.js';

test('a file name with spaces, signs and Polish letters survives as a URI', () => {
  const path = '/cache/exports/Łódź #2 100%?_2027-01-07.zip';

  expect(fileURLToPath(toUri(path))).toBe(path);
  expect(toPath(toUri(path))).toBe(path);
});

test('the iOS picker’s copy counts as inside the temporary folder', () => {
  const copy = '/var/mobile/App/tmp/photo.jpg';

  expect(isInside(copy, '/private/var/mobile/App/tmp/')).toBe(true);
});

test('a file in a folder that only starts alike is outside', () => {
  expect(isInside('/data/cache-old/photo.jpg', '/data/cache')).toBe(false);
});
