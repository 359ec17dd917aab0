import { collection, query, where } from 'firebase/firestore';
import { call } from './call.js';
import { watchRows } from './snapshots.js';

export const watchTeam = ({ db }, organisationId, onPeople, onProblem) =>
  watchRows(
    query(
      collection(db, 'users'),
      where('organisationId', '==', organisationId),
    ),
    onPeople,
    onProblem,
  );

export const inviteTeammate = (firebase, invitation) =>
  call(firebase, 'inviteTeammate', invitation);

export const updateTeammate = (firebase, userId, change) =>
  call(firebase, 'updateTeammate', { userId, ...change });

export const findTeammate = (firebase, email) =>
  call(firebase, 'findTeammate', { email });
