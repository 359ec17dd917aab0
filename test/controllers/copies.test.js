import { createStorage } from '../../dev/standIns/storage.js';
import { createCopies } from '../../src/controllers/lists/copies.js';
import { createShelf } from '../../src/controllers/shelf.js';

let storage, copies;

beforeEach(() => {
  storage = createStorage();
  copies = createCopies(createShelf(storage));
});

const rowsOf = count =>
  Array.from({ length: count }, (_, id) => ({ id, notes: 'x'.repeat(2000) }));
const pointsOf = projectId => copies.openRecords(projectId, 'points');

test('a list that was never saved is not an empty one', async () => {
  expect(await pointsOf('a').load()).toBeNull();
});

test('a list far larger than one stored value comes back whole', async () => {
  await pointsOf('a').save(rowsOf(3000));

  expect(await pointsOf('a').load()).toEqual(rowsOf(3000));
});

test('a list that shrank comes back without its old rows', async () => {
  await pointsOf('a').save(rowsOf(500));

  await pointsOf('a').save(rowsOf(3));

  expect(await pointsOf('a').load()).toEqual(rowsOf(3));
});

test('rows that left a list leave the phone', async () => {
  await pointsOf('a').save([{ id: 'secret' }]);

  await pointsOf('a').save([]);

  expect([...storage.values.values()].join()).not.toContain('secret');
});

test('only the five projects opened last are kept', async () => {
  for (const projectId of 'abcdef') {
    await pointsOf(projectId).save(rowsOf(1));
  }

  expect(await pointsOf('a').load()).toBeNull();
  expect(await pointsOf('b').load()).toEqual(rowsOf(1));
});

test('an open list that was crowded out is saved whole again', async () => {
  const rows = rowsOf(300);
  const open = pointsOf('a');
  await open.save(rows);
  for (const projectId of 'bcdef') {
    await pointsOf(projectId).save(rowsOf(1));
  }

  await open.save(rows);

  expect(await pointsOf('a').load()).toEqual(rows);
});

test('a late save does not bring back a project that access was lost to', async () => {
  await copies.allowOnly(['b']);

  await pointsOf('a').save(rowsOf(1));

  expect(await pointsOf('a').load()).toBeNull();
});
