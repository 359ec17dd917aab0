import { once } from 'node:events';
import { createServer } from 'node:http';
import { Problem } from '../../domain/Problem.js';
import { createApp } from './app.js';
import { followDeletions } from './deletions.js';
import { openDisk } from './disk.js';
import { PhotoStore } from './PhotoStore.js';
import { readSettings } from './settings.js';

// Longer than a proxy's usual minute, so that the proxy is the one to hang up.
const IDLE_MS = 75_000;

try {
  const settings = readSettings(process.env);
  const disk = await openDisk(settings);
  const store = new PhotoStore(disk);
  const app = createApp({ ...settings, disk, store });

  const server = createServer({ keepAliveTimeout: IDLE_MS }, app);
  server.setTimeout(IDLE_MS);
  await once(server.listen(settings.port, settings.host), 'listening');
  followDeletions(store);
  console.log(`The media server is ready at ${settings.publicUrl}`);
} catch (error) {
  console.error(error instanceof Problem ? error.message : error);
  process.exit(1);
}
