import JSZip from 'jszip';
import { withoutTriggers } from '../../dev/backEnd/emulators.js';
import { townRecords } from '../../dev/seed/town.js';
import { addRecords } from '../../dev/seed/write.js';
import { createPhone } from '../../dev/standIns/createPhone.js';
import { exportProject } from '../../src/controllers/exportProject.js';
import { afterThisTest } from '../support/cleanUp.js';
import { clientOf } from '../support/clients.js';
import { sharedFile, tablesIn } from '../support/exported.js';
import {
  givenCircuit,
  givenPhoto,
  givenRecord,
  officeWithRoom,
  projectWithWorker,
} from '../support/given.js';

let phone;

beforeEach(() => {
  phone = createPhone();
});

const exportAs = async (format, { project, worker }, onProgress = () => {}) => {
  const firebase = await clientOf(worker);
  await exportProject(
    { ...phone, firebase },
    { projectId: project.id, format, onProgress },
  );
  return (await sharedFile(phone)).bytes;
};

test('an empty project exports headers only', async () => {
  const tables = await tablesIn(
    await exportAs('CSV', await projectWithWorker()),
  );

  for (const kind of [
    'stations',
    'cabinets',
    'circuits',
    'templates',
    'points',
    'photos',
  ]) {
    expect(tables[`${kind}.csv`]).toEqual({
      columns: expect.arrayContaining(['id']),
      rows: [],
    });
  }
});

test('an office’s files are joined by ids, and its members are named', async () => {
  const scene = await officeWithRoom();
  const { building, floor, room, worker } = scene;
  await scene.add('lamps', { roomId: room.id });

  expect(await tablesIn(await exportAs('CSV', scene))).toMatchObject({
    'buildings.csv': { rows: [{ id: building.id }] },
    'floors.csv': { rows: [{ id: floor.id, buildingId: building.id }] },
    'rooms.csv': { rows: [{ id: room.id, floorId: floor.id }] },
    'lamps.csv': { rows: [{ roomId: room.id, ownerId: worker.id }] },
    'members.csv': {
      rows: expect.arrayContaining([
        expect.objectContaining({
          userId: worker.id,
          displayName: 'First Worker',
        }),
      ]),
    },
  });
});

test('only uploaded photos are listed, with their keys', async () => {
  const scene = await officeWithRoom();
  const { project, worker, room } = scene;
  const { storageKey } = await givenPhoto(project, worker, { roomId: room.id });
  await givenPhoto(project, worker, { roomId: room.id, uploadState: 'failed' });

  const tables = await tablesIn(await exportAs('CSV', scene));

  expect(tables['photos.csv'].rows).toMatchObject([{ storageKey }]);
});

test('a CSV file is UTF-8, with the mark that tells Excel so', async () => {
  const scene = await projectWithWorker({ client: 'Żółkiewskiego' });

  const zip = await JSZip.loadAsync(await exportAs('CSV', scene));

  const bytes = await zip.file('project.csv').async('nodebuffer');
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(bytes.includes('Żółkiewskiego')).toBe(true);
});

test('GeoJSON has longitude first, and flat properties', async () => {
  const scene = await projectWithWorker();
  const { ids } = await givenCircuit(scene.project, scene.worker);
  await givenRecord(scene.project, scene.worker, 'points', {
    ...ids,
    lat: 42.3,
    lng: -71.1,
  });

  const { features } = JSON.parse(await exportAs('GeoJSON', scene));

  expect(features).toMatchObject([
    {
      geometry: { coordinates: [-71.1, 42.3] },
      properties: { poleHeightM: 8, circuitName: 'Circuit 1' },
    },
  ]);
});

test('only the latest export stays on the phone', async () => {
  const scene = await projectWithWorker();

  await exportAs('CSV', scene);
  await exportAs('GeoJSON', scene);

  expect([...phone.files.exports.keys()]).toEqual([
    expect.stringMatching(/\.geojson$/),
  ]);
});

describe('a project of several pages', () => {
  let scene;

  beforeAll(async () => {
    scene = await projectWithWorker();
    await withoutTriggers(() =>
      addRecords(scene.project, scene.worker, townRecords(1001)),
    );
  });

  test('is exported with each point once', async () => {
    const { rows } = (await tablesIn(await exportAs('CSV', scene)))[
      'points.csv'
    ];

    expect(rows.map(({ id }) => id).sort()).toEqual(
      townRecords(1001)
        .points.map(({ id }) => id)
        .sort(),
    );
  });

  test('gives an error and no file if the connection drops halfway', async () => {
    const fetching = jest.spyOn(globalThis, 'fetch');
    afterThisTest(() => fetching.mockRestore());

    const exporting = exportAs(
      'CSV',
      scene,
      fraction =>
        fraction > 0.5 &&
        fetching.mockRejectedValue(new TypeError('Network request failed')),
    );

    await expect(exporting).rejects.toMatchObject({ code: 'unavailable' });
    expect(phone.files.exports.size).toBe(0);
  });
});
