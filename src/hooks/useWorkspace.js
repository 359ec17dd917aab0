import { useContext } from 'react';
import { WorkspaceContext } from '../context/WorkspaceContext.js';

const useWorkspace = () => useContext(WorkspaceContext);

export default useWorkspace;
