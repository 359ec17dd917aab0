import { membersOf } from '../common/firebase.js';

export const setMembership = (transaction, projectId, person, role) =>
  transaction.set(membersOf(projectId).doc(person.id), {
    projectId,
    userId: person.id,
    role,
    displayName: person.displayName,
    email: person.email,
  });
