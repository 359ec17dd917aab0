import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import useProject from './useProject.js';

/** Opens another screen of the same project. */
const useOpen = () => {
  const navigation = useNavigation();
  const projectId = useProject().id;
  return useCallback(
    (screen, params) => navigation.navigate(screen, { projectId, ...params }),
    [navigation, projectId],
  );
};

export default useOpen;
