import './emulatorEnvironment.js';
import { execFileSync } from 'node:child_process';
import { PROJECT_ID, localUrl } from '../local.js';
import { startProcess } from './startProcess.js';

export const startEmulators = () => {
  execFileSync(process.execPath, ['server/buildFunctions.js'], {
    stdio: 'inherit',
  });
  return startProcess({
    name: 'The Firebase CLI (see “What to have first” in the README)',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
    ],
    env: {
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      // Each call in progress is a process. The usual 50 would swamp a laptop.
      FUNCTIONS_EMULATOR_PARALLEL: '8',
    },
    readyText: 'All emulators ready',
  });
};

export const answers = url =>
  fetch(url).then(
    response => response.ok,
    () => false,
  );

/**
 * The ports are fixed, so tests and benchmarks share the emulators of a running
 * `npm run dev`. They make organisations of their own, and leave its data alone.
 */
export const startOrShareEmulators = async () =>
  (await answers(`${localUrl('hub')}/emulators`))
    ? { stop: async () => {} }
    : startEmulators();

/** Seeding thousands of records would otherwise run a trigger for each. */
export const withoutTriggers = async work => {
  const switchTriggers = action =>
    fetch(`${localUrl('hub')}/functions/${action}BackgroundTriggers`, {
      method: 'PUT',
    });
  await switchTriggers('disable');
  try {
    return await work();
  } finally {
    await switchTriggers('enable');
  }
};
