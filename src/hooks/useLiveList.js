import { useSyncExternalStore } from 'react';
import useWorkspace from './useWorkspace.js';

/** `{ rows, loaded, fresh, problem, retry }` for the list that `pick` returns. */
const useLiveList = pick => {
  const list = pick(useWorkspace().lists);
  const state = useSyncExternalStore(list.subscribe, list.getState);
  return { ...state, retry: list.retry };
};

export default useLiveList;
