import { wholeMillis } from '../../domain/conflicts.js';
import { projects } from '../../server/common/firebase.js';
import { callAs, expectRefusal } from '../support/clients.js';
import { givenRecord, givenTeam, projectWithWorker } from '../support/given.js';
import { eventually, stored, storedRoles } from '../support/stored.js';

const as = (role, person) => ({ userId: person.id, role });

const save = (lead, project, changes) =>
  callAs(lead, 'saveProject', {
    projectId: project.id,
    name: 'North Avenue',
    client: 'Town council',
    jobNumber: '',
    type: 'street',
    members: [as('lead', lead)],
    seenEditedAt: null,
    ...changes,
  });

const unsavedProject = () => {
  const ref = projects.doc();
  return { id: ref.id, ref };
};

const editedAtOf = async project =>
  wholeMillis((await stored(project)).editedAt);

test('a new project starts empty, in its creator’s organisation', async () => {
  const { organisation, lead } = await givenTeam();
  const project = unsavedProject();

  await save(lead, project, { pointCount: 5, organisationId: 'another' });

  expect(await stored(project)).toMatchObject({
    name: 'North Avenue',
    jobNumber: null,
    organisationId: organisation.id,
    createdBy: lead.id,
    pointCount: 0,
    lampCount: 0,
  });
});

test('the creator becomes a lead, also when the call is sent twice', async () => {
  const { lead, worker } = await givenTeam();
  const project = unsavedProject();

  await save(lead, project, { members: [as('worker', worker)] });
  await save(lead, project, { members: [as('worker', worker)] });

  expect(await storedRoles(project)).toEqual({
    [lead.id]: 'lead',
    [worker.id]: 'worker',
  });
});

test('a member who is left out is removed', async () => {
  const { project, lead } = await projectWithWorker();

  await save(lead, project, { members: [as('lead', lead)] });

  expect(await storedRoles(project)).toEqual({ [lead.id]: 'lead' });
});

test('another organisation’s person cannot be a member', async () => {
  const { project, lead } = await projectWithWorker();
  const { worker: outsider } = await givenTeam();
  const members = [as('lead', lead), as('worker', outsider)];

  await expectRefusal(save(lead, project, { members }), 'invalid-argument');
});

test('a project always keeps a lead', async () => {
  const { project, lead } = await projectWithWorker();
  const members = [as('worker', lead)];

  await expectRefusal(save(lead, project, { members }), 'failed-precondition');
});

test.each([
  { type: 'office' },
  { name: 'NA' },
  { client: '  ' },
  { projectId: 'a/members/b' },
])('the change %j is refused', async change => {
  const { project, lead } = await projectWithWorker();

  await expectRefusal(save(lead, project, change), 'invalid-argument');
});

test('a form opened before a member was removed does not bring them back', async () => {
  const { project, lead, worker } = await projectWithWorker();
  const seenEditedAt = await editedAtOf(project);
  await save(lead, project, { seenEditedAt });
  const members = [as('lead', lead), as('worker', worker)];

  await expectRefusal(
    save(lead, project, { members, seenEditedAt }),
    'aborted',
  );
});

test('an edit that is sent twice is written once', async () => {
  const { project, lead } = await projectWithWorker();
  const seenEditedAt = await editedAtOf(project);
  await save(lead, project, { seenEditedAt });
  const firstEditedAt = await editedAtOf(project);

  await save(lead, project, { seenEditedAt });

  expect(await editedAtOf(project)).toBe(firstEditedAt);
});

test('a point counted meanwhile is no conflict', async () => {
  const { project, lead, worker } = await projectWithWorker();
  const seenEditedAt = await editedAtOf(project);
  await givenRecord(project, worker, 'points');
  await eventually(async () =>
    expect((await stored(project)).pointCount).toBe(1),
  );

  await save(lead, project, { name: 'Renamed', seenEditedAt });

  expect(await stored(project)).toMatchObject({
    name: 'Renamed',
    pointCount: 1,
  });
});
