import { randomUUID } from 'node:crypto';
import { Problem } from '../../domain/Problem.js';
import { auth, db, serverTime, users } from './firebase.js';

const addressTaken = () =>
  new Problem(
    'already-exists',
    'That e-mail address already belongs to another Lampwalk account.',
  );

const signInAccountFor = async email =>
  (await auth.getUsers([{ email }])).users[0];

const isSomeoneElses = async (account, email) => {
  const user = await users.doc(account.uid).get();
  return user.exists && user.get('email') !== email;
};

const claimAddress = (person, organisation) =>
  db.runTransaction(async transaction => {
    const { docs } = await transaction.get(
      users.where('email', '==', person.email),
    );
    if (docs.length > 0) {
      if (docs[0].get('organisationId') !== person.organisationId) {
        throw addressTaken();
      }
      return docs[0].id;
    }
    const user = users.doc();
    transaction.create(user, {
      ...person,
      active: true,
      createdAt: serverTime(),
    });
    if (organisation) {
      transaction.create(organisation.ref, organisation.fields);
    }
    return user.id;
  });

const createSignInAccount = async (uid, { email, displayName }) => {
  try {
    // Nobody knows this password. The person sets their own from the e-mail.
    await auth.createUser({ uid, email, displayName, password: randomUUID() });
  } catch (error) {
    const madeByTwinRequest = (await signInAccountFor(email))?.uid === uid;
    if (!madeByTwinRequest) {
      throw error;
    }
  }
};

/**
 * Gives a person a `users` document and a sign-in account, and resolves to their
 * id. Someone already in that organisation is left as they are. An
 * `organisation` that is passed is created together with its first person.
 *
 * Anyone can register any address with the sign-in service, so an account that
 * has no `users` document is deleted, never adopted. The document is written
 * first, so that a repeated request cannot take our own account for such a one.
 */
export const enrolPerson = async (person, organisation) => {
  const account = await signInAccountFor(person.email);
  if (account && (await isSomeoneElses(account, person.email))) {
    throw addressTaken();
  }
  const userId = await claimAddress(person, organisation);
  if (account?.uid === userId) {
    return userId;
  }
  if (account) {
    await auth.deleteUsers([account.uid]);
  }
  await createSignInAccount(userId, person);
  return userId;
};
