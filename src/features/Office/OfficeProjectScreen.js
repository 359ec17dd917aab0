import { sortNaturally } from '../../../domain/text.js';
import { counted } from '../../../domain/wording.js';
import Button from '../../controls/Button.js';
import EmptyState from '../../controls/EmptyState.js';
import List from '../../controls/List.js';
import RecordRow from '../../controls/RecordRow.js';
import WhenLoaded from '../../controls/WhenLoaded.js';
import useChildren from '../../hooks/useChildren.js';
import useOpen from '../../hooks/useOpen.js';
import useProject from '../../hooks/useProject.js';
import useRecords from '../../hooks/useRecords.js';
import ProjectFrame from '../Projects/ProjectFrame.js';

const OfficeProjectScreen = () => {
  const open = useOpen();
  const { lampCount } = useProject();
  const buildings = useRecords('buildings');
  const floors = useChildren('floors');

  return (
    <ProjectFrame
      size={counted(lampCount, 'lamp')}
      tools={[{ label: 'Buildings', icon: 'office-building', selected: true }]}
      footer={
        <Button
          kind="main"
          label="+ Building"
          onPress={() => open('BuildingForm')}
        />
      }
    >
      <WhenLoaded lists={[buildings, floors]}>
        <List
          rows={sortNaturally(buildings.rows)}
          empty={
            <EmptyState
              icon="office-building"
              title="No buildings yet"
              message="Add a building, then its floors, rooms and lamps."
            />
          }
          renderRow={building => (
            <RecordRow
              record={building}
              icon="office-building"
              details={[
                building.address,
                counted(floors.within(building.id).length, 'floor'),
              ]}
              onOpen={() => open('Building', { id: building.id })}
              onEdit={() => open('BuildingForm', { record: building })}
            />
          )}
        />
      </WhenLoaded>
    </ProjectFrame>
  );
};

export default OfficeProjectScreen;
