import { capitalised, dotted } from '../../../domain/wording.js';
import Row from '../../controls/Row.js';
import useRecord from '../../hooks/useRecord.js';

const LampRow = ({ lamp, onPress }) => {
  const station = useRecord('stations', lamp.stationId).record;

  return (
    <Row
      icon="ceiling-light-outline"
      title={`${lamp.quantity} × ${lamp.type}`}
      details={[
        dotted(
          `${lamp.powerW} W ${lamp.lightSource}`,
          capitalised(lamp.mounting),
          capitalised(lamp.condition),
        ),
        station?.name,
      ]}
      onPress={onPress}
    />
  );
};

export default LampRow;
