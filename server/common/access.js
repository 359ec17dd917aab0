import { barrierFor } from '../../domain/people.js';
import { noAccess } from '../../domain/Problem.js';
import { membersOf, organisations, users } from './firebase.js';

// Access is read from documents on every request. Token claims would live on
// for an hour after it is taken away. A `reader` is the database, or a
// transaction whose outcome depends on the answer.

export const requireActivePerson = async (reader, userId) => {
  const [user] = await reader.getAll(users.doc(userId));
  if (!user.exists) {
    throw noAccess();
  }
  const person = { id: userId, ...user.data() };
  const [organisation] = await reader.getAll(
    organisations.doc(person.organisationId),
  );
  if (barrierFor({ person, organisation: organisation.data() })) {
    throw noAccess();
  }
  return person;
};

export const requireOrganisationLead = async (reader, userId) => {
  const person = await requireActivePerson(reader, userId);
  if (person.role !== 'lead') {
    throw noAccess();
  }
  return person;
};

/** Resolves to the Membership. The twin of `hasAccess` in firestore.rules. */
export const requireProjectAccess = async (reader, userId, projectId) => {
  const [[membership]] = await Promise.all([
    reader.getAll(membersOf(projectId).doc(userId)),
    requireActivePerson(reader, userId),
  ]);
  if (!membership.exists) {
    throw noAccess();
  }
  return membership.data();
};
