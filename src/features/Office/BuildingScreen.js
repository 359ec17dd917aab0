import { sortNaturally } from '../../../domain/text.js';
import { counted, dotted } from '../../../domain/wording.js';
import Button from '../../controls/Button.js';
import EmptyState from '../../controls/EmptyState.js';
import List from '../../controls/List.js';
import RecordRow from '../../controls/RecordRow.js';
import Screen from '../../controls/Screen.js';
import WhenKept from '../../controls/WhenKept.js';
import useChildren from '../../hooks/useChildren.js';
import useOpen from '../../hooks/useOpen.js';
import useRecord from '../../hooks/useRecord.js';

const BuildingScreen = ({ route }) => {
  const { id } = route.params;
  const open = useOpen();
  const building = useRecord('buildings', id);
  const floors = useChildren('floors');
  const rooms = useChildren('rooms');

  const footer = building.record && (
    <Button
      kind="main"
      label="+ Floor"
      onPress={() => open('FloorForm', { parentId: id })}
    />
  );

  return (
    <Screen
      title={building.record?.name ?? 'Building'}
      subtitle={building.record?.address}
      footer={footer}
    >
      <WhenKept subject={building} lists={[floors, rooms]}>
        <List
          rows={sortNaturally(floors.within(id)).sort(
            (a, b) => a.level - b.level,
          )}
          empty={
            <EmptyState
              icon="layers-outline"
              title="No floors yet"
              message="Add the floor that you are on."
            />
          }
          renderRow={floor => (
            <RecordRow
              record={floor}
              icon="layers-outline"
              details={[
                dotted(
                  `Level ${floor.level}`,
                  counted(rooms.within(floor.id).length, 'room'),
                ),
              ]}
              onOpen={() => open('Floor', { id: floor.id })}
              onEdit={() => open('FloorForm', { record: floor })}
            />
          )}
        />
      </WhenKept>
    </Screen>
  );
};

export default BuildingScreen;
