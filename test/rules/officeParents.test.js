import { assertFails } from '@firebase/rules-unit-testing';
import { deleteField } from 'firebase/firestore';
import { officeWithRoom } from '../support/given.js';
import { changeAs, createAs } from './underRules.js';

test('a lamp cannot go into a room that does not exist', async () => {
  const { project, worker } = await officeWithRoom();

  await assertFails(createAs(worker, project, 'lamps', { roomId: 'unknown' }));
});

test('a lamp cannot go into a room that is being deleted', async () => {
  const { project, worker, room } = await officeWithRoom();
  await room.ref.update({ deleting: true });

  await assertFails(createAs(worker, project, 'lamps', { roomId: room.id }));
});

test('a lamp cannot link to a station that does not exist', async () => {
  const { project, worker, room } = await officeWithRoom();

  await assertFails(
    createAs(worker, project, 'lamps', {
      roomId: room.id,
      stationId: 'unknown',
    }),
  );
});

test('a room cannot move to another floor', async () => {
  const { worker, building, room, add } = await officeWithRoom();
  const upstairs = await add('floors', { buildingId: building.id });

  await assertFails(changeAs(worker, room, { floorId: upstairs.id }));
});

test('an owner cannot set a room’s photo count', async () => {
  const { worker, room } = await officeWithRoom();

  await assertFails(changeAs(worker, room, { photoCount: 3 }));
});

test('an owner cannot lift the mark of a delete', async () => {
  const { worker, room } = await officeWithRoom();
  await room.ref.update({ deleting: true });

  await assertFails(changeAs(worker, room, { deleting: deleteField() }));
});
