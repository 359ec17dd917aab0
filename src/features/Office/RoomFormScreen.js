import RecordFormScreen from '../../controls/form/RecordFormScreen.js';
import TextField from '../../controls/form/TextField.js';
import useRecordEditor from '../../hooks/useRecordEditor.js';

const RoomFormScreen = () => {
  const editor = useRecordEditor({
    kind: 'rooms',
    blank: { name: null, areaM2: null },
  });

  return (
    <RecordFormScreen editor={editor}>
      <TextField name="name" label="Name" autoFocus={editor.isNew} />
      <TextField
        name="areaM2"
        label="Area (m², optional)"
        inputMode="decimal"
      />
    </RecordFormScreen>
  );
};

export default RoomFormScreen;
