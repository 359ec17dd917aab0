import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { openLocalFirebase } from '../../dev/localFirebase.js';
import { afterThisTest } from './cleanUp.js';

const clients = new Map();

const openClient = async person => {
  const firebase = openLocalFirebase({
    name: randomUUID(),
    persistence: inMemoryPersistence,
  });
  afterThisTest(() => {
    clients.delete(person);
    return deleteApp(firebase.app);
  });
  if (person.password) {
    await signInWithEmailAndPassword(
      firebase.auth,
      person.email,
      person.password,
    );
  }
  return firebase;
};

/** Firebase handles signed in as `person`, with one token for the whole test. */
export const clientOf = person => {
  if (!clients.has(person)) {
    clients.set(person, openClient(person));
  }
  return clients.get(person);
};

export const callAs = async (person, name, input) => {
  const { functions } = await clientOf(person);
  return (await httpsCallable(functions, name)(input)).data;
};

export const expectRefusal = (call, code) =>
  expect(call).rejects.toMatchObject({ code: `functions/${code}` });
