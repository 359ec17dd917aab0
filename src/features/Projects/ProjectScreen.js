import { kindsInProject } from '../../../domain/records/kinds.js';
import useProject from '../../hooks/useProject.js';
import useRecords from '../../hooks/useRecords.js';
import OfficeProjectScreen from '../Office/OfficeProjectScreen.js';
import StreetProjectScreen from '../Street/StreetProjectScreen.js';

const KeepLoaded = ({ kind }) => {
  useRecords(kind);
  return null;
};

/** Loads all of the project's lists, so its other screens open with no signal. */
const ProjectScreen = () => {
  const { type } = useProject();

  return (
    <>
      {kindsInProject(type).map(kind => (
        <KeepLoaded key={kind} kind={kind} />
      ))}
      {type === 'street' ? <StreetProjectScreen /> : <OfficeProjectScreen />}
    </>
  );
};

export default ProjectScreen;
