import { assertFails } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import {
  givenRecord,
  projectWithWorker,
  recordFields,
} from '../support/given.js';
import { changeAs, createAs, dbOf } from './underRules.js';

let project, lead, worker;

beforeAll(async () => {
  ({ project, lead, worker } = await projectWithWorker());
});

const createPoint = values => createAs(worker, project, 'points', values);

test('a record cannot be created in a teammate’s name', async () => {
  await assertFails(createPoint({ ownerId: lead.id }));
});

test('a teammate cannot make a record their own', async () => {
  const point = await givenRecord(project, worker, 'points');

  await assertFails(changeAs(lead, point, { ownerId: lead.id }));
});

test('an owner cannot give a record away', async () => {
  const point = await givenRecord(project, worker, 'points');

  await assertFails(changeAs(worker, point, { ownerId: lead.id }));
});

test('an edit cannot be signed as a teammate', async () => {
  await assertFails(createPoint({ updatedBy: lead.id }));
});

test('a record cannot carry the phone’s own time', async () => {
  await assertFails(createPoint({ updatedAt: new Date(2020, 1, 1) }));
});

test('a record cannot name another project', async () => {
  await assertFails(createPoint({ projectId: 'another' }));
});

test('a record cannot hold a field of its own invention', async () => {
  await assertFails(createPoint({ approved: true }));
});

test('a new point cannot name a photo', async () => {
  await assertFails(createPoint({ photoKey: 'another/photo.jpg' }));
});

test('an owner cannot change which photo a point names', async () => {
  const point = await givenRecord(project, worker, 'points', {
    photoKey: `${project.id}/photo.jpg`,
  });

  await assertFails(changeAs(worker, point, { photoKey: null }));
});

test('a point without a circuit cannot call itself complete', async () => {
  await assertFails(createPoint({ status: 'complete' }));
});

test('an office project takes no points', async () => {
  const office = await projectWithWorker({ type: 'office' });

  await assertFails(createAs(office.worker, office.project, 'points'));
});

test('a record cannot have an id that the server would refuse to delete', async () => {
  const point = {
    ...recordFields(project, worker, 'points'),
    updatedAt: serverTimestamp(),
  };

  await assertFails(
    setDoc(doc(dbOf(worker), project.ref.path, 'points', 'with space'), point),
  );
});
