import RecordFormScreen from '../../controls/form/RecordFormScreen.js';
import TextField from '../../controls/form/TextField.js';
import useRecordEditor from '../../hooks/useRecordEditor.js';

const BuildingFormScreen = () => {
  const editor = useRecordEditor({
    kind: 'buildings',
    blank: { name: null, address: null },
  });

  return (
    <RecordFormScreen editor={editor}>
      <TextField name="name" label="Name" autoFocus={editor.isNew} />
      <TextField
        name="address"
        label="Address (optional)"
        autoCapitalize="words"
      />
    </RecordFormScreen>
  );
};

export default BuildingFormScreen;
