import { callAs, expectRefusal } from '../support/clients.js';
import {
  givenCircuit,
  givenRecord,
  projectWithWorker,
} from '../support/given.js';
import { sampleValues } from '../support/sampleValues.js';
import { stored } from '../support/stored.js';

let project, lead, worker, point;

beforeEach(async () => {
  ({ project, lead, worker } = await projectWithWorker());
  point = await givenRecord(project, worker, 'points');
});

const correct = (values, input) =>
  callAs(lead, 'correctRecord', {
    projectId: project.id,
    kind: 'points',
    id: point.id,
    values: { ...sampleValues.points, ...values },
    seenUpdatedAt: null,
    ...input,
  });

test('a correction is signed by the teammate and keeps the owner', async () => {
  await correct({ notes: 'Leaning', ownerId: lead.id });

  expect(await stored(point)).toMatchObject({
    notes: 'Leaning',
    ownerId: worker.id,
    updatedBy: lead.id,
  });
});

test('a correction cannot set a field that is the server’s', async () => {
  await correct({ notes: 'Leaning', photoKey: 'another/photo.jpg' });

  expect((await stored(point)).photoKey).toBeNull();
});

test('the status is worked out again', async () => {
  const { ids } = await givenCircuit(project, worker);

  await correct({ ...ids, status: 'draft' });

  expect((await stored(point)).status).toBe('complete');
});

test('a value out of range is refused by name', async () => {
  await expect(correct({ pole: { heightM: 45 } })).rejects.toThrow(
    'Height must be 2–30 m',
  );
});

test('a record cannot be moved to another parent', async () => {
  const { cabinet } = await givenCircuit(project, worker, 1);
  const { station } = await givenCircuit(project, worker, 2);
  const values = { name: 'Moved', stationId: station.id };

  await expectRefusal(
    correct({}, { kind: 'cabinets', id: cabinet.id, values }),
    'invalid-argument',
  );
});

test.each([
  { kind: 'members' },
  { kind: 'photos' },
  { id: '../members/me' },
  { id: '__name__' },
  { projectId: '' },
])('the target %j is refused', async target => {
  await expectRefusal(correct({}, target), 'invalid-argument');
});
