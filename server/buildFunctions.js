import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

// A deploy packs only the functions folder, so everything that the functions
// import from outside it is bundled in, bar the folder's own dependencies.
const folder = join(import.meta.dirname, 'functions');
const manifest = JSON.parse(await readFile(join(folder, 'package.json')));

await build({
  entryPoints: [join(folder, 'index.js')],
  outfile: join(folder, manifest.main),
  external: Object.keys(manifest.dependencies),
  bundle: true,
  platform: 'node',
  target: 'node20',
  logLevel: 'warning',
});
