import '../support/listeners.js';
import { withoutTriggers } from '../../dev/backEnd/emulators.js';
import { townRecords } from '../../dev/seed/town.js';
import { addRecords } from '../../dev/seed/write.js';
import { recordsOf, serverTime } from '../../server/common/firebase.js';
import { watchPoints } from '../../src/api/points.js';
import { afterThisTest } from '../support/cleanUp.js';
import { callAs, clientOf } from '../support/clients.js';
import { projectWithWorker } from '../support/given.js';
import { eventually } from '../support/stored.js';

const TOWN_SIZE = 80;

let project, worker, points;

beforeEach(async () => {
  ({ project, worker } = await projectWithWorker());
  points = recordsOf(project.id, 'points');
  await withoutTriggers(() =>
    addRecords(project, worker, townRecords(TOWN_SIZE)),
  );
});

const open = async known => {
  const firebase = await clientOf(worker);
  const list = {};
  await new Promise((resolve, reject) => {
    const onRows = rows => resolve(Object.assign(list, { rows }));
    list.close = watchPoints(
      firebase,
      { projectId: project.id, known },
      onRows,
      reject,
    );
  });
  afterThisTest(list.close);
  return list;
};

const phonesCopy = async () => {
  const { rows, close } = await open(null);
  close();
  return rows;
};

const editPoint = () =>
  points.doc('point-0').update({ notes: 'Edited', updatedAt: serverTime() });
const notesIn = ({ rows }) => rows.map(({ notes }) => notes).filter(Boolean);

test('an open list follows a teammate’s edit', async () => {
  const list = await open(null);

  await editPoint();

  await eventually(() => expect(notesIn(list)).toEqual(['Edited']));
});

test('reopening fetches the points edited meanwhile, and no others', async () => {
  const known = await phonesCopy();
  await editPoint();

  const { rows } = await open(known);

  expect(rows).toHaveLength(TOWN_SIZE);
  expect(rows.filter(row => !known.includes(row))).toMatchObject([
    { notes: 'Edited' },
  ]);
});

test('reopening leaves out a point deleted meanwhile', async () => {
  const known = await phonesCopy();
  await callAs(worker, 'deleteRecord', {
    projectId: project.id,
    kind: 'points',
    id: 'point-0',
  });

  const { rows } = await open(known);

  expect(rows).toHaveLength(TOWN_SIZE - 1);
});

test('a point that an operator deleted by hand goes too', async () => {
  const known = await phonesCopy();
  await points.doc('point-0').delete();

  const list = await open(known);

  await eventually(() => expect(list.rows).toHaveLength(TOWN_SIZE - 1));
});
