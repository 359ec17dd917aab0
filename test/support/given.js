import { randomUUID } from 'node:crypto';
import { KINDS, kindNamedBy } from '../../domain/records/kinds.js';
import {
  auth,
  db,
  membersOf,
  organisations,
  projects,
  recordsOf,
  serverTime,
  users,
} from '../../server/common/firebase.js';
import { setMembership } from '../../server/functions/setMembership.js';
import { sampleValues } from './sampleValues.js';

// Arranges data behind the product's back. Every test makes an organisation of
// its own, so tests run side by side and nothing needs clearing.

export const newEmail = () => `${randomUUID()}@example.com`;

export const givenOrganisation = async () => {
  const ref = await organisations.add({ name: 'Brightway', status: 'active' });
  return { id: ref.id, ref };
};

export const givenSignInAccount = async (email = newEmail()) => {
  const password = randomUUID();
  const { uid } = await auth.createUser({ email, password });
  return { id: uid, email, password };
};

export const givenPerson = async (organisation, role, displayName = role) => {
  const account = await givenSignInAccount();
  const ref = users.doc(account.id);
  await ref.create({
    email: account.email,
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

export const removeMember = (project, person) =>
  membersOf(project.id).doc(person.id).delete();

export const deactivate = person => person.ref.update({ active: false });

export const suspend = organisation =>
  organisation.ref.update({ status: 'suspended' });

export const givenProject = async (organisation, lead, fields) => {
  const project = {
    name: 'Harbour Road',
    client: 'Town council',
    jobNumber: null,
    type: 'street',
    ...fields,
  };
  const ref = await projects.add({
    ...project,
    organisationId: organisation.id,
    createdBy: lead.id,
    pointCount: 0,
    lampCount: 0,
    createdAt: serverTime(),
    editedAt: serverTime(),
    updatedAt: serverTime(),
  });
  await addMember(ref, lead, 'lead');
  return { ...project, id: ref.id, ref };
};

export const givenTeam = async () => {
  const organisation = await givenOrganisation();
  const [lead, worker] = await Promise.all([
    givenPerson(organisation, 'lead', 'First Lead'),
    givenPerson(organisation, 'worker', 'First Worker'),
  ]);
  return { organisation, lead, worker };
};

export const projectWithWorker = async fields => {
  const team = await givenTeam();
  const project = await givenProject(team.organisation, team.lead, fields);
  await addMember(project, team.worker);
  return { ...team, project };
};

/** A whole record as it is stored, but for `updatedAt`. */
export const recordFields = (project, owner, kind, values) => ({
  ...sampleValues[kind],
  ...KINDS[kind].serverFields,
  projectId: project.id,
  ownerId: owner.id,
  updatedBy: owner.id,
  ...values,
});

export const givenRecord = async (project, owner, kind, values) => {
  const fields = recordFields(project, owner, kind, values);
  const ref = await recordsOf(project.id, kind).add({
    ...fields,
    updatedAt: serverTime(),
  });
  return { ...fields, id: ref.id, ref };
};

/** The field that puts a record of this kind inside a new parent, if it needs one. */
export const givenParentFor = async (project, owner, kind) => {
  const { parent } = KINDS[kind];
  if (!parent) {
    return {};
  }
  const parentKind = kindNamedBy(parent);
  const place = await givenParentFor(project, owner, parentKind);
  return {
    [parent]: (await givenRecord(project, owner, parentKind, place)).id,
  };
};

/** A station with one cabinet and one circuit. `ids` is what a point stores. */
export const givenCircuit = async (project, owner, number = 1) => {
  const station = await givenRecord(project, owner, 'stations', {
    name: `Station ${number}`,
  });
  const cabinet = await givenRecord(project, owner, 'cabinets', {
    name: `Cabinet ${number}`,
    stationId: station.id,
  });
  const circuit = await givenRecord(project, owner, 'circuits', {
    name: `Circuit ${number}`,
    cabinetId: cabinet.id,
  });
  const ids = {
    stationId: station.id,
    cabinetId: cabinet.id,
    circuitId: circuit.id,
  };
  return { station, cabinet, circuit, ids };
};
