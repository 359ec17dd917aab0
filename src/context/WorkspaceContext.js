import { createContext, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { openWorkspace } from '../controllers/openWorkspace.js';
import useAccount from '../hooks/useAccount.js';
import useServices from '../hooks/useServices.js';

export const WorkspaceContext = createContext(null);

/** Provides the signed-in person's workspace, or null while there is none. */
export const WorkspaceProvider = ({ children }) => {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const { user, barrier } = useAccount();
  const [opened, setOpened] = useState(null);
  const userId = user?.id;
  const isCurrent = Boolean(userId) && opened?.userId === userId;

  useEffect(() => {
    if (userId) {
      openWorkspace({ services, userId }).then(
        workspace => setOpened({ userId, workspace }),
        showBoundary,
      );
    }
  }, [services, showBoundary, userId]);

  // By the time this runs the screens are gone, and no list is saved again.
  useEffect(() => {
    if (!isCurrent || barrier) {
      opened?.workspace.lists.clear();
    }
    if (!isCurrent) {
      setOpened(null);
    }
  }, [barrier, isCurrent, opened]);

  return (
    <WorkspaceContext value={isCurrent ? opened.workspace : null}>
      {children}
    </WorkspaceContext>
  );
};
