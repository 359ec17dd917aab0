import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterThisTest } from './cleanUp.js';

export const temporaryFolder = () => {
  const folder = mkdtempSync(join(tmpdir(), 'lampwalk-'));
  afterThisTest(() => rmSync(folder, { recursive: true }));
  return folder;
};
