import { rm } from 'node:fs/promises';
import { program } from 'commander';
import { startEmulators } from './backEnd/emulators.js';
import { startMediaServer } from './backEnd/mediaServer.js';
import { startProcess, stopProcesses } from './backEnd/startProcess.js';
import { HOST, PORTS, localUrl } from './local.js';
import { startPreview } from './preview/startPreview.js';
import { LOGINS } from './seed/logins.js';
import { seed } from './seed/seed.js';

const MEDIA_FOLDER = 'build/media';

const options = program
  .name('npm run dev --')
  .option('--lights <file>', 'add a project from a CSV of street lights')
  .option('--addresses <file>', 'add a CSV of addresses to the index')
  .parse()
  .opts();

const startBackEnd = async () => {
  const emulators = await startEmulators();
  // The emulators start empty, so no record names the last run's photos.
  await rm(MEDIA_FOLDER, { recursive: true, force: true });
  const media = await startMediaServer({
    port: PORTS.media,
    folder: MEDIA_FOLDER,
  });
  await seed(options);
  return [emulators, media];
};

const startMetro = () =>
  startProcess({
    name: 'Metro',
    command: process.execPath,
    args: [
      'node_modules/react-native/cli.js',
      'start',
      '--no-interactive',
      `--host=${HOST}`,
      `--port=${PORTS.metro}`,
    ],
    readyText: 'Welcome to Metro',
  });

try {
  console.log(
    'Starting the emulators, the media server, Metro and the preview…',
  );
  const parts = await Promise.all([
    startBackEnd(),
    startMetro(),
    startPreview(),
  ]);

  console.log(`\nPreview: ${localUrl('preview')}\n\nTest logins:`);
  for (const { email, password, about } of Object.values(LOGINS)) {
    console.log(`  ${email.padEnd(24)} ${password}  (${about})`);
  }
  console.log('\nLampwalk is ready');

  throw await Promise.race(parts.flat().map(part => part.failed));
} catch (error) {
  console.error(error.message);
  await stopProcesses();
  process.exit(1);
}
