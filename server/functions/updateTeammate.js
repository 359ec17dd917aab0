import { z } from 'zod';
import { idField } from '../../domain/fields.js';
import { roleField } from '../../domain/people.js';
import { Problem, noAccess } from '../../domain/Problem.js';
import { requireOrganisationLead } from '../common/access.js';
import { db, membersOf, membershipsOf, users } from '../common/firebase.js';
import { callable } from './callable.js';
import { setMembership } from './setMembership.js';

const inputSchema = z
  .object({
    userId: idField,
    role: roleField.optional(),
    active: z.boolean().optional(),
  })
  .refine(
    ({ role, active }) => role !== undefined || active !== undefined,
    'Give a role, or say whether the person is active',
  );

const requireAnotherLead = async (transaction, organisationId, userId) => {
  const { docs } = await transaction.get(
    users
      .where('organisationId', '==', organisationId)
      .where('role', '==', 'lead')
      .where('active', '==', true),
  );
  if (docs.every(lead => lead.id === userId)) {
    throw new Problem(
      'failed-precondition',
      'The organisation needs an active lead. Make someone else a lead first.',
    );
  }
};

const hasAnotherActiveLead = async (transaction, projectId, userId) => {
  const { docs } = await transaction.get(
    membersOf(projectId).where('role', '==', 'lead'),
  );
  const leads = await transaction.getAll(
    ...docs.map(({ id }) => users.doc(id)),
  );
  return leads.some(lead => lead.id !== userId && lead.get('active'));
};

const projectsLedOnlyBy = async (transaction, userId) => {
  const { docs } = await transaction.get(membershipsOf(userId));
  const led = docs
    .filter(membership => membership.get('role') === 'lead')
    .map(membership => membership.get('projectId'));
  const shared = await Promise.all(
    led.map(projectId => hasAnotherActiveLead(transaction, projectId, userId)),
  );
  return led.filter((_, index) => !shared[index]);
};

const takeOverProjects = async (transaction, caller, userId) => {
  const projectIds = await projectsLedOnlyBy(transaction, userId);
  if (projectIds.length > 0 && userId === caller.id) {
    throw new Problem(
      'failed-precondition',
      'You are the only active lead of a project. Ask another lead to deactivate you.',
    );
  }
  for (const projectId of projectIds) {
    setMembership(transaction, projectId, caller, 'lead');
  }
};

export const updateTeammate = callable(
  inputSchema,
  (callerId, { userId, ...change }) =>
    db.runTransaction(async transaction => {
      // Read inside the transaction, so that of two leads who demote each
      // other at once, the second is no longer a lead.
      const caller = await requireOrganisationLead(transaction, callerId);
      const user = await transaction.get(users.doc(userId));
      if (user.get('organisationId') !== caller.organisationId) {
        throw noAccess();
      }
      if (change.role === 'worker' || change.active === false) {
        await requireAnotherLead(transaction, caller.organisationId, userId);
      }
      if (change.active === false) {
        await takeOverProjects(transaction, caller, userId);
      }
      transaction.update(user.ref, change);
    }),
);
