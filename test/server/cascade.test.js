import { setTimeout as pause } from 'node:timers/promises';
import { withoutTriggers } from '../../dev/backEnd/emulators.js';
import { officeRecords } from '../../dev/seed/office.js';
import { addRecords } from '../../dev/seed/write.js';
import { db } from '../../server/common/firebase.js';
import { saveRecord } from '../../src/api/saveRecord.js';
import { afterThisTest } from '../support/cleanUp.js';
import { callAs, clientOf } from '../support/clients.js';
import {
  givenPhoto,
  givenRecord,
  officeWithRoom,
  projectWithWorker,
} from '../support/given.js';
import { sampleValues } from '../support/sampleValues.js';
import { expectStoredSoon, stored, storedRecords } from '../support/stored.js';

const targetIn = ({ project }, kind, { id }) => ({
  projectId: project.id,
  kind,
  id,
});
const remove = (scene, kind, record) =>
  callAs(scene.lead, 'deleteRecord', targetIn(scene, kind, record));

const recordsLeftIn = async ({ project }) => {
  const kinds = ['buildings', 'floors', 'rooms', 'lamps', 'photos'];
  return (
    await Promise.all(kinds.map(kind => storedRecords(project, kind)))
  ).flat();
};

const furnishedOffice = async () => {
  const scene = await officeWithRoom();
  const { project, worker, room, add } = scene;
  await add('lamps', { roomId: room.id, quantity: 5 });
  await add('lamps', { roomId: room.id, quantity: 2 });
  return {
    ...scene,
    photo: await givenPhoto(project, worker, { roomId: room.id }),
  };
};

// The emulator works through an event for each record even with triggers off.
// Waiting for one more record's trigger keeps that backlog from the next test.
const givenLargeBuilding = async ({ project, worker }) => {
  await withoutTriggers(() => addRecords(project, worker, officeRecords(1250)));
  await givenRecord(project, worker, 'lamps', { roomId: 'room-0' });
  while ((await stored(project)).lampCount === 0) {
    await pause(250);
  }
};

test('the preview counts what would go, by kind', async () => {
  const scene = await furnishedOffice();

  const preview = await callAs(
    scene.lead,
    'previewDelete',
    targetIn(scene, 'buildings', scene.building),
  );

  expect(preview).toEqual({
    descendants: { floors: 1, rooms: 1, lamps: 2, photos: 1 },
    blockers: {},
  });
});

test('two deletes of one building at once both succeed, and leave nothing', async () => {
  const scene = await furnishedOffice();

  await Promise.all(
    [1, 2].map(() => remove(scene, 'buildings', scene.building)),
  );

  expect(await recordsLeftIn(scene)).toEqual([]);
});

test('the room next door stays, and the lamp count is right', async () => {
  const scene = await furnishedOffice();
  const nextDoor = await scene.add('rooms', { floorId: scene.floor.id });
  await scene.add('lamps', { roomId: nextDoor.id, quantity: 3 });
  await expectStoredSoon(scene.project, { lampCount: 10 });

  await remove(scene, 'rooms', scene.room);

  expect((await stored(scene.project)).lampCount).toBe(3);
});

test('the files of deleted photos are noted for the media server', async () => {
  const scene = await furnishedOffice();
  const notes = db
    .collection('fileDeletions')
    .where('storageKey', '==', scene.photo.storageKey);
  // Listened for, since a running media server works a note off at once.
  const noted = new Promise(resolve =>
    afterThisTest(notes.onSnapshot(({ size }) => size > 0 && resolve(size))),
  );

  await remove(scene, 'rooms', scene.room);

  expect(await noted).toBe(1);
});

test('a delete that was cut off halfway can be finished', async () => {
  const scene = await furnishedOffice();
  await scene.building.ref.update({ deleting: true });
  await scene.floor.ref.update({ deleting: true });

  await remove(scene, 'buildings', scene.building);

  expect(await recordsLeftIn(scene)).toEqual([]);
});

test('a building of 5,000 records goes whole, with the lamps added meanwhile', async () => {
  const scene = await projectWithWorker({ type: 'office' });
  const { project, worker } = scene;
  await givenLargeBuilding(scene);
  const addLampsUntilRefused = async (count = 0) => {
    await saveRecord(await clientOf(worker), worker.id, {
      kind: 'lamps',
      base: {
        id: `late-${count}`,
        projectId: project.id,
        ownerId: worker.id,
        updatedAt: 0,
      },
      values: { ...sampleValues.lamps, roomId: 'room-999' },
    });
    return addLampsUntilRefused(count + 1);
  };

  const refusal = addLampsUntilRefused().catch(error => error);
  await remove(scene, 'buildings', { id: 'building' });

  expect((await refusal).message).toBe('The room has been deleted.');
  expect(await recordsLeftIn(scene)).toEqual([]);
  await expectStoredSoon(project, { lampCount: 0 });
});
