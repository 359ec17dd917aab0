import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
} from 'firebase/firestore';
import { KINDS } from '../../domain/records/kinds.js';
import { givenParentFor, givenRecord } from '../support/given.js';
import { MEMBERS, NOBODY, OWNER } from '../support/personas.js';
import { changeAs, createAs, testAccess } from './underRules.js';

describe.each(Object.keys(KINDS).filter(kind => kind !== 'photos'))(
  '%s',
  kind => {
    const testKind = (action, allowed, attempt) =>
      testAccess(action, allowed, attempt, KINDS[kind].projectType);

    const ownersRecord = async ({ project, owner }) =>
      givenRecord(
        project,
        owner,
        kind,
        await givenParentFor(project, owner, kind),
      );

    testKind('read one', MEMBERS, async (db, scene) =>
      getDoc(doc(db, (await ownersRecord(scene)).ref.path)),
    );
    testKind('list them', MEMBERS, (db, { project }) =>
      getDocs(collection(db, project.ref.path, kind)),
    );
    testKind('create one', MEMBERS, async (_, { project, owner, actor }) =>
      createAs(
        actor,
        project,
        kind,
        await givenParentFor(project, owner, kind),
      ),
    );
    testKind('change one', OWNER, async (_, scene) =>
      changeAs(scene.actor, await ownersRecord(scene), {}),
    );
    testKind('delete one', NOBODY, async (db, scene) =>
      deleteDoc(doc(db, (await ownersRecord(scene)).ref.path)),
    );
  },
);
