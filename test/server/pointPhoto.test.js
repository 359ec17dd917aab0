import { recordsOf } from '../../server/common/firebase.js';
import { callAs } from '../support/clients.js';
import { givenRecord, projectWithWorker } from '../support/given.js';
import {
  eventually,
  expectStoredSoon,
  stored,
  storedRecords,
} from '../support/stored.js';

let project, worker, point;

beforeEach(async () => {
  ({ project, worker } = await projectWithWorker());
  point = await givenRecord(project, worker, 'points');
});

const reserve = (id, ageMs = 0) =>
  callAs(worker, 'reservePhotos', {
    projectId: project.id,
    pointId: point.id,
    photos: [{ id, width: 4, height: 3, ageMs }],
  });
const finish = id =>
  recordsOf(project.id, 'photos').doc(id).update({ uploadState: 'uploaded' });
const remove = (kind, id) =>
  callAs(worker, 'deleteRecord', { projectId: project.id, kind, id });
const naming = id => ({ photoKey: `${project.id}/${id}.jpg` });

const givePhoto = async id => {
  await reserve(id);
  await finish(id);
  await expectStoredSoon(point, naming(id));
};

const expectOnlyPhoto = async id => {
  await eventually(async () =>
    expect(await storedRecords(project, 'photos')).toMatchObject([{ id }]),
  );
  expect(await stored(point)).toMatchObject(naming(id));
};

test('a point keeps its photo while the new one is on its way', async () => {
  await givePhoto('old');

  await reserve('new');

  expect(await stored(point)).toMatchObject(naming('old'));
});

test('the new photo replaces the old once it has arrived', async () => {
  await givePhoto('old');

  await givePhoto('new');

  await expectOnlyPhoto('new');
});

test('a photo chosen earlier loses, though it arrives last', async () => {
  await givePhoto('chosen-last');

  await reserve('chosen-first', 60_000);
  await finish('chosen-first');

  await expectOnlyPhoto('chosen-last');
});

test('a point whose photo is deleted names none', async () => {
  await givePhoto('only');

  await remove('photos', 'only');

  expect((await stored(point)).photoKey).toBeNull();
});

test('a deleted point takes its photo with it', async () => {
  await givePhoto('only');

  await remove('points', point.id);

  expect(await storedRecords(project, 'photos')).toEqual([]);
});
