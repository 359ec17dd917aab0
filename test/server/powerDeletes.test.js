import { setTimeout as pause } from 'node:timers/promises';
import { saveRecord } from '../../src/api/saveRecord.js';
import { callAs, clientOf } from '../support/clients.js';
import {
  givenCircuit,
  givenRecord,
  officeWithRoom,
  projectWithWorker,
} from '../support/given.js';
import { sampleValues } from '../support/sampleValues.js';
import { stored, storedRecords } from '../support/stored.js';

const remove = ({ project, lead }, kind, { id }) =>
  callAs(lead, 'deleteRecord', { projectId: project.id, kind, id });

test.each(['station', 'cabinet', 'circuit'])(
  'a %s that a point uses is refused, with the count',
  async noun => {
    const scene = await projectWithWorker();
    const network = await givenCircuit(scene.project, scene.worker);
    await givenRecord(scene.project, scene.worker, 'points', network.ids);

    await expect(
      remove(scene, `${noun}s`, network[noun]),
    ).rejects.toMatchObject({
      code: 'functions/failed-precondition',
      details: { blockers: { points: 1 } },
    });
  },
);

test('a station that a lamp uses is refused', async () => {
  const scene = await officeWithRoom();
  const station = await scene.add('stations');
  await scene.add('lamps', { roomId: scene.room.id, stationId: station.id });

  await expect(remove(scene, 'stations', station)).rejects.toThrow(
    'still used by 1 lamp',
  );
});

test('an unused station takes its cabinets and circuits with it', async () => {
  const scene = await projectWithWorker();
  const { station, cabinet, circuit } = await givenCircuit(
    scene.project,
    scene.worker,
  );

  await remove(scene, 'stations', station);

  expect(await Promise.all([station, cabinet, circuit].map(stored))).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test.each([0, 20, 40, 80])(
  'of a delete and a save %i ms after it, exactly one succeeds',
  async delayMs => {
    const scene = await projectWithWorker();
    const { project, lead, worker } = scene;
    const { station, circuit, ids } = await givenCircuit(project, worker);
    const [firebase] = await Promise.all([clientOf(worker), clientOf(lead)]);
    const save = () =>
      saveRecord(firebase, worker.id, {
        kind: 'points',
        base: {
          id: 'new',
          projectId: project.id,
          ownerId: worker.id,
          updatedAt: 0,
        },
        values: { ...sampleValues.points, ...ids, status: 'complete' },
      });

    await Promise.allSettled([
      remove(scene, 'stations', station),
      pause(delayMs).then(save),
    ]);

    expect(await storedRecords(project, 'points')).toHaveLength(
      (await stored(circuit)) ? 1 : 0,
    );
  },
);
