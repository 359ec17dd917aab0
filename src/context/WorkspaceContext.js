import { createContext, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useDispatch } from 'react-redux';
import { openWorkspace } from '../controllers/openWorkspace.js';
import useAccount from '../hooks/useAccount.js';
import useOnline from '../hooks/useOnline.js';
import useServices from '../hooks/useServices.js';
import { uploadsChanged, uploadsClosed } from '../store/uploads.js';

export const WorkspaceContext = createContext(null);

/** Provides the signed-in person's workspace, or null while there is none. */
export const WorkspaceProvider = ({ children }) => {
  const services = useServices();
  const dispatch = useDispatch();
  const online = useOnline();
  const { showBoundary } = useErrorBoundary();
  const { user, barrier } = useAccount();
  const [opened, setOpened] = useState(null);
  const userId = user?.id;
  const workspace = userId && opened?.userId === userId ? opened : null;

  useEffect(() => {
    if (!userId) {
      return undefined;
    }
    const onUploads = view => dispatch(uploadsChanged(view));
    const opening = openWorkspace({ services, userId, onUploads });
    opening.then(setOpened, showBoundary);
    return () => {
      opening.then(({ uploads }) => uploads.stop(), showBoundary);
      dispatch(uploadsClosed());
      setOpened(null);
    };
  }, [dispatch, services, showBoundary, userId]);

  useEffect(() => {
    workspace?.uploads.setOnline(online);
  }, [online, workspace]);

  // By the time this runs the screens are gone, and no list is saved again.
  useEffect(() => {
    if (!workspace || barrier) {
      opened?.clearCopies();
    }
  }, [barrier, opened, workspace]);

  return <WorkspaceContext value={workspace}>{children}</WorkspaceContext>;
};
