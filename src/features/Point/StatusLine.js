import { useWatch } from 'react-hook-form';
import { describeStatus } from '../../../domain/records/points.js';
import Text from '../../controls/Text.js';

const StatusLine = () => (
  <Text kind="label" color="muted">
    {useWatch({ compute: describeStatus })}
  </Text>
);

export default StatusLine;
