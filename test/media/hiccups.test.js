import { FirebaseError } from 'firebase/app';
import { droppingPort } from '../support/brokenServer.js';
import { clientOf } from '../support/clients.js';
import { eventually } from '../support/stored.js';
import {
  answer,
  cutAfter,
  loseReply,
  pass,
  relayTo,
  reset,
  spoilToken,
  stallAfter,
} from './relay.js';
import { post } from './requests.js';
import {
  expectProblem,
  expectStored,
  firstPut,
  put,
  reservedPhoto,
  serverForThisFile,
  storeOf,
} from './scene.js';

const server = serverForThisFile();

const times = (count, ...faults) => Array(count).fill(faults).flat();

const watchTokens = async person =>
  jest.spyOn((await clientOf(person)).auth.currentUser, 'getIdToken');

test('a first try takes a single request', async () => {
  const photo = await reservedPhoto();
  const relay = await relayTo(server);

  await firstPut(relay, photo);

  expect(relay.seen).toEqual([['POST', photo.file.length]]);
});

test('after a cut, only the missing bytes are sent', async () => {
  const photo = await reservedPhoto();
  const relay = await relayTo(server, [cutAfter(100_000, photo)]);

  await firstPut(relay, photo);

  expect(relay.seen.slice(1)).toEqual([
    ['HEAD', 0],
    ['PATCH', photo.file.length - 100_000],
  ]);
  await expectStored(server, photo);
});

test('an upload outlasts any number of cuts while bytes get through', async () => {
  const photo = await reservedPhoto();
  const relay = await relayTo(server, times(20, cutAfter(5000, photo), pass));

  await firstPut(relay, photo);

  expect(relay.seen).toHaveLength(41);
  await expectStored(server, photo);
});

test('a restarted app sends only what is missing', async () => {
  const photo = await reservedPhoto();
  await post(server, photo, 100_000);
  const relay = await relayTo(server);

  await put(relay, photo);

  expect(relay.seen).toEqual([
    ['HEAD', 0],
    ['PATCH', photo.file.length - 100_000],
  ]);
});

test('no byte is sent again when the last reply is lost', async () => {
  const photo = await reservedPhoto();
  const relay = await relayTo(server, [loseReply]);

  await firstPut(relay, photo);

  expect(relay.seen).toEqual([
    ['POST', photo.file.length],
    ['HEAD', 0],
  ]);
  await expectStored(server, photo);
});

test.each([200, 403, 404, 409, 423, 429, 500, 503])(
  'a proxy’s own %i is neither a success nor a refusal',
  async status => {
    const photo = await reservedPhoto();

    await firstPut(await relayTo(server, [answer(status)]), photo);

    await expectStored(server, photo);
  },
);

test('a failed question does not start the file over', async () => {
  const photo = await reservedPhoto();
  await post(server, photo, 100_000);
  const relay = await relayTo(server, [answer(503)]);

  await put(relay, photo);

  expect(relay.seen.map(([method]) => method)).toEqual([
    'HEAD',
    'HEAD',
    'PATCH',
  ]);
});

test('a token that the server turns down is refreshed', async () => {
  const photo = await reservedPhoto();
  const getIdToken = await watchTokens(photo.owner);

  await firstPut(await relayTo(server, [spoilToken]), photo);

  expect(getIdToken).toHaveBeenLastCalledWith(true);
  await expectStored(server, photo);
});

test('a token that cannot be fetched is asked for again', async () => {
  const photo = await reservedPhoto();
  (await watchTokens(photo.owner)).mockRejectedValueOnce(
    new FirebaseError('auth/network-request-failed', 'No network'),
  );

  await firstPut(server, photo);

  await expectStored(server, photo);
});

test('a stalled upload goes on, though the server still holds its connection', async () => {
  const photo = await reservedPhoto();
  const relay = await relayTo(server, [stallAfter(100_000, photo)]);

  await firstPut(relay, photo);

  expect(relay.seen.at(-1)).toEqual(['PATCH', photo.file.length - 100_000]);
  await expectStored(server, photo);
});

test('cancelling an upload closes its connection', async () => {
  const photo = await reservedPhoto();
  const controller = new AbortController();
  const onClose = jest.fn();
  const cancel = ({ response }) => {
    response.on('close', onClose);
    controller.abort();
  };
  const relay = await relayTo(server, [cancel]);

  await expectProblem(
    firstPut(relay, photo, { signal: controller.signal }),
    'cancelled',
  );

  await eventually(() => expect(onClose).toHaveBeenCalled());
  expect(relay.seen).toHaveLength(1);
});

test('a put gives up after six tries that reach nothing', async () => {
  const relay = await relayTo(server, times(20, reset));

  await expectProblem(put(relay, await reservedPhoto()), 'unavailable');

  expect(relay.seen).toHaveLength(6);
});

test('a put gives up where questions get through and data never does', async () => {
  const relay = await relayTo(server, times(20, reset, pass));

  await expectProblem(firstPut(relay, await reservedPhoto()), 'unavailable');

  expect(relay.seen.filter(([method]) => method === 'POST')).toHaveLength(6);
});

test.each(['url', 'remove'])(
  '%s says so when the server is out of reach',
  async method => {
    const { owner, key } = await reservedPhoto();
    const store = await storeOf(owner, {
      url: `http://127.0.0.1:${await droppingPort()}`,
    });

    await expectProblem(store[method](key), 'unavailable');
  },
);
