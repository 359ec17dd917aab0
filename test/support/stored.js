import { setTimeout as pause } from 'node:timers/promises';
import { recordsOf } from '../../server/common/firebase.js';

// Enough for a cold function on a slow machine. Lower it to see failures sooner.
export const PATIENCE_MS = Number(process.env.TEST_PATIENCE_MS ?? 90_000);

export const stored = async ({ ref }) => (await ref.get()).data();

export const storedRecords = async (project, kind) => {
  const { docs } = await recordsOf(project.id, kind).get();
  return docs.map(doc => ({ ...doc.data(), id: doc.id }));
};

export const storedRoles = async project => {
  const members = await storedRecords(project, 'members');
  return Object.fromEntries(members.map(({ id, role }) => [id, role]));
};

/** Repeats an assertion until it holds, for work that ends in the background. */
export const eventually = async assertion => {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await pause(50);
    }
  }
};

export const expectStoredSoon = (thing, fields) =>
  eventually(async () => expect(await stored(thing)).toMatchObject(fields));
