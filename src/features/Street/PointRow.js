import { coordinatesOf, pointName } from '../../../domain/pointList.js';
import { describeEquipment } from '../../../domain/records/equipment.js';
import { describeStatus } from '../../../domain/records/points.js';
import Row from '../../controls/Row.js';
import StatusMark from './StatusMark.js';

const PointRow = ({ point, onPress }) => (
  <Row
    mark={<StatusMark status={point.status} />}
    title={pointName(point)}
    details={[
      point.address ?? coordinatesOf(point),
      describeEquipment(point),
      describeStatus(point),
    ]}
    onPress={onPress}
  />
);

export default PointRow;
