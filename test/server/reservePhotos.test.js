import { callAs, expectRefusal } from '../support/clients.js';
import {
  addMember,
  givenPerson,
  givenPhoto,
  officeWithRoom,
} from '../support/given.js';
import { storedRecords } from '../support/stored.js';

let organisation, project, lead, worker, room;

beforeEach(async () => {
  ({ organisation, project, lead, worker, room } = await officeWithRoom());
});

const reserve = (person, ids) =>
  callAs(person, 'reservePhotos', {
    projectId: project.id,
    roomId: room.id,
    photos: [...ids].map(id => ({ id, width: 4, height: 3 })),
  });

test('a reserved photo is pending, and belongs to the caller', async () => {
  await reserve(worker, ['a']);

  expect(await storedRecords(project, 'photos')).toMatchObject([
    {
      id: 'a',
      roomId: room.id,
      storageKey: `${project.id}/a.jpg`,
      uploadState: 'pending',
      ownerId: worker.id,
      ownerName: 'First Worker',
    },
  ]);
});

test('the first photos that fit are accepted, and a failed one holds its slot', async () => {
  await givenPhoto(project, lead, { roomId: room.id, uploadState: 'failed' });

  expect((await reserve(worker, 'abcdefgh')).accepted).toEqual([...'abcdef']);
});

test('asking again for the photos that filled a room accepts them again', async () => {
  await reserve(worker, 'abcdefg');

  expect((await reserve(worker, 'abcdefg')).accepted).toHaveLength(7);
});

test('five phones adding at once fill the room to 7 and no further', async () => {
  const crew = await Promise.all(
    [1, 2, 3, 4, 5].map(() => givenPerson(organisation, 'worker')),
  );
  await Promise.all(crew.map(person => addMember(project, person)));

  const answers = await Promise.all(
    crew.map(person =>
      reserve(
        person,
        [1, 2, 3].map(n => `${person.id}-${n}`),
      ),
    ),
  );

  expect(answers.flatMap(({ accepted }) => accepted)).toHaveLength(7);
  expect(await storedRecords(project, 'photos')).toHaveLength(7);
});

test('a teammate’s photo cannot be taken over by its id', async () => {
  await reserve(worker, ['a']);

  expect((await reserve(lead, ['a'])).accepted).toEqual([]);
});

test('a deleted photo’s id is never used again', async () => {
  await reserve(worker, ['a']);
  await callAs(lead, 'deleteRecord', {
    projectId: project.id,
    kind: 'photos',
    id: 'a',
  });

  expect(await reserve(worker, ['a'])).toEqual({
    accepted: [],
    retired: ['a'],
  });
});

test('a room that is being deleted takes no photo', async () => {
  await room.ref.update({ deleting: true });

  await expectRefusal(reserve(worker, ['a']), 'not-found');
});

test.each([[['../a']], [['a', 'a']], [[]]])(
  'the ids %j are refused',
  async ids => {
    await expectRefusal(reserve(worker, ids), 'invalid-argument');
  },
);
