import { BLANK_EQUIPMENT } from '../../../domain/records/equipment.js';
import FormScreen from '../../controls/form/FormScreen.js';
import TextField from '../../controls/form/TextField.js';
import useRecordEditor from '../../hooks/useRecordEditor.js';
import EquipmentFields from './EquipmentFields.js';
import LocationSection from './LocationSection.js';

const BLANK = {
  ...BLANK_EQUIPMENT,
  lat: null,
  lng: null,
  locationSource: null,
  gpsAccuracyM: null,
  address: null,
  stationId: null,
  cabinetId: null,
  circuitId: null,
  notes: null,
};

const PointFormScreen = () => {
  const editor = useRecordEditor({ kind: 'points', blank: BLANK });

  return (
    <FormScreen
      title={editor.isNew ? 'New point' : 'Edit point'}
      editor={editor}
    >
      <LocationSection />
      <EquipmentFields hasPoleNumber />
      <TextField
        name="notes"
        label="Notes"
        multiline
        autoCorrect
        scrollEnabled={false}
      />
    </FormScreen>
  );
};

export default PointFormScreen;
