import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
} from 'firebase/firestore';
import { call } from './call.js';
import { answerTo } from './problems.js';
import { toRow } from './snapshots.js';

/** A project with its `members`. */
export const loadProject = async ({ db }, projectId) => {
  // The project comes first. If the members change between the two reads, its
  // `editedAt` is then the older one, and a save raises the conflict prompt.
  const ref = doc(db, 'projects', projectId);
  const project = await answerTo(getDocFromServer(ref));
  const members = await answerTo(getDocsFromServer(collection(ref, 'members')));
  return { ...toRow(project), members: members.docs.map(toRow) };
};

/** `base` is the project as the form first saw it. */
export const saveProject = (firebase, { base, values, overwrite }) =>
  call(firebase, 'saveProject', {
    ...values,
    projectId: base.id,
    seenEditedAt: overwrite ? null : base.editedAt,
  });
