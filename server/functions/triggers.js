import {
  onDocumentCreated,
  onDocumentUpdated,
} from 'firebase-functions/firestore';
import { KINDS } from '../../domain/records/kinds.js';
import { db } from '../common/firebase.js';
import { photosOfHolder, settleHolder } from './photos/settleHolder.js';
import { refreshProject } from './refreshProject.js';

// Triggers run at least once and in any order, so they count and never add up.
// Deletes need none: `deleteRecord` counts once, however much it takes away.
const ANY_RECORD = {
  document: 'projects/{projectId}/{kind}/{id}',
  retry: true,
};

export const recordCreated = onDocumentCreated(
  ANY_RECORD,
  async ({ params: { projectId, kind } }) => {
    if (KINDS[kind]?.schema) {
      await refreshProject(projectId, [kind]);
    }
  },
);

const photoArrived = async photo => {
  await db.runTransaction(async transaction => {
    const { docs } = await transaction.get(photosOfHolder(photo));
    // With no photo left, a cascade may have deleted the holder too.
    if (docs.length > 0) {
      settleHolder(transaction, photo, docs);
    }
  });
  await refreshProject(photo.projectId, []);
};

export const recordUpdated = onDocumentUpdated(
  ANY_RECORD,
  async ({ params: { projectId, kind }, data }) => {
    const [before, after] = [data.before.data(), data.after.data()];

    if (kind === 'photos' && after.uploadState === 'uploaded') {
      await photoArrived(after);
    } else if (KINDS[kind]?.schema && !after.deleting) {
      await refreshProject(
        projectId,
        before.quantity === after.quantity ? [] : [kind],
      );
    }
  },
);
