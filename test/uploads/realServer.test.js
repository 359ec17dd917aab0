import { readdirSync } from 'node:fs';
import sharp from 'sharp';
import { startMediaServer } from '../../dev/backEnd/mediaServer.js';
import { createMediaStore } from '../../src/api/media/createMediaStore.js';
import { afterThisTest } from '../support/cleanUp.js';
import { callAs, clientOf } from '../support/clients.js';
import { officeWithRoom } from '../support/given.js';
import { eventually, expectStoredSoon } from '../support/stored.js';
import { openRig } from './rig.js';

let scene, rig, server, store, jpeg;

beforeEach(async () => {
  scene = await officeWithRoom();
  server = await startMediaServer();
  afterThisTest(server.stop);
  store = createMediaStore({
    firebase: await clientOf(scene.worker),
    baseUrl: server.url,
  });
  rig = await openRig(scene);
  jpeg = await sharp({
    create: { width: 64, height: 48, channels: 3, background: 'grey' },
  })
    .jpeg()
    .toBuffer();
});

const filesOnServer = () =>
  readdirSync(server.folder, { recursive: true, withFileTypes: true }).filter(
    entry => entry.isFile(),
  );

test('a picked photo is counted in its room, and comes back byte for byte', async () => {
  rig.mediaStore.put = store.put;

  await rig.add([jpeg]);

  await expectStoredSoon(scene.room, { photoCount: 1 });
  const [{ storageKey }] = await rig.arrived();
  const response = await fetch((await store.url(storageKey)).url);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(jpeg);
});

test('a room deleted just as its photo lands leaves no file on the server', async () => {
  rig.mediaStore.put = async (...input) => {
    await store.put(...input);
    await callAs(scene.lead, 'deleteRecord', {
      projectId: scene.project.id,
      kind: 'rooms',
      id: scene.room.id,
    });
  };

  await rig.add([jpeg]);

  await rig.expectQueue([{ reason: 'This room has been deleted.' }]);
  await eventually(() => expect(filesOnServer()).toEqual([]));
});
