import { BLANK_EQUIPMENT } from '../../../domain/records/equipment.js';
import EquipmentFields from '../../controls/form/EquipmentFields.js';
import RecordFormScreen from '../../controls/form/RecordFormScreen.js';
import TextField from '../../controls/form/TextField.js';
import useRecordEditor from '../../hooks/useRecordEditor.js';

const TemplateFormScreen = () => {
  const editor = useRecordEditor({
    kind: 'templates',
    blank: { name: null, ...BLANK_EQUIPMENT },
  });

  return (
    <RecordFormScreen editor={editor}>
      <TextField name="name" label="Name" />
      <EquipmentFields />
    </RecordFormScreen>
  );
};

export default TemplateFormScreen;
