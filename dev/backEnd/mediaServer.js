import './emulatorEnvironment.js';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOST } from '../local.js';
import { startProcess } from './startProcess.js';

export const LOCAL_SECRET = 'signs-links-for-local-development-only';

const freePort = async () => {
  const probe = createServer();
  await once(probe.listen(0, HOST), 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
};

/**
 * The real media server, against the emulators. Without a `folder` it gets one
 * that `stop` deletes. `env` holds further settings.
 */
export const startMediaServer = async ({ port, folder, env } = {}) => {
  const ownPort = port || (await freePort());
  const ownFolder = folder ?? (await mkdtemp(join(tmpdir(), 'lampwalk-')));
  const url = `http://${HOST}:${ownPort}`;
  const server = await startProcess({
    name: 'The media server',
    command: process.execPath,
    args: ['server/media/main.js'],
    env: {
      MEDIA_SIGNING_SECRET: LOCAL_SECRET,
      MEDIA_FOLDER: ownFolder,
      MEDIA_PUBLIC_URL: url,
      MEDIA_HOST: HOST,
      MEDIA_PORT: ownPort,
      ...env,
    },
    readyText: 'The media server is ready',
  });

  const stop = async signal => {
    await server.stop(signal);
    if (!folder) {
      await rm(ownFolder, { recursive: true, force: true });
    }
  };
  return { url, port: ownPort, folder: ownFolder, stop, failed: server.failed };
};
