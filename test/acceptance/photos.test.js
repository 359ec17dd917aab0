import { screen, waitFor } from '@testing-library/react-native/pure';
import { restart, walkToRoom } from '../support/app.js';
import { addFromGallery, workerInGallery } from '../support/gallery.js';
import { expectText, hold, tap } from '../support/hands.js';
import { holdUploads } from '../support/holdUploads.js';
import { expectStoredSoon } from '../support/stored.js';

test('check 7: of 4 photos picked for a room that has 5, two upload and fill it', async () => {
  const { phone } = await workerInGallery(5);
  const release = holdUploads(phone.mediaStore);

  await addFromGallery(phone, 'a', 'b', 'c', 'd');

  await expectText('Only 2 more photos fit');
  await waitFor(() =>
    expect(screen.getAllByRole('progressbar').length).toBe(2),
  );
  release();
  await expectText('7/7');
});

test('check 8: a photo cut off by the network fails, and Retry uploads it', async () => {
  const { phone, room } = await workerInGallery();
  const release = holdUploads(
    phone.mediaStore,
    file => String(file) === 'slow',
  );
  await addFromGallery(phone, 'quick', 'slow');
  await expectText('1/7');
  await expectText('Sending 40%');

  phone.connection.set(false);
  await expectText('Failed. The connection was lost.');
  release();
  phone.connection.set(true);
  await tap('Retry');

  await expectText('2/7');
  await expectStoredSoon(room, { photoCount: 2 });
});

test('check 9: with one of 3 photos deleted, the counter shows 2/7 after a restart', async () => {
  const scene = await workerInGallery(3);

  await hold('Photo 2');
  await tap('Delete');
  await waitFor(() => expect(scene.phone.mediaStore.files.size).toBe(2));
  await restart(scene.phone);
  await walkToRoom(scene);

  await expectText('2/7');
});
