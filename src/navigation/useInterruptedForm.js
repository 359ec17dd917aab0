import { useLayoutEffect, useState } from 'react';
import { OPEN_FORM } from '../hooks/useDraft.js';
import useWorkspace from '../hooks/useWorkspace.js';

/**
 * The navigation state that leads to the form which held unsaved input when the
 * app was killed. It is used once: a form that does open notes itself again.
 */
const useInterruptedForm = () => {
  const { notebook } = useWorkspace();
  const [routes] = useState(() => notebook.get(OPEN_FORM));

  useLayoutEffect(() => {
    notebook.remove(OPEN_FORM);
  }, [notebook]);

  return routes && { routes };
};

export default useInterruptedForm;
