import { totalQuantity } from '../../../domain/records/office.js';
import { sortNaturally } from '../../../domain/text.js';
import { counted, dotted } from '../../../domain/wording.js';
import Button from '../../controls/Button.js';
import EmptyState from '../../controls/EmptyState.js';
import List from '../../controls/List.js';
import Screen from '../../controls/Screen.js';
import WhenKept from '../../controls/WhenKept.js';
import useChildren from '../../hooks/useChildren.js';
import useOpen from '../../hooks/useOpen.js';
import useRecord from '../../hooks/useRecord.js';
import PhotoStrip from '../Photos/PhotoStrip.js';
import LampRow from './LampRow.js';

const RoomScreen = ({ route }) => {
  const { id } = route.params;
  const open = useOpen();
  const room = useRecord('rooms', id);
  const lamps = useChildren('lamps');
  const { record } = room;

  const subtitle =
    record &&
    dotted(
      record.areaM2 && `${record.areaM2} m²`,
      lamps.loaded && counted(totalQuantity(lamps.within(id)), 'lamp'),
    );
  const edit = {
    label: 'Edit room',
    icon: 'pencil',
    onPress: () => open('RoomForm', { record }),
  };
  const footer = record && (
    <Button
      kind="main"
      label="+ Lamp"
      onPress={() => open('LampForm', { parentId: id })}
    />
  );

  return (
    <Screen
      title={record?.name ?? 'Room'}
      subtitle={subtitle}
      actions={record ? [edit] : []}
      footer={footer}
    >
      <WhenKept subject={room} lists={[lamps]}>
        <List
          header={
            <PhotoStrip roomId={id} onPress={() => open('Gallery', { id })} />
          }
          rows={sortNaturally(lamps.within(id), lamp => lamp.type)}
          empty={
            <EmptyState
              icon="ceiling-light-outline"
              title="No lamps yet"
              message="Add each kind of lamp once, with its quantity."
            />
          }
          renderRow={lamp => (
            <LampRow
              lamp={lamp}
              onPress={() => open('LampForm', { record: lamp })}
            />
          )}
        />
      </WhenKept>
    </Screen>
  );
};

export default RoomScreen;
