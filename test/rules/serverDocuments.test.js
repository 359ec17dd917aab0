import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import {
  COLLEAGUES,
  MEMBERS,
  NOBODY,
  ORGANISATION_LEADS,
  SIGNED_IN,
} from '../support/personas.js';
import { testAccess } from './underRules.js';

const DOCUMENTS = {
  'the organisation': {
    path: ({ organisation }) => organisation.ref.path,
    readers: COLLEAGUES,
    change: { status: 'active' },
  },
  'their own user': {
    path: ({ actor }) => `users/${actor.id}`,
    readers: SIGNED_IN,
    change: { role: 'lead', active: true },
  },
  'the owner’s user': {
    path: ({ worker }) => worker.ref.path,
    readers: [...ORGANISATION_LEADS, 'the owner'],
    change: { active: false },
  },
  'the project': {
    path: ({ project }) => project.ref.path,
    readers: MEMBERS,
    change: { pointCount: 9 },
  },
  'their own membership': {
    path: ({ project, actor }) => `${project.ref.path}/members/${actor.id}`,
    readers: SIGNED_IN,
    listers: MEMBERS,
    change: { role: 'lead' },
  },
  'the owner’s membership': {
    path: ({ project, worker }) => `${project.ref.path}/members/${worker.id}`,
    readers: MEMBERS,
    listers: MEMBERS,
    change: { role: 'lead' },
  },
  'a note of a deleted point': {
    path: ({ project }) => `${project.ref.path}/deletedPoints/one`,
    readers: MEMBERS,
    listers: MEMBERS,
  },
  'a retired photo id': {
    path: ({ project }) => `${project.ref.path}/retiredPhotos/one`,
  },
  'an unknown kind of record': {
    path: ({ project }) => `${project.ref.path}/secrets/one`,
  },
  'an address': { path: () => 'addresses/one' },
  'a note of a file to delete': { path: () => 'fileDeletions/one' },
};

describe.each(Object.entries(DOCUMENTS))('%s', (_, about) => {
  const { path, readers = NOBODY, listers = NOBODY, change = {} } = about;
  const ref = (db, scene) => doc(db, path(scene));

  testAccess('read it', readers, (db, scene) => getDoc(ref(db, scene)));
  testAccess('list its whole collection', listers, (db, scene) =>
    getDocs(ref(db, scene).parent),
  );
  testAccess('create one like it', NOBODY, (db, scene) =>
    setDoc(doc(ref(db, scene).parent), change),
  );
  testAccess('change it', NOBODY, (db, scene) =>
    setDoc(ref(db, scene), change, { merge: true }),
  );
  testAccess('delete it', NOBODY, (db, scene) => deleteDoc(ref(db, scene)));
});

testAccess('list the team', ORGANISATION_LEADS, (db, { organisation }) =>
  getDocs(
    query(
      collection(db, 'users'),
      where('organisationId', '==', organisation.id),
    ),
  ),
);

const listMemberships = (db, person) =>
  getDocs(
    query(collectionGroup(db, 'members'), where('userId', '==', person.id)),
  );

testAccess('list their own memberships', SIGNED_IN, (db, { actor }) =>
  listMemberships(db, actor),
);

testAccess('list the owner’s memberships', ['the owner'], (db, { worker }) =>
  listMemberships(db, worker),
);

testAccess('list the points of all projects', NOBODY, db =>
  getDocs(collectionGroup(db, 'points')),
);
