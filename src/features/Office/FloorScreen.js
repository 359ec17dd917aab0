import { totalQuantity } from '../../../domain/records/office.js';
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

const FloorScreen = ({ route }) => {
  const { id } = route.params;
  const open = useOpen();
  const floor = useRecord('floors', id);
  const building = useRecord('buildings', floor.record?.buildingId);
  const rooms = useChildren('rooms');
  const lamps = useChildren('lamps');

  const countsOf = room =>
    dotted(
      counted(totalQuantity(lamps.within(room.id)), 'lamp'),
      counted(room.photoCount, 'photo'),
    );

  const footer = floor.record && (
    <Button
      kind="main"
      label="+ Room"
      onPress={() => open('RoomForm', { parentId: id })}
    />
  );

  return (
    <Screen
      title={floor.record?.name ?? 'Floor'}
      subtitle={building.record?.name}
      footer={footer}
    >
      <WhenKept subject={floor} lists={[rooms, lamps]}>
        <List
          rows={sortNaturally(rooms.within(id))}
          empty={
            <EmptyState
              icon="door"
              title="No rooms yet"
              message="Add each room as you walk into it."
            />
          }
          renderRow={room => (
            <RecordRow
              record={room}
              icon="door"
              details={[countsOf(room)]}
              onOpen={() => open('Room', { id: room.id })}
              onEdit={() => open('RoomForm', { record: room })}
            />
          )}
        />
      </WhenKept>
    </Screen>
  );
};

export default FloorScreen;
