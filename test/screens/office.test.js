import { screen } from '@testing-library/react-native/pure';
import { launchAs, openProjectAs, walkToRoom } from '../support/app.js';
import { givenPhoto, officeWithRoom } from '../support/given.js';
import {
  choose,
  expectInOrder,
  expectText,
  pick,
  tap,
  type,
} from '../support/hands.js';
import { storedRecords } from '../support/stored.js';

test('floor level -1 can be typed on an iPhone', async () => {
  const { project, worker, building } = await officeWithRoom();
  await openProjectAs(worker, project);
  await tap(building.name);
  await tap('+ Floor');
  expect((await screen.findByLabelText('Level')).props.keyboardType).toBe(
    'numbers-and-punctuation',
  );

  await type('Level', '-1');
  await type('Name', 'Vault');
  await tap('Save');

  await expectText('Level -1 · 0 rooms');
});

test('floors are sorted by level, those below ground first', async () => {
  const { project, worker, building, add } = await officeWithRoom();
  await add('floors', {
    buildingId: building.id,
    level: 10,
    name: 'Attic floor',
  });
  await add('floors', {
    buildingId: building.id,
    level: -1,
    name: 'Vault floor',
  });
  await openProjectAs(worker, project);

  await tap(building.name);

  await expectInOrder(/^\D+ floor$/, [
    'Vault floor',
    'Ground floor',
    'Attic floor',
  ]);
});

test('a room’s row shows its lamps and photos', async () => {
  const { project, worker, building, floor, room, add } =
    await officeWithRoom();
  await add('lamps', { roomId: room.id, quantity: 6 });
  await room.ref.update({ photoCount: 1 });
  await openProjectAs(worker, project);

  await tap(building.name);
  await tap(floor.name);

  await expectText('6 lamps · 1 photo');
});

test('a lamp is added to a room, with its station', async () => {
  const scene = await officeWithRoom();
  const station = await scene.add('stations');
  await launchAs(scene.worker);
  await walkToRoom(scene);

  await tap('+ Lamp');
  await type('Type', 'Downlight');
  await type('Power (W)', '12');
  await type('Quantity', '8');
  await choose('LED');
  await choose('Recessed');
  await choose('Good');
  await pick('Station', station.name);
  await tap('Save');

  await expectText('8 × Downlight');
  expect(await storedRecords(scene.project, 'lamps')).toMatchObject([
    { roomId: scene.room.id, powerW: 12, stationId: station.id },
  ]);
});

test('an area that could be read two ways is not guessed at', async () => {
  const scene = await officeWithRoom();
  await launchAs(scene.worker);
  await walkToRoom(scene);

  await tap('Edit room');
  await type('Area (m², optional)', '1,200');
  await tap('Save');

  await expectText(/^1,200 could mean 1200 or 1.2/);
});

test('deleting a building shows the counts first', async () => {
  const { project, worker, room } = await officeWithRoom();
  await givenPhoto(project, worker, { roomId: room.id });
  await openProjectAs(worker, project);

  await tap('Edit Main building');
  await tap('Delete building');
  await expectText(/^This also deletes 1 floor, 1 room and 1 photo/);
  await tap('Delete');

  await expectText('No buildings yet');
});

test('a building that was only partly deleted says so', async () => {
  const { project, worker, building } = await officeWithRoom();
  await building.ref.update({ deleting: true });

  await openProjectAs(worker, project);

  await expectText('Partly deleted. Tap to finish.');
});

test('a room that a teammate deletes while it is open says so', async () => {
  const scene = await officeWithRoom();
  await launchAs(scene.worker);
  await walkToRoom(scene);

  await scene.room.ref.delete();

  await expectText('This room has been deleted');
});
