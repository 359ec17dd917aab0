import { useMemo } from 'react';
import { groupBy } from '../../domain/groupBy.js';
import { KINDS } from '../../domain/records/kinds.js';
import useRecords from './useRecords.js';

/** The list of a kind that has a parent, with `within(parentId)` for its rows. */
const useChildren = kind => {
  const list = useRecords(kind);
  const byParent = useMemo(
    () => groupBy(list.rows, row => row[KINDS[kind].parent]),
    [kind, list.rows],
  );
  return { ...list, within: parentId => byParent.get(parentId) ?? [] };
};

export default useChildren;
