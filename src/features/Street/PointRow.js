import { coordinatesOf, pointName } from '../../../domain/pointList.js';
import { describeEquipment } from '../../../domain/records/equipment.js';
import { capitalised, dotted } from '../../../domain/wording.js';
import Row from '../../controls/Row.js';
import StatusMark from './StatusMark.js';

const PointRow = ({ point, onPress }) => (
  <Row
    mark={<StatusMark status={point.status} />}
    title={pointName(point)}
    details={[
      point.address ?? coordinatesOf(point),
      dotted(capitalised(point.status), describeEquipment(point)),
    ]}
    onPress={onPress}
  />
);

export default PointRow;
