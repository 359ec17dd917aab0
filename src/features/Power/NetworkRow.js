import { dotted } from '../../../domain/wording.js';
import Button from '../../controls/Button.js';
import Row from '../../controls/Row.js';
import useOpen from '../../hooks/useOpen.js';
import { space } from '../../theme/measures.js';

const LEVELS = [
  { name: 'Station', icon: 'transmission-tower' },
  { name: 'Cabinet', icon: 'locker' },
  { name: 'Circuit', icon: 'electric-switch' },
];

/** `depth` is 0 for a station, 1 for a cabinet and 2 for a circuit. */
const NetworkRow = ({ record, depth }) => {
  const open = useOpen();
  const [level, below] = LEVELS.slice(depth);

  const addBelow = below && !record.deleting && (
    <Button
      label={`+ ${below.name}`}
      aria-label={`Add a ${below.name.toLowerCase()} to ${record.name}`}
      onPress={() => open(`${below.name}Form`, { parentId: record.id })}
    />
  );

  return (
    <Row
      icon={level.icon}
      title={record.name}
      details={[
        dotted(
          level.name,
          record.code,
          record.phase,
          record.deleting && 'Partly deleted',
        ),
      ]}
      style={{ paddingLeft: space.lg + depth * space.xl }}
      action={addBelow}
      onPress={() => open(`${level.name}Form`, { record })}
    />
  );
};

export default NetworkRow;
