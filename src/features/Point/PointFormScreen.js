import EquipmentFields from '../../controls/form/EquipmentFields.js';
import RecordFormScreen from '../../controls/form/RecordFormScreen.js';
import TextField from '../../controls/form/TextField.js';
import LocationSection from './LocationSection.js';
import PhotoSection from './PhotoSection.js';
import PowerSection from './PowerSection.js';
import Shortcuts from './Shortcuts.js';
import StatusLine from './StatusLine.js';
import usePointEditor from './usePointEditor.js';

const PointFormScreen = ({ route }) => {
  const { editor, placement, waitForPhoto } = usePointEditor();

  return (
    <RecordFormScreen editor={editor} aboveSave={<StatusLine />}>
      <Shortcuts />
      <LocationSection
        placement={placement}
        startRegion={route.params.region}
      />
      <EquipmentFields hasPoleNumber />
      <PowerSection />
      <PhotoSection pointId={editor.base.id} onPreparing={waitForPhoto} />
      <TextField
        name="notes"
        label="Notes"
        multiline
        autoCorrect
        scrollEnabled={false}
      />
    </RecordFormScreen>
  );
};

export default PointFormScreen;
