import useProject from '../../hooks/useProject.js';
import useWorkspace from '../../hooks/useWorkspace.js';

/** The station, cabinet and circuit that this person last saved in the project. */
const useLastConnection = () => {
  const { notebook } = useWorkspace();
  const note = `lastConnection/${useProject().id}`;

  const remember = ({ stationId, cabinetId, circuitId }) => {
    if (stationId) {
      notebook.set(note, { stationId, cabinetId, circuitId });
    }
  };
  return { last: notebook.get(note), remember };
};

export default useLastConnection;
