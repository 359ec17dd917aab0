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

  const cancel = () => search.current?.abort();
  useEffect(() => cancel, []);

  const locate = () =>
    run(async () => {
      search.current = new AbortController();
      const { signal } = search.current;
      if ((await permission.request()) && !signal.aborted) {
        const fix = await findPosition(location, signal);
        if (fix) {
          onFix(fix);
        }
      }
    });

  return { locate, cancel, busy, problem, permission };
};

export default useGps;
