import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const TOOLING = ['dev', 'test', 'bench'];

const CLI = createRequire(import.meta.url).resolve('react-native/cli.js');
const HERMESC = path.join(
  path.dirname(createRequire(CLI).resolve('hermes-compiler')),
  'hermesc',
  {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

const run = (command, args) =>
  execFileSync(command, args, { stdio: 'inherit' });

// For Linux, hermesc ships only as an x86-64 program.
const runHermesc = args =>
  process.platform === 'linux' && process.arch !== 'x64'
    ? run('qemu-x86_64', [HERMESC, ...args])
    : run(HERMESC, args);

const toolingIn = sourceMap =>
  JSON.parse(readFileSync(sourceMap, 'utf8'))
    .sources.map(source => path.relative('.', source))
    .filter(source => TOOLING.includes(source.split(path.sep)[0]));

mkdirSync('build', { recursive: true });

for (const platform of ['android', 'ios']) {
  const bundle = `build/${platform}.bundle`;
  run(process.execPath, [
    CLI,
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // As in the native builds, which leave minifying to Hermes.
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  ]);

  const tooling = toolingIn(`${bundle}.map`);
  if (tooling.length > 0) {
    console.error(`${bundle} must not hold ${tooling.join(', ')}`);
    process.exit(1);
  }

  const bytecode = `build/${platform}.hbc`;
  runHermesc(['-O', '-w', '-emit-binary', '-out', bytecode, bundle]);
  console.log(`Compiled ${bundle} to ${bytecode}`);
}
