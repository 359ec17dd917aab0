import { readFileSync } from 'node:fs';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  addDoc,
  collection,
  doc,
  serverTimestamp,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';
import { recordFields } from '../support/given.js';
import { sceneWith, verdicts } from '../support/personas.js';

let environment;
const databases = new Map();
const scenes = new Map();

beforeAll(async () => {
  // The client logs every refusal, and refusals are what these tests are for.
  setLogLevel('silent');
  const rules = readFileSync(
    process.env.RULES_FILE ?? 'firestore.rules',
    'utf8',
  );
  environment = await initializeTestEnvironment({ firestore: { rules } });
});

afterAll(() => environment.cleanup());

export const dbOf = person => {
  if (!databases.has(person)) {
    const context = person.password
      ? environment.authenticatedContext(person.id)
      : environment.unauthenticatedContext();
    databases.set(person, context.firestore());
  }
  return databases.get(person);
};

// No client write can change who has access, so a file's tests share scenes.
const sharedScene = (persona, type) => {
  const key = `${persona} ${type}`;
  if (!scenes.has(key)) {
    scenes.set(key, sceneWith(persona, { type }));
  }
  return scenes.get(key);
};

/** One test for each persona: only those `allowed` may make the attempt. */
export const testAccess = (action, allowed, attempt, projectType = 'street') =>
  test.each(verdicts(allowed))(`%s %s ${action}`, async (persona, verdict) => {
    const scene = await sharedScene(persona, projectType);
    const assertVerdict = verdict === 'can' ? assertSucceeds : assertFails;

    await assertVerdict(attempt(dbOf(scene.actor), scene));
  });

export const createAs = (person, project, kind, values) =>
  addDoc(collection(dbOf(person), 'projects', project.id, kind), {
    updatedAt: serverTimestamp(),
    ...recordFields(project, person, kind, values),
  });

export const changeAs = (person, record, values) =>
  updateDoc(doc(dbOf(person), record.ref.path), {
    updatedBy: person.id,
    updatedAt: serverTimestamp(),
    ...values,
  });
