import { execFileSync, spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { PORTS } from './local.js';

const { ANDROID_HOME } = process.env;
const ADB = ANDROID_HOME
  ? path.join(ANDROID_HOME, 'platform-tools', 'adb')
  : 'adb';
const CLI = createRequire(import.meta.url).resolve('react-native/cli.js');

const adb = (...args) => execFileSync(ADB, args, { encoding: 'utf8' });

// The build comes first, since it starts an emulator where no phone is attached.
const { status } = spawnSync(
  process.execPath,
  [CLI, 'run-android', '--no-packager', ...process.argv.slice(2)],
  { stdio: 'inherit' },
);
if (status !== 0) {
  process.exit(1);
}

for (const [, serial] of adb('devices').matchAll(/^(.+)\tdevice$/gm)) {
  for (const port of Object.values(PORTS)) {
    adb('-s', serial, 'reverse', `tcp:${port}`, `tcp:${port}`);
  }
}
