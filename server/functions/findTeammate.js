import { z } from 'zod';
import { emailField } from '../../domain/fields.js';
import { Problem, noAccess } from '../../domain/Problem.js';
import { requireActivePerson } from '../common/access.js';
import { db, membershipsOf, users } from '../common/firebase.js';
import { callable } from './callable.js';

const leadsAProject = async userId => {
  const { docs } = await membershipsOf(userId).get();
  return docs.some(membership => membership.get('role') === 'lead');
};

export const findTeammate = callable(
  z.object({ email: emailField }),
  async (callerId, { email }) => {
    const caller = await requireActivePerson(db, callerId);
    if (caller.role !== 'lead' && !(await leadsAProject(callerId))) {
      throw noAccess();
    }
    const [user] = (await users.where('email', '==', email).get()).docs;
    // One answer for both, so that nobody learns who works elsewhere.
    if (user?.get('organisationId') !== caller.organisationId) {
      throw new Problem(
        'not-found',
        'Nobody in your organisation has that address. A lead can invite them under Settings, Team.',
      );
    }
    return { userId: user.id, displayName: user.get('displayName'), email };
  },
);
