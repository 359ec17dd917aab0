import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { givenCircuit, projectWithWorker } from '../support/given.js';
import { createAs } from './underRules.js';

let project, worker, first, second;

beforeEach(async () => {
  ({ project, worker } = await projectWithWorker());
  first = await givenCircuit(project, worker, 1);
  second = await givenCircuit(project, worker, 2);
});

const connectPoint = ids =>
  createAs(worker, project, 'points', {
    ...ids,
    status: ids.circuitId ? 'complete' : 'draft',
  });

test('a point can name a station, its cabinet and its circuit', async () => {
  await assertSucceeds(connectPoint(first.ids));
});

test('a point can name a station alone', async () => {
  await assertSucceeds(connectPoint({ stationId: first.station.id }));
});

test('a point cannot name another cabinet’s circuit', async () => {
  await assertFails(
    connectPoint({ ...first.ids, circuitId: second.circuit.id }),
  );
});

test('a point cannot name another station’s cabinet', async () => {
  await assertFails(
    connectPoint({ ...first.ids, stationId: second.station.id }),
  );
});

test('a point cannot name a circuit that is gone', async () => {
  await first.circuit.ref.delete();

  await assertFails(connectPoint(first.ids));
});

test('a point cannot name a station that is being deleted', async () => {
  await first.station.ref.update({ deleting: true });

  await assertFails(connectPoint(first.ids));
});
