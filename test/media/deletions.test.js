import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { Firestore } from 'firebase-admin/firestore';
import { db } from '../../server/common/firebase.js';
import { afterThisTest } from '../support/cleanUp.js';
import { eventually } from '../support/stored.js';
import { relayTo, stallAfter } from './relay.js';
import { getLinks, head, post } from './requests.js';
import {
  deleteWithNote,
  expectProblem,
  filesOf,
  firstPut,
  givenSlot,
  linksTo,
  put,
  reservedPhoto,
  serverForThisFile,
  serverForThisTest,
} from './scene.js';

const server = serverForThisFile();

const expectWorkedOff = (photo, database = db) =>
  eventually(async () => {
    const notes = database.collection('fileDeletions');
    expect((await notes.where('storageKey', '==', photo.key).get()).size).toBe(
      0,
    );
    expect(filesOf(server, photo)).toEqual([]);
  });

/** Starts a server on notes in a database that no running server follows. */
const startWithLeftovers = async storageKeys => {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const database = new Firestore({ projectId });
  afterThisTest(() => database.terminate());
  const batch = database.batch();
  storageKeys.forEach((storageKey, at) =>
    batch.set(database.doc(`fileDeletions/${1000 + at}`), { storageKey }),
  );
  await batch.commit();
  await serverForThisTest({
    folder: server.folder,
    env: { GCLOUD_PROJECT: projectId },
  });
  return database;
};

test('a note removes the photo and its thumbnail, and is then removed', async () => {
  const photo = await reservedPhoto();
  await put(server, photo);
  const { url } = await linksTo(server, photo);

  await deleteWithNote(photo);

  await expectWorkedOff(photo);
  expect((await fetch(url, { method: 'HEAD' })).status).toBe(404);
});

test('a note removes a partial upload', async () => {
  const photo = await reservedPhoto();
  await post(server, photo, 5000);

  await deleteWithNote(photo);

  await expectWorkedOff(photo);
});

test('a note is worked off at start, also behind hundreds that name no file', async () => {
  const photo = await reservedPhoto();
  await put(server, photo);

  const database = await startWithLeftovers([
    ...Array(120).fill('no key'),
    ...Array(120).fill('never/sent.jpg'),
    photo.key,
  ]);

  await expectWorkedOff(photo, database);
});

test('a file is not deleted merely because its record is missing', async () => {
  const photo = await reservedPhoto();
  await put(server, photo);
  await photo.ref.delete();

  await Promise.all([head, post, getLinks].map(send => send(server, photo)));
  await serverForThisTest({ folder: server.folder });

  expect(filesOf(server, photo)).toEqual(['photo.jpg', 'thumbnail.jpg']);
});

test('a delete in mid-upload fails the put, and leaves no file', async () => {
  const photo = await reservedPhoto();
  const deleteHalfway = async exchange => {
    const replied = once(
      await stallAfter(100_000, photo)(exchange),
      'response',
    );
    await deleteWithNote(photo);
    const [reply] = await replied;
    reply.pipe(exchange.response.writeHead(reply.statusCode, reply.headers));
  };

  await expectProblem(
    firstPut(await relayTo(server, [deleteHalfway]), photo),
    'not-found',
  );

  await expectWorkedOff(photo);
});

test('a last byte that arrives between a delete and its note is no success', async () => {
  const photo = await reservedPhoto();
  const deleteAndFinish = async exchange => {
    const copy = await stallAfter(100_000, photo)(exchange);
    await photo.ref.delete();
    const [reply] = await once(
      copy.end(exchange.body.subarray(100_000)),
      'response',
    );
    reply.pipe(exchange.response.writeHead(reply.statusCode, reply.headers));
  };

  await expectProblem(
    firstPut(await relayTo(server, [deleteAndFinish]), photo),
    'not-found',
  );
});

test('no file is left, at whatever moment of a put the delete comes', async () => {
  const { project, owner } = await reservedPhoto();

  for (let delayMs = 0; delayMs < 100; delayMs += 4) {
    const photo = await givenSlot(project, owner);
    const [outcome] = await Promise.all([
      firstPut(server, photo).then(
        () => 'stored',
        error => error.code,
      ),
      pause(delayMs).then(() => deleteWithNote(photo)),
    ]);

    expect(['stored', 'not-found']).toContain(outcome);
    await expectWorkedOff(photo);
  }
});
