import { createTurns } from '../turns.js';
import { createSavedList } from './savedList.js';

const PROJECTS_KEPT = 5;

/**
 * One person's lists on the phone. Records are kept for the few projects opened
 * last, and for none that the person has lost access to.
 */
export const createCopies = shelf => {
  const records = shelf.within('records');
  const inTurn = createTurns();
  let allowedIds = null;

  const isAllowed = projectId => allowedIds?.has(projectId) ?? true;

  const pruneProjects = async (...justUsed) => {
    const before = (await shelf.read('recent')) ?? [];
    const recent = [...new Set([...justUsed, ...before])]
      .filter(isAllowed)
      .slice(0, PROJECTS_KEPT);
    if (recent.join() !== before.join()) {
      await records.removeWhere(name => !recent.includes(name.split('/')[0]));
      await shelf.write({ recent });
    }
  };

  const inOrder = ({ load, save }) => ({
    load: () => inTurn(load),
    save: rows => inTurn(() => save(rows)),
  });

  return {
    open: name => inOrder(createSavedList(shelf.within(name))),

    openRecords: (projectId, kind) => {
      const list = createSavedList(records.within(projectId).within(kind));
      const save = async rows => {
        if (isAllowed(projectId)) {
          await pruneProjects(projectId);
          await list.save(rows);
        }
      };
      return inOrder({ load: list.load, save });
    },

    allowOnly: projectIds => {
      allowedIds = new Set(projectIds);
      return inTurn(() => pruneProjects());
    },

    clear: () => inTurn(() => shelf.removeWhere(() => true)),
  };
};
