/** @jest-environment node */
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const COMPLETE = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'project',
  MEDIA_URL: 'https://media.example.com',
};

const check = settings => {
  const folder = mkdtempSync(path.join(tmpdir(), 'lampwalk-'));
  const file = path.join(folder, '.env');
  const lines = Object.entries(settings).map(entry => entry.join('='));
  writeFileSync(file, lines.join('\n'));
  const result = spawnSync(process.execPath, ['src/device/checkSettings.js'], {
    env: { ENVFILE: file },
    encoding: 'utf8',
  });
  rmSync(folder, { recursive: true });
  return result;
};

test('a release build needs no maps key', () => {
  expect(check(COMPLETE).status).toBe(0);
});

test.each([
  ['FIREBASE_API_KEY', ''],
  ['MEDIA_URL', 'http://media.example.com'],
  ['STORE_PASSWORD', 'secret'],
])('a release build stops at %s="%s", and names it', (name, value) => {
  const { status, stderr } = check({ ...COMPLETE, [name]: value });

  expect(status).toBe(1);
  expect(stderr).toContain(name);
});
