import { TIMEOUT_MS } from '../../src/api/problems.js';
import { saveRecord } from '../../src/api/saveRecord.js';
import { loadRecord } from '../../src/api/serverReads.js';
import { callAs, clientOf } from '../support/clients.js';
import {
  deactivate,
  givenCircuit,
  givenRecord,
  projectWithWorker,
  removeMember,
  suspend,
} from '../support/given.js';
import { sampleValues } from '../support/sampleValues.js';
import { stored, storedRecords } from '../support/stored.js';

const save = async (person, base, changes, overwrite = false) =>
  saveRecord(await clientOf(person), person.id, {
    kind: 'points',
    base,
    values: { ...sampleValues.points, ...changes },
    overwrite,
  });

const newPoint = ({ project, worker }) => ({
  id: 'new-point',
  projectId: project.id,
  ownerId: worker.id,
  updatedAt: 0,
});

test('a new record that is sent again, even changed, stays one record', async () => {
  const scene = await projectWithWorker();
  await save(scene.worker, newPoint(scene), { notes: 'First try' });

  await save(scene.worker, newPoint(scene), { notes: 'Second try' });

  expect(await storedRecords(scene.project, 'points')).toMatchObject([
    { notes: 'Second try' },
  ]);
});

test('a new point that is sent again after a teammate deleted it stays deleted', async () => {
  const scene = await projectWithWorker();
  const point = newPoint(scene);
  await save(scene.worker, point, {});
  await callAs(scene.lead, 'deleteRecord', { ...point, kind: 'points' });

  await expect(save(scene.worker, point, {})).rejects.toThrow(
    'This point has been deleted.',
  );
});

test('a save that timed out writes nothing afterwards', async () => {
  const scene = await projectWithWorker();
  await clientOf(scene.worker);
  const { setTimeout: realTimeout } = globalThis;
  const timers = jest
    .spyOn(globalThis, 'setTimeout')
    .mockImplementation((job, ms) =>
      realTimeout(job, ms === TIMEOUT_MS ? 0 : ms),
    );

  const late = save(scene.worker, newPoint(scene), {}).finally(() =>
    timers.mockRestore(),
  );
  await expect(late).rejects.toMatchObject({ code: 'deadline-exceeded' });
  await save(scene.worker, { ...newPoint(scene), id: 'next' }, {});

  expect(await storedRecords(scene.project, 'points')).toMatchObject([
    { id: 'next' },
  ]);
});

test.each([
  ['removal', ({ project, worker }) => removeMember(project, worker)],
  ['deactivation', ({ worker }) => deactivate(worker)],
  ['suspension', ({ organisation }) => suspend(organisation)],
])(
  'after %s the next save with the old token says “No access”',
  async (_, lose) => {
    const scene = await projectWithWorker();
    await clientOf(scene.worker);

    await lose(scene);

    await expect(save(scene.worker, newPoint(scene), {})).rejects.toThrow(
      'No access',
    );
  },
);

describe.each([
  ['one’s own record', 'worker'],
  ['a teammate’s record', 'lead'],
])('saving %s', (_, who) => {
  let project, editor, point, base;

  beforeEach(async () => {
    const scene = await projectWithWorker();
    ({ project, [who]: editor } = scene);
    point = await givenRecord(project, scene.worker, 'points');
    base = await loadRecord(await clientOf(editor), {
      ...point,
      kind: 'points',
    });
  });

  const editMeanwhile = () =>
    point.ref.update({
      notes: 'Theirs',
      updatedAt: new Date(base.updatedAt + 1),
    });

  test('over a newer copy is a conflict', async () => {
    await editMeanwhile();

    await expect(save(editor, base, { notes: 'Mine' })).rejects.toMatchObject({
      code: 'aborted',
    });
  });

  test('twice is no conflict, and writes once', async () => {
    await save(editor, base, { notes: 'Mine' });
    const first = await stored(point);

    await save(editor, base, { notes: 'Mine' });

    expect(await stored(point)).toEqual(first);
  });

  test('after its photo arrived is no conflict, and keeps the photo', async () => {
    await point.ref.update({ photoKey: 'project/photo.jpg' });

    await save(editor, base, { notes: 'Mine' });

    expect(await stored(point)).toMatchObject({
      notes: 'Mine',
      photoKey: 'project/photo.jpg',
    });
  });

  test('does not bring it back once deleted, even to overwrite', async () => {
    await point.ref.delete();

    await expect(save(editor, base, { notes: 'Mine' }, true)).rejects.toThrow(
      'This point has been deleted.',
    );
  });

  test('with a deleted circuit says so', async () => {
    const { circuit, ids } = await givenCircuit(project, editor);
    await circuit.ref.delete();

    await expect(save(editor, base, ids)).rejects.toThrow(
      'The circuit has been deleted.',
    );
  });
});
