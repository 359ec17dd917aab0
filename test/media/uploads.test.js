import { existsSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { temporaryFolder } from '../support/temporaryFolder.js';
import { newJpeg, noise } from './pictures.js';
import { relayTo } from './relay.js';
import {
  deleteFile,
  getLinks,
  head,
  offsetOf,
  patch,
  post,
} from './requests.js';
import {
  expectProblem,
  expectStored,
  filesOf,
  firstPut,
  givenSlot,
  linksTo,
  pathsOf,
  put,
  reservedPhoto,
  serverForThisFile,
  serverForThisTest,
} from './scene.js';

const TEN_MB = 10 * 2 ** 20;
const DISK_FULL = {
  code: 'resource-exhausted',
  message: 'The server’s disk is full.',
};

const server = serverForThisFile();

const paddedTo = (photo, length) => ({
  ...photo,
  file: Buffer.concat([photo.file], length),
});

test('a repeated POST keeps the bytes that have arrived', async () => {
  const photo = await reservedPhoto();
  await post(server, photo, 5000);

  expect((await post(server, photo)).status).toBe(201);
  expect(await offsetOf(server, photo)).toBe(5000);
});

test('other bytes of the same length do not replace a finished file', async () => {
  const photo = await reservedPhoto();
  await put(server, photo);
  const other = { ...photo, file: Buffer.alloc(photo.file.length) };

  await post(server, other, other.file.length);
  await patch(server, other, 0, 100);

  await expectStored(server, photo);
});

test('the start of a longer file is not taken for this one', async () => {
  const photo = await reservedPhoto();
  await post(server, { ...photo, file: Buffer.alloc(900_000) }, 5000);

  await put(server, photo);

  await expectStored(server, photo);
});

test('a put with no reserved record is refused at once', async () => {
  const photo = await reservedPhoto();
  await photo.ref.delete();
  const relay = await relayTo(server);

  await expectProblem(put(relay, photo), 'not-found');

  expect(relay.seen).toEqual([['HEAD', 0]]);
});

test('a photo of exactly 10 MB is stored', async () => {
  const photo = paddedTo(await reservedPhoto(), TEN_MB);

  await firstPut(server, photo);

  await expectStored(server, photo);
});

test('a photo over 10 MB is refused, and nothing kept', async () => {
  const photo = paddedTo(await reservedPhoto(), TEN_MB + 1);

  await expect(firstPut(server, photo)).rejects.toMatchObject({
    code: 'invalid-argument',
    message: 'This photo is larger than 10 MB.',
  });
  expect(filesOf(server, photo)).toEqual([]);
});

test.each([
  ['a text', async () => Buffer.from('No picture')],
  ['an empty file', async () => Buffer.alloc(0)],
  ['a PNG', () => noise(50, 50).png().toBuffer()],
  ['half a JPEG', async () => (await newJpeg()).subarray(0, 150_000)],
  [
    'a JPEG without its last rows',
    async () => (await newJpeg()).subarray(0, -2000),
  ],
])('%s is refused, and nothing kept', async (name, makeFile) => {
  const photo = { ...(await reservedPhoto()), file: await makeFile() };

  await expect(firstPut(server, photo)).rejects.toMatchObject({
    code: 'invalid-argument',
    message: 'This file is not a readable photo.',
  });
  expect(filesOf(server, photo)).toEqual([]);
});

test('ids that differ only by case are kept apart, whatever the file system', async () => {
  const { project, owner } = await reservedPhoto();
  const photos = await Promise.all(
    ['a_B-c', 'A_b-c'].map(id => givenSlot(project, owner, id)),
  );

  await Promise.all(photos.map(photo => put(server, photo)));

  await Promise.all(photos.map(photo => expectStored(server, photo)));
  const paths = readdirSync(server.folder, { recursive: true });
  expect(new Set(paths.map(path => path.toLowerCase())).size).toBe(
    paths.length,
  );
});

test('no route takes a key that would leave the folder', async () => {
  const around = temporaryFolder();
  const own = await serverForThisTest({ folder: join(around, 'a', 'media') });
  const photo = await reservedPhoto();
  const { id } = photo.project;
  const keys = [
    '../x.jpg',
    `${id}/../../x.jpg`,
    `${id}/...jpg`,
    `${id}/..\\x.jpg`,
    `${around}/x.jpg`,
    `${id}/x\0.jpg`,
    `${id}/.jpg`,
    `${photo.key}\n`,
  ];

  for (const key of keys) {
    const inUrl = { ...photo, key: encodeURIComponent(key) };
    const replies = await Promise.all([
      post(own, { ...photo, key }),
      head(own, inUrl),
      patch(own, inUrl, 0, 10),
      getLinks(own, inUrl),
      deleteFile(own, inUrl),
    ]);
    expect(replies.map(({ status }) => status)).toEqual(Array(5).fill(400));
  }
  expect(readdirSync(around, { recursive: true })).toEqual(['a', 'a/media']);
});

test('addresses are built from the public one', async () => {
  const publicUrl = 'https://media.example.com/lampwalk';
  const own = await serverForThisTest({
    env: { MEDIA_PUBLIC_URL: `${publicUrl}/` },
  });
  const photo = await reservedPhoto();

  const { headers } = await post(own, photo, photo.file.length);

  expect(headers.get('Location')).toBe(`${publicUrl}/uploads/${photo.key}`);
  expect((await linksTo(own, photo)).url).toContain(
    `${publicUrl}/files/${photo.key}?`,
  );
});

test('a disk that is down to its reserve refuses a photo', async () => {
  const own = await serverForThisTest({ env: { MEDIA_KEEP_FREE_MB: 1e12 } });
  const photo = await reservedPhoto();

  await expect(firstPut(own, photo)).rejects.toMatchObject(DISK_FULL);
  expect(filesOf(own, photo)).toEqual([]);
});

// Linux has a device on which every write fails as on a full disk.
if (existsSync('/dev/full')) {
  test('a disk that fills up during an upload is named as the reason', async () => {
    const photo = await reservedPhoto();
    await post(server, photo);
    const [part] = pathsOf(server, photo);
    rmSync(part);
    symlinkSync('/dev/full', part);

    await expect(put(server, photo)).rejects.toMatchObject(DISK_FULL);
  });
}
