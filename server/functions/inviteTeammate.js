import { invitationSchema } from '../../domain/people.js';
import { Problem } from '../../domain/Problem.js';
import { requireOrganisationLead } from '../common/access.js';
import { enrolPerson } from '../common/enrolPerson.js';
import { db, users } from '../common/firebase.js';
import { callable } from './callable.js';

const INVITATIONS_PER_HOUR = 300;
const HOUR_MS = 60 * 60 * 1000;

const checkInvitationRate = async organisationId => {
  const recent = await users
    .where('organisationId', '==', organisationId)
    .where('createdAt', '>', new Date(Date.now() - HOUR_MS))
    .count()
    .get();
  if (recent.data().count >= INVITATIONS_PER_HOUR) {
    throw new Problem(
      'resource-exhausted',
      `An organisation can invite ${INVITATIONS_PER_HOUR} people an hour. Try again later.`,
    );
  }
};

export const inviteTeammate = callable(
  invitationSchema,
  async (callerId, invitation) => {
    const { organisationId } = await requireOrganisationLead(db, callerId);
    await checkInvitationRate(organisationId);
    return { userId: await enrolPerson({ ...invitation, organisationId }) };
  },
);
