import { useEffect, useRef } from 'react';
import { findPosition } from '../controllers/findPosition.js';
import useAction from './useAction.js';
import usePermission from './usePermission.js';
import useServices from './useServices.js';

/** `locate()` asks for permission if need be, and hands a fresh fix to `onFix`. */
const useGps = onFix => {
  const { location } = useServices();
  const permission = usePermission('location');
  const { run, busy, problem } = useAction();
  const search = useRef(null);
  const outcome = useRef(null);

  const cancel = () => search.current?.abort();
  useEffect(() => cancel, []);

  const find = async () => {
    search.current = new AbortController();
    const { signal } = search.current;
    if ((await permission.request()) && !signal.aborted) {
      const fix = await findPosition(location, signal);
      if (fix) {
        onFix(fix);
      }
    }
  };

  const locate = () =>
    run(() => {
      outcome.current = find().finally(() => {
        outcome.current = null;
      });
      return outcome.current;
    });

  return {
    locate,
    cancel,
    settled: () => outcome.current,
    busy,
    problem,
    permission,
  };
};

export default useGps;
