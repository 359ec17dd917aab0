import '../backEnd/emulatorEnvironment.js';
import { KINDS } from '../../domain/records/kinds.js';
import { validate } from '../../domain/validate.js';
import {
  auth,
  db,
  organisations,
  projects,
  recordsOf,
  serverTime,
  users,
} from '../../server/common/firebase.js';
import { writeInBatches } from '../../server/common/writeInBatches.js';
import { setMembership } from '../../server/functions/setMembership.js';

// Writes straight to the emulators, for the seed, the tests and the benchmarks.

export const addOrganisation = async (name, status = 'active') => {
  const ref = await organisations.add({ name, status });
  return { id: ref.id, ref };
};

export const addSignInAccount = async ({ email, password }) => {
  const { uid } = await auth.createUser({ email, password });
  return { id: uid, email, password };
};

export const addPerson = async (organisation, role, login) => {
  const account = await addSignInAccount(login);
  const { email, displayName } = login;
  const ref = users.doc(account.id);
  await ref.create({
    email,
    displayName,
    role,
    organisationId: organisation.id,
    active: true,
    createdAt: serverTime(),
  });
  return { ...account, displayName, ref };
};

export const addMember = (project, person, role = 'worker') =>
  setMembership(db.batch(), project.id, person, role).commit();

export const addProject = async (organisation, lead, fields) => {
  const ref = await projects.add({
    jobNumber: null,
    ...fields,
    organisationId: organisation.id,
    createdBy: lead.id,
    pointCount: 0,
    lampCount: 0,
    createdAt: serverTime(),
    editedAt: serverTime(),
    updatedAt: serverTime(),
  });
  await addMember(ref, lead, 'lead');
  return { ...fields, id: ref.id, ref };
};

/** What every record holds besides its values and its time. */
export const stampFor = (project, owner, kind) => ({
  ...KINDS[kind].serverFields,
  projectId: project.id,
  ownerId: owner.id,
  updatedBy: owner.id,
});

/** `recordsByKind` holds each record's `id` and its values, as a form has them. */
export const addRecords = async (project, owner, recordsByKind) => {
  for (const [kind, records] of Object.entries(recordsByKind)) {
    await writeInBatches(records, (batch, record) =>
      batch.set(recordsOf(project.id, kind).doc(record.id), {
        ...validate(KINDS[kind].schema, record),
        ...stampFor(project, owner, kind),
        updatedAt: serverTime(),
      }),
    );
  }
};
