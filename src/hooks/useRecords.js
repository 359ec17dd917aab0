import useLiveList from './useLiveList.js';
import useProject from './useProject.js';

/** All records of one kind in the screen's project. */
const useRecords = kind => {
  const project = useProject();
  return useLiveList(lists => lists.records(project.id, kind));
};

export default useRecords;
