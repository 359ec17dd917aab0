/** @jest-environment node */
import { execFileSync } from 'node:child_process';
import { readFileSync, readdirSync } from 'node:fs';
import manifest from '../../package.json';

const hasNativeCode = name =>
  readdirSync(`node_modules/${name}`).some(
    entry => entry === 'android' || entry.endsWith('.podspec'),
  );

const nativeModules = Object.keys(manifest.dependencies).filter(
  name => name !== 'react-native' && hasNativeCode(name),
);

let linked;
beforeAll(() => {
  const cli = 'node_modules/react-native/cli.js';
  const output = execFileSync(process.execPath, [cli, 'config']);
  linked = JSON.parse(output).dependencies;
});

test.each(['android', 'ios'])('every native module is linked on %s', os => {
  const unlinked = nativeModules.filter(name => !linked[name]?.platforms[os]);

  expect(unlinked).toEqual([]);
});

test('our Crashlytics build phase replaces the one that debug builds cannot run', () => {
  const { ios } = linked['@react-native-firebase/crashlytics'].platforms;

  expect(ios.scriptPhases.map(phase => phase.name)).toEqual([
    'Upload symbols to Crashlytics',
  ]);
});

test('iOS registers every icon font', () => {
  const infoPlist = readFileSync('ios/Lampwalk/Info.plist', 'utf8');
  const fonts = nativeModules
    .filter(name => name.startsWith('@react-native-vector-icons/'))
    .flatMap(name => readdirSync(`node_modules/${name}/fonts`));

  expect(fonts.filter(font => !infoPlist.includes(font))).toEqual([]);
});
