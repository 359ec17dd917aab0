import { randomUUID } from 'node:crypto';
import {
  addMember,
  addOrganisation,
  addPerson,
  addProject,
  addSignInAccount,
  stampFor,
} from '../../dev/seed/write.js';
import { KINDS, kindNamedBy } from '../../domain/records/kinds.js';
import { storageKeyOf } from '../../domain/records/photos.js';
import {
  membersOf,
  recordsOf,
  serverTime,
} from '../../server/common/firebase.js';
import { sampleValues } from './sampleValues.js';

// Arranges data behind the product's back. Every test makes an organisation of
// its own, so nothing needs clearing.

export { addMember };

export const newEmail = () => `${randomUUID()}@example.com`;

const newLogin = () => ({ email: newEmail(), password: randomUUID() });

export const givenOrganisation = () => addOrganisation('Brightway');

export const givenSignInAccount = () => addSignInAccount(newLogin());

export const givenPerson = (organisation, role, displayName = role) =>
  addPerson(organisation, role, { ...newLogin(), displayName });

export const removeMember = (project, person) =>
  membersOf(project.id).doc(person.id).delete();

export const deactivate = person => person.ref.update({ active: false });

export const suspend = organisation =>
  organisation.ref.update({ status: 'suspended' });

export const givenProject = (organisation, lead, fields) =>
  addProject(organisation, lead, {
    name: 'Harbour Road',
    client: 'Town council',
    type: 'street',
    ...fields,
  });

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
  ...stampFor(project, owner, kind),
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

/** An office project with one building, floor and room. */
export const officeWithRoom = async () => {
  const scene = await projectWithWorker({
    type: 'office',
    name: 'Head office',
  });
  const add = (kind, values) =>
    givenRecord(scene.project, scene.worker, kind, values);
  const building = await add('buildings');
  const floor = await add('floors', { buildingId: building.id });
  const room = await add('rooms', { floorId: floor.id });
  return { ...scene, building, floor, room, add };
};

/** A Photo record, uploaded unless `values` say otherwise. */
export const givenPhoto = async (project, owner, values) => {
  const ref = recordsOf(project.id, 'photos').doc();
  const storageKey = storageKeyOf(project.id, ref.id);
  await ref.create({
    ...recordFields(project, owner, 'photos', values),
    storageKey,
    ownerName: owner.displayName,
    createdAt: serverTime(),
    updatedAt: serverTime(),
  });
  return { id: ref.id, ref, storageKey };
};
