import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import manifest from '../../server/functions/package.json';
import { temporaryFolder } from '../support/temporaryFolder.js';

test('the functions folder loads alone, with only its own dependencies', () => {
  const packed = temporaryFolder();
  cpSync('server/functions', packed, { recursive: true });
  mkdirSync(join(packed, 'node_modules'));
  for (const name of Object.keys(manifest.dependencies)) {
    symlinkSync(
      resolve('node_modules', name),
      join(packed, 'node_modules', name),
    );
  }

  const names = execFileSync(
    process.execPath,
    ['--print', 'Object.keys(require("./")).join()'],
    {
      cwd: packed,
      env: process.env,
      encoding: 'utf8',
    },
  );

  expect(names).toContain('saveProject');
});
