import RecordFormScreen from '../../controls/form/RecordFormScreen.js';
import TextField from '../../controls/form/TextField.js';
import useRecordEditor from '../../hooks/useRecordEditor.js';

const CabinetFormScreen = () => {
  const editor = useRecordEditor({ kind: 'cabinets', blank: { name: null } });

  return (
    <RecordFormScreen editor={editor}>
      <TextField name="name" label="Name" autoFocus={editor.isNew} />
    </RecordFormScreen>
  );
};

export default CabinetFormScreen;
