import { writeFileSync } from 'node:fs';
import { startMediaServer } from '../../dev/backEnd/mediaServer.js';
import { temporaryFolder } from '../support/temporaryFolder.js';
import { relayTo, stallAfter } from './relay.js';
import { post } from './requests.js';
import {
  expectProblem,
  expectStored,
  filesOf,
  firstPut,
  pathsOf,
  put,
  reservedPhoto,
  serverForThisTest,
} from './scene.js';

const serverWithLastingFolder = () =>
  serverForThisTest({ folder: temporaryFolder() });

const killAndRestart = async ({ stop, port, folder }) => {
  await stop('SIGKILL');
  await serverForThisTest({ port, folder });
};

const serverThatDiedBeforeChecking = async photo => {
  const server = await serverWithLastingFolder();
  await post(server, photo);
  writeFileSync(pathsOf(server, photo)[0], photo.file);
  await killAndRestart(server);
  return server;
};

test('a confirmed photo outlives kill -9', async () => {
  const server = await serverWithLastingFolder();
  const photo = await reservedPhoto();
  await firstPut(server, photo);

  await killAndRestart(server);

  await expectStored(server, photo);
});

test('an upload goes on from where kill -9 stopped it', async () => {
  const server = await serverWithLastingFolder();
  const photo = await reservedPhoto();
  const killHalfway = async exchange => {
    const copy = await stallAfter(100_000, photo)(exchange);
    // The store hears of it after the restart, however long that takes.
    copy.removeAllListeners('error').on('error', () => {});
    await killAndRestart(server);
    exchange.response.destroy();
  };
  const relay = await relayTo(server, [killHalfway]);

  await firstPut(relay, photo);

  expect(relay.seen.at(-1)).toEqual(['PATCH', photo.file.length - 100_000]);
  await expectStored(server, photo);
});

test('a photo that arrived whole before a crash is stored with no byte sent again', async () => {
  const photo = await reservedPhoto();
  const server = await serverThatDiedBeforeChecking(photo);
  const relay = await relayTo(server);

  await put(relay, photo);

  expect(relay.seen).toEqual([['HEAD', 0]]);
  expect(filesOf(server, photo)).toEqual(['photo.jpg', 'thumbnail.jpg']);
});

test('a bad file that arrived whole before a crash is still refused', async () => {
  const photo = { ...(await reservedPhoto()), file: Buffer.alloc(5000) };
  const server = await serverThatDiedBeforeChecking(photo);

  await expectProblem(put(server, photo), 'invalid-argument');
  expect(filesOf(server, photo)).toEqual([]);
});

test.each([
  ['without a signing secret', { MEDIA_SIGNING_SECRET: undefined }],
  ['with a short signing secret', { MEDIA_SIGNING_SECRET: 'secret' }],
  ['without its public address', { MEDIA_PUBLIC_URL: undefined }],
])('the server does not start %s, and names the setting', async (name, env) => {
  await expect(
    startMediaServer({ folder: temporaryFolder(), env }),
  ).rejects.toThrow(Object.keys(env)[0]);
});
