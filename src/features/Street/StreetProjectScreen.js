import { counted } from '../../../domain/wording.js';
import Button from '../../controls/Button.js';
import WhenLoaded from '../../controls/WhenLoaded.js';
import useOpen from '../../hooks/useOpen.js';
import useRecords from '../../hooks/useRecords.js';
import ProjectFrame from '../Projects/ProjectFrame.js';
import PointList from './PointList.js';

const StreetProjectScreen = () => {
  const open = useOpen();
  const points = useRecords('points');

  return (
    <ProjectFrame
      size={points.loaded && counted(points.rows.length, 'point')}
      footer={
        <Button kind="main" label="+ Point" onPress={() => open('PointForm')} />
      }
    >
      <WhenLoaded lists={[points]}>
        <PointList
          points={points.rows}
          onOpen={record => open('PointForm', { record })}
        />
      </WhenLoaded>
    </ProjectFrame>
  );
};

export default StreetProjectScreen;
