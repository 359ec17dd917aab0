import { childKindsOf } from '../../../domain/records/kinds.js';
import { requireProjectAccess } from '../../common/access.js';
import { db } from '../../common/firebase.js';
import { callable } from '../callable.js';
import { childIdsOf, countBlockers } from './relatives.js';
import { targetSchema } from './targetSchema.js';

const countDescendants = async parents => {
  const counts = {};
  for (const kind of childKindsOf(parents.kind)) {
    const ids = await childIdsOf(parents, kind);
    if (ids.length > 0) {
      counts[kind] = ids.length;
      Object.assign(counts, await countDescendants({ ...parents, kind, ids }));
    }
  }
  return counts;
};

/** What would go with a record, and what blocks its delete, counted by kind. */
export const previewDelete = callable(
  targetSchema,
  async (callerId, target) => {
    await requireProjectAccess(db, callerId, target.projectId);
    const [descendants, blockers] = await Promise.all([
      countDescendants({ ...target, ids: [target.id] }),
      db.runTransaction(transaction => countBlockers(transaction, target), {
        readOnly: true,
      }),
    ]);
    return { descendants, blockers };
  },
);
