import useLiveList from './useLiveList.js';

const useProjects = () => useLiveList(lists => lists.projects());

export default useProjects;
