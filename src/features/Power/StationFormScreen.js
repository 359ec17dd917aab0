import RecordFormScreen from '../../controls/form/RecordFormScreen.js';
import TextField from '../../controls/form/TextField.js';
import useRecordEditor from '../../hooks/useRecordEditor.js';

const StationFormScreen = () => {
  const editor = useRecordEditor({
    kind: 'stations',
    blank: { name: null, code: null },
  });

  return (
    <RecordFormScreen editor={editor}>
      <TextField name="name" label="Name" autoFocus={editor.isNew} />
      <TextField
        name="code"
        label="Code (optional)"
        autoCapitalize="characters"
      />
    </RecordFormScreen>
  );
};

export default StationFormScreen;
