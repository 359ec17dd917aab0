import { unreachable } from '../../src/api/problems.js';
import { officeWithRoom } from '../support/given.js';
import { holdUploads } from '../support/holdUploads.js';
import { eventually } from '../support/stored.js';
import { openRig } from './rig.js';

const inStates = (...states) => states.map(state => ({ state }));
const uploaded = (...names) =>
  names.map(name => ({ name, uploadState: 'uploaded' }));

let scene, rig;

beforeEach(async () => {
  scene = await officeWithRoom();
  rig = await openRig(scene);
});

test('photos arrive in the order picked', async () => {
  await rig.add(['a', 'b', 'c', 'd']);

  await rig.expectQueue([]);
  expect(await rig.arrived()).toMatchObject(uploaded('a', 'b', 'c', 'd'));
});

test('each is resized to 2048 px and JPEG quality 0.8', async () => {
  const toJpeg = jest.spyOn(rig.resizer, 'toJpeg');

  await rig.add(['a']);

  expect(toJpeg).toHaveBeenCalledWith(expect.anything(), {
    longEdge: 2048,
    quality: 0.8,
  });
});

test('two go at a time', async () => {
  holdUploads(rig.mediaStore);

  await rig.add(['a', 'b', 'c']);

  await rig.expectQueue([
    ...inStates('uploading', 'uploading'),
    { state: 'waiting', reserved: true },
  ]);
});

test('each photo lands in its own room', async () => {
  const nextDoor = await scene.add('rooms', { floorId: scene.floor.id });
  rig.queue.setOnline(false);
  await rig.add(['here']);
  await rig.add(['there'], nextDoor);

  rig.queue.setOnline(true);

  await rig.expectQueue([]);
  expect(await rig.arrived()).toMatchObject([
    { name: 'here', roomId: scene.room.id },
    { name: 'there', roomId: nextDoor.id },
  ]);
});

test('nothing of a sent photo stays on the phone', async () => {
  await rig.add(['a', 'b', 'c']);

  await eventually(() => expect(rig.storage.values.size).toBe(0));
  expect([...rig.files.kept, ...rig.files.temporary]).toEqual([]);
});

test('a lost connection fails the photos in flight, and the rest go on afterwards', async () => {
  const release = holdUploads(rig.mediaStore);
  await rig.add(['a', 'b', 'c']);
  await rig.expectQueue(inStates('uploading', 'uploading', 'waiting'));

  rig.queue.setOnline(false);
  release();
  rig.queue.setOnline(true);

  await rig.expectQueue(inStates('failed', 'failed'));
});

test('a photo in flight when the app is killed is finished at the next start', async () => {
  const release = holdUploads(rig.mediaStore);
  await rig.add(['a']);
  await rig.expectQueue(inStates('uploading'));

  await rig.restart();
  release();

  await rig.expectQueue([]);
  expect(await rig.arrived()).toMatchObject(uploaded('a'));
});

test('a waiting photo is noted without the app’s folder, which an update moves', async () => {
  rig.queue.setOnline(false);

  await rig.add(['a']);
  await rig.expectQueue(inStates('waiting'));
  await rig.restart(false);

  expect(JSON.stringify(rig.photos)).not.toContain('file:');
  expect(await rig.files.exists(rig.photos[0].path)).toBe(true);
});

test.each(['reserve', 'report'])(
  'a lost reply to “%s” is retried without the user',
  async request => {
    const send = rig.api[request];
    rig.api[request] = async (...input) => {
      rig.api[request] = send;
      await send(...input);
      throw unreachable();
    };

    await rig.add(['a']);

    await rig.expectQueue([]);
    expect(await rig.arrived()).toMatchObject(uploaded('a'));
  },
);
