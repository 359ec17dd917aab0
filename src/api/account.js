import {
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { doc } from 'firebase/firestore';
import { Problem } from '../../domain/Problem.js';
import { unreachable } from './problems.js';
import { watchRow } from './snapshots.js';

// The sign-in service's own words are shown as they are.
const rethrowAsProblem = error => {
  throw error.code === 'auth/network-request-failed'
    ? unreachable()
    : new Problem('unauthenticated', error.message);
};

export const signIn = ({ auth }, { email, password }) =>
  signInWithEmailAndPassword(auth, email, password).catch(rethrowAsProblem);

export const signOut = ({ auth }) => auth.signOut();

export const sendPasswordMail = ({ auth }, email) =>
  sendPasswordResetEmail(auth, email).catch(rethrowAsProblem);

export const watchSignedInUser = ({ auth }, onUser) =>
  onAuthStateChanged(auth, user =>
    onUser(user && { id: user.uid, email: user.email }),
  );

/** Reports `{ person, organisation }`; both are null for someone never invited. */
export const watchStanding = ({ db }, userId, onStanding, onProblem) => {
  let stopOrganisation;
  const stopPerson = watchRow(
    doc(db, 'users', userId),
    person => {
      stopOrganisation?.();
      if (!person) {
        onStanding({ person: null, organisation: null });
        return;
      }
      stopOrganisation = watchRow(
        doc(db, 'organisations', person.organisationId),
        organisation => onStanding({ person, organisation }),
        onProblem,
      );
    },
    onProblem,
  );

  return () => {
    stopPerson();
    stopOrganisation?.();
  };
};
