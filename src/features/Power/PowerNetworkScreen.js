import { sortNaturally } from '../../../domain/text.js';
import Button from '../../controls/Button.js';
import EmptyState from '../../controls/EmptyState.js';
import List from '../../controls/List.js';
import Screen from '../../controls/Screen.js';
import WhenLoaded from '../../controls/WhenLoaded.js';
import useChildren from '../../hooks/useChildren.js';
import useOpen from '../../hooks/useOpen.js';
import useProject from '../../hooks/useProject.js';
import useRecords from '../../hooks/useRecords.js';
import NetworkRow from './NetworkRow.js';

const PowerNetworkScreen = () => {
  const open = useOpen();
  const project = useProject();
  const stations = useRecords('stations');
  const levelsBelow = [useChildren('cabinets'), useChildren('circuits')];

  const rowsFor = (records, depth) =>
    sortNaturally(records).flatMap(record => [
      { id: `${depth} ${record.id}`, record, depth },
      ...rowsFor(levelsBelow[depth]?.within(record.id) ?? [], depth + 1),
    ]);

  return (
    <Screen
      title="Power network"
      subtitle={project.name}
      footer={
        <Button
          kind="main"
          label="+ Station"
          onPress={() => open('StationForm')}
        />
      }
    >
      <WhenLoaded lists={[stations, ...levelsBelow]}>
        <List
          rows={rowsFor(stations.rows, 0)}
          empty={
            <EmptyState
              icon="transmission-tower"
              title="No stations yet"
              message="Add a station, then its cabinets and their circuits."
            />
          }
          renderRow={({ record, depth }) => (
            <NetworkRow record={record} depth={depth} />
          )}
        />
      </WhenLoaded>
    </Screen>
  );
};

export default PowerNetworkScreen;
