import { signInWithEmailAndPassword } from 'firebase/auth';
import sharp from 'sharp';
import { LOCAL_SECRET } from '../../dev/backEnd/mediaServer.js';
import { createSigner } from '../../server/media/signing.js';
import { afterThisTest } from '../support/cleanUp.js';
import { clientOf } from '../support/clients.js';
import { givenSignInAccount } from '../support/given.js';
import { relayTo } from './relay.js';
import {
  download,
  expectProblem,
  givenSlot,
  linksTo,
  put,
  reservedPhoto,
  serverForThisFile,
  storeOf,
} from './scene.js';

const MINUTE_MS = 60_000;

const server = serverForThisFile();

const storedPhoto = async fields => {
  const photo = { ...(await reservedPhoto()), ...fields };
  await put(server, photo);
  return { ...photo, ...(await linksTo(server, photo)) };
};

const setClock = time => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(time);
  afterThisTest(() => clock.mockRestore());
};

const linkSignedAt = (time, key) => {
  setClock(time);
  return server.url + createSigner(LOCAL_SECRET).sign(`/files/${key}`);
};

const statusOf = async url => (await fetch(url, { method: 'HEAD' })).status;

test.each([
  [14, 200],
  [30, 403],
])('a link that is %i minutes old is answered with %i', async (age, status) => {
  const { key } = await storedPhoto();

  const link = linkSignedAt(Date.now() - age * MINUTE_MS, key);

  expect(await statusOf(link)).toBe(status);
});

test('a link stays the same for a while, so that image caches hold', () => {
  const noon = Date.UTC(2027, 0, 1, 12);

  expect(linkSignedAt(noon + 14 * MINUTE_MS, 'a/b.jpg')).toBe(
    linkSignedAt(noon, 'a/b.jpg'),
  );
});

test.each([
  ['a later expiry', url => url.replace('expires=', 'expires=1')],
  ['another signature', url => url.replace(/signature=.{4}/, 'signature=0000')],
  ['no signature', url => url.replace(/&signature.*/, '')],
  ['no query', url => url.split('?')[0]],
  ['the full photo’s path', url => url.replace('/thumbnails/', '/files/')],
])('a thumbnail’s link with %s is refused', async (name, change) => {
  const { thumbnailUrl } = await storedPhoto();

  expect(await statusOf(change(thumbnailUrl))).toBe(403);
});

test('one photo’s signature does not open another', async () => {
  const photo = await storedPhoto();
  const other = await givenSlot(photo.project, photo.owner);
  await put(server, other);

  expect(await statusOf(photo.url.replace(photo.id, other.id))).toBe(403);
});

test('a photo may be cached by the phone, and not by a proxy', async () => {
  const { url } = await storedPhoto();

  const { headers } = await fetch(url, { method: 'HEAD' });

  expect(headers.get('Content-Type')).toBe('image/jpeg');
  expect(headers.get('Cache-Control')).toMatch(/^private, max-age=\d+/);
});

test('the thumbnail of a photo taken upright is upright', async () => {
  // Stored on its side, as Android does: the white left half is the top.
  const file = await sharp({
    create: { width: 800, height: 1200, channels: 3, background: 'white' },
  })
    .extend({ right: 800, background: 'black' })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { thumbnailUrl } = await storedPhoto({ file });

  const thumbnail = sharp(await download(thumbnailUrl));

  const { width, height, orientation } = await thumbnail.metadata();
  const pixels = await thumbnail.greyscale().raw().toBuffer();
  expect([width, height, orientation]).toEqual([300, 400, undefined]);
  const [topRight, bottomLeft] = [pixels[width - 1], pixels.at(-width)];
  expect(topRight - bottomLeft).toBeGreaterThan(240);
});

test.each([
  [9, 1],
  [11, 2],
])(
  'asking for a link again after %i minutes makes %i requests in all',
  async (minutes, requests) => {
    const { owner, key } = await storedPhoto();
    const relay = await relayTo(server);
    const store = await storeOf(owner, relay);
    await store.url(key);

    setClock(Date.now() + minutes * MINUTE_MS);
    await store.url(key);

    expect(relay.seen).toHaveLength(requests);
  },
);

test('the next person on the phone does not get a remembered link', async () => {
  const { owner, key } = await storedPhoto();
  const store = await storeOf(owner, server);
  await store.url(key);
  const { email, password } = await givenSignInAccount();

  await signInWithEmailAndPassword(
    (await clientOf(owner)).auth,
    email,
    password,
  );

  await expectProblem(store.url(key), 'permission-denied');
});
