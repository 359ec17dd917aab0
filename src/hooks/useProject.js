import { useContext } from 'react';
import { ProjectContext } from '../context/ProjectContext.js';

const useProject = () => useContext(ProjectContext);

export default useProject;
