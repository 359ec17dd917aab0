import equal from 'fast-deep-equal';
import { z } from 'zod';
import { needsWriting, wholeMillis } from '../../domain/conflicts.js';
import { idField } from '../../domain/fields.js';
import { Problem, noAccess } from '../../domain/Problem.js';
import { projectSchema } from '../../domain/projects.js';
import { requireActivePerson } from '../common/access.js';
import {
  db,
  membersOf,
  projects,
  serverTime,
  users,
} from '../common/firebase.js';
import { callable } from './callable.js';
import { setMembership } from './setMembership.js';

const inputSchema = projectSchema.extend({
  projectId: idField,
  seenEditedAt: z.number().nullable().default(null),
});

const rolesOf = members =>
  Object.fromEntries(members.map(({ userId, role }) => [userId, role]));

const writeMembers = async (transaction, { caller, projectId, roles }) => {
  const found = await Promise.all(
    Object.keys(roles).map(userId => transaction.get(users.doc(userId))),
  );
  const people = found.map(user => ({ id: user.id, ...user.data() }));
  if (people.some(person => person.organisationId !== caller.organisationId)) {
    throw new Problem(
      'invalid-argument',
      'Every member must belong to your organisation.',
    );
  }
  if (!people.some(person => person.active && roles[person.id] === 'lead')) {
    throw new Problem(
      'failed-precondition',
      'A project needs at least one active lead.',
    );
  }
  for (const person of people) {
    setMembership(transaction, projectId, person, roles[person.id]);
  }
};

const withCreator = ({ caller, roles }) => ({ ...roles, [caller.id]: 'lead' });

const create = async (transaction, request) => {
  const { caller, projectId, fields } = request;
  if (caller.role !== 'lead') {
    throw noAccess();
  }
  await writeMembers(transaction, { ...request, roles: withCreator(request) });
  transaction.create(projects.doc(projectId), {
    ...fields,
    organisationId: caller.organisationId,
    createdBy: caller.id,
    pointCount: 0,
    lampCount: 0,
    createdAt: serverTime(),
    editedAt: serverTime(),
    updatedAt: serverTime(),
  });
};

const repeatsCreation = (request, stored) =>
  request.seenEditedAt === null &&
  stored.createdBy === request.caller.id &&
  stored.editedAt.isEqual(stored.createdAt) &&
  equal(stored, { ...stored, ...request.fields, roles: withCreator(request) });

const update = async (transaction, request, project) => {
  const { caller, projectId, fields, roles, seenEditedAt } = request;
  const { docs: members } = await transaction.get(membersOf(projectId));
  const stored = {
    ...project.data(),
    roles: rolesOf(members.map(member => member.data())),
  };
  if (stored.roles[caller.id] !== 'lead') {
    throw noAccess();
  }
  if (fields.type !== stored.type) {
    throw new Problem('invalid-argument', 'A project’s type cannot change.');
  }
  if (repeatsCreation(request, stored)) {
    return;
  }
  const changed = needsWriting({
    values: { ...fields, roles },
    stored,
    storedAt: wholeMillis(stored.editedAt),
    seenAt: seenEditedAt,
  });
  if (!changed) {
    return;
  }
  await writeMembers(transaction, request);
  for (const member of members.filter(({ id }) => !roles[id])) {
    transaction.delete(member.ref);
  }
  transaction.update(project.ref, {
    ...fields,
    editedAt: serverTime(),
    updatedAt: serverTime(),
  });
};

export const saveProject = callable(
  inputSchema,
  (callerId, { projectId, members, seenEditedAt, ...fields }) =>
    db.runTransaction(async transaction => {
      const caller = await requireActivePerson(transaction, callerId);
      const project = await transaction.get(projects.doc(projectId));
      const roles = rolesOf(members);
      const request = { caller, projectId, fields, roles, seenEditedAt };
      await (project.exists
        ? update(transaction, request, project)
        : create(transaction, request));
    }),
);
