import { callAs } from '../support/clients.js';
import { givenPhoto, officeWithRoom, removeMember } from '../support/given.js';
import { holdUploads } from '../support/holdUploads.js';
import { eventually } from '../support/stored.js';
import { openRig } from './rig.js';

let scene, rig;

beforeEach(async () => {
  scene = await officeWithRoom();
  rig = await openRig(scene);
});

const expectOneFailure = reason =>
  rig.expectQueue([{ state: 'failed', reason }]);

const teammateDeletes = (kind, id) =>
  callAs(scene.lead, 'deleteRecord', { projectId: scene.project.id, kind, id });

const inMidUpload = async interfere => {
  const release = holdUploads(rig.mediaStore);
  await rig.add(['a']);
  await rig.expectQueue([{ state: 'uploading' }]);
  const [photo] = rig.photos;
  await interfere(photo);
  release();
  return photo;
};

test('an unreadable picture fails alone', async () => {
  await rig.add(['a', null, 'c']);

  await expectOneFailure('This picture could not be read.');
  expect(await rig.arrived()).toHaveLength(2);
});

test('a photo whose file has vanished fails alone, and is not retried', async () => {
  rig.queue.setOnline(false);
  await rig.add(['a', 'b']);
  await rig.expectQueue([{ state: 'waiting' }, { state: 'waiting' }]);
  await rig.files.remove(rig.photos[0].path);

  rig.queue.setOnline(true);
  await expectOneFailure('The file is no longer on this phone.');
  rig.queue.retryAll();

  expect(rig.photos[0].state).toBe('failed');
});

test('a room that filled up meanwhile says so, and the photo is kept', async () => {
  for (let taken = 0; taken < 7; taken++) {
    await givenPhoto(scene.project, scene.lead, { roomId: scene.room.id });
  }

  await rig.add(['a']);

  await expectOneFailure('The room already has 7 photos.');
  expect(rig.files.kept.size).toBe(1);
});

test('a removed member is told “No access”', async () => {
  await removeMember(scene.project, scene.worker);

  await rig.add(['a']);

  await expectOneFailure('No access');
});

test('a room deleted in mid-upload is the reason given', async () => {
  await inMidUpload(() => teammateDeletes('rooms', scene.room.id));

  await expectOneFailure('This room has been deleted.');
});

test('after a teammate frees the slot, Retry sends the photo under a new id', async () => {
  const { id, photoId } = await inMidUpload(photo =>
    teammateDeletes('photos', photo.photoId),
  );
  await expectOneFailure('A teammate freed this photo’s slot.');

  rig.queue.retry(id);

  await rig.expectQueue([]);
  expect(await rig.arrived()).toMatchObject([
    { name: 'a', id: expect.not.stringMatching(photoId) },
  ]);
});

test('a cancelled upload keeps its photo', async () => {
  await inMidUpload(({ id }) => rig.queue.cancel(id));

  await expectOneFailure('You cancelled the upload.');
  expect(rig.files.kept.size).toBe(1);
});

test('a failed photo waits for the user, also after a restart', async () => {
  rig.mediaStore.failing = true;
  await rig.add(['a']);
  await rig.expectQueue([{ state: 'failed' }]);

  await rig.restart();

  expect(rig.photos).toMatchObject([{ state: 'failed' }]);
});

test('a failure is written to the photo’s record', async () => {
  rig.mediaStore.failing = true;

  await rig.add(['a']);

  await eventually(async () =>
    expect(await rig.arrived()).toMatchObject([{ uploadState: 'failed' }]),
  );
});

test('a photo removed with no signal gives up its slot later', async () => {
  await inMidUpload(({ id }) => {
    rig.queue.setOnline(false);
    rig.queue.remove(id);
  });

  await rig.restart();

  await eventually(async () => expect(await rig.arrived()).toEqual([]));
});
