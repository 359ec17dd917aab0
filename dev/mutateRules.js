import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { startOrShareEmulators } from './backEnd/emulators.js';

// Takes each named predicate out of the rules in turn, by making it always
// true, and checks that a rules test then sees a forbidden request succeed.
// Arguments narrow it to the predicates that they name.

const MUTANT_FILE = 'build/mutant.rules';
const PREDICATE = /function ((?:is|has)\w+)\(([^)]*)\) \{[^}]*\}/g;

const isCaught = mutant => {
  writeFileSync(MUTANT_FILE, mutant);
  const { stderr } = spawnSync(
    'npx',
    [
      'jest',
      '--selectProjects=rules',
      '--bail',
      '--testNamePattern=cannot|refuse|takes no',
    ],
    { env: { ...process.env, RULES_FILE: MUTANT_FILE }, encoding: 'utf8' },
  );
  return stderr.includes('Expected request to fail, but it succeeded');
};

const rules = readFileSync('firestore.rules', 'utf8');
const wanted = process.argv.slice(2);
mkdirSync('build', { recursive: true });
const emulators = await startOrShareEmulators();

for (const [source, name, parameters] of rules.matchAll(PREDICATE)) {
  if (wanted.length === 0 || wanted.includes(name)) {
    const alwaysTrue = `function ${name}(${parameters}) { return true; }`;
    const caught = isCaught(rules.replace(source, alwaysTrue));
    console.log(`${caught ? 'caught' : 'MISSED'}  ${name}`);
    process.exitCode ||= caught ? 0 : 1;
  }
}
await emulators.stop();
