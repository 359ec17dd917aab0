// Gradle and Xcode run this with Node from the project's root before a release
// build, since react-native-config builds on with whatever it finds.
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const REQUIRED = ['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID', 'MEDIA_URL'];

const read = file => parseEnv(readFileSync(file, 'utf8'));

const file = process.env.ENVFILE || '.env';
const values = existsSync(file) ? read(file) : {};
const example = read('.env.example');

const missing = REQUIRED.filter(name => !values[name]);
const foreign = Object.keys(values).filter(name => !(name in example));

const problems = [
  ...missing.map(name => `${name} is missing from ${file}.`),
  ...foreign.map(
    name => `Take ${name} out of ${file}: anyone with the app could read it.`,
  ),
];
if (values.MEDIA_URL && !values.MEDIA_URL.startsWith('https://')) {
  problems.push(`MEDIA_URL in ${file} must start with https://.`);
}

for (const problem of problems) {
  console.error(`error: ${problem} See .env.example.`);
  process.exitCode = 1;
}
