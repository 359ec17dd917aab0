import { signIn, signOut } from '../support/app.js';
import { addFromGallery, workerInGallery } from '../support/gallery.js';
import { givenPhoto } from '../support/given.js';
import {
  expectButton,
  expectNoText,
  expectText,
  tap,
  tapTab,
} from '../support/hands.js';
import { eventually, storedRecords } from '../support/stored.js';

const goBack = async times => {
  for (let gone = 0; gone < times; gone++) {
    await tap('Back');
  }
};

const workerAtHomeWithFailedPhotos = async () => {
  const scene = await workerInGallery();
  scene.phone.mediaStore.failing = true;
  await addFromGallery(scene.phone, 'a', 'b');
  await expectText('2 unsent photos · 2 failed');
  scene.phone.mediaStore.failing = false;
  await goBack(5);
  return scene;
};

test('a photo taken with no signal waits, takes a slot, and goes by itself', async () => {
  const { phone } = await workerInGallery(6);
  await expectText('6/7');
  phone.connection.set(false);
  phone.photoPicker.selection = [Buffer.from('cellar')];

  await tap('Camera');
  await expectText('Waiting for a signal');
  await expectButton('Camera', { disabled: true });
  phone.connection.set(true);

  await expectText('7/7');
});

test.each([
  ['camera', 'Camera', /may not use the camera/],
  ['photos', 'Add from gallery', /may not open your photo library/],
])(
  'a denied %s permission explains itself and links to settings',
  async (name, button, reason) => {
    const { phone } = await workerInGallery();
    phone.permissions.status[name] = 'denied';

    await tap(button);
    await expectText(reason);
    await tap('Open settings');

    await eventually(() => expect(phone.permissions.settingsOpened).toBe(true));
  },
);

test('a slot that waits on a teammate’s phone says whose, and can be freed', async () => {
  const { project, lead, room } = await workerInGallery();
  await givenPhoto(project, lead, { roomId: room.id, uploadState: 'pending' });
  await expectText('Waiting on First Lead’s phone');

  await tap('Free slot');
  await tap('Delete');

  await expectText('No photos yet');
  expect(await storedRecords(project, 'photos')).toEqual([]);
});

test('tapping a photo opens it in the full-screen view', async () => {
  await workerInGallery(3);

  await tap('Photo 2');

  await expectText('Photo 2 of 3');
});

test('unsent photos can all be retried from the project list', async () => {
  await workerAtHomeWithFailedPhotos();

  await tap('2 unsent photos · 2 failed');
  await tap('Retry all');

  await expectText('All photos sent');
});

test('signing out warns of unsent photos', async () => {
  await workerAtHomeWithFailedPhotos();

  await tapTab('Settings');
  await tap('Sign out');

  await expectText(/^2 unsent photos will wait on this phone/);
});

test('unsent photos are hidden from the next person, and wait for their own', async () => {
  const { lead, worker } = await workerAtHomeWithFailedPhotos();
  await signOut();

  await signIn(lead);
  await expectText('Create project');
  await expectNoText(/unsent/);
  await signOut();
  await signIn(worker);

  await expectText('2 unsent photos · 2 failed');
});
