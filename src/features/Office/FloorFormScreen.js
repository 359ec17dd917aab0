import { Platform } from 'react-native';
import RecordFormScreen from '../../controls/form/RecordFormScreen.js';
import TextField from '../../controls/form/TextField.js';
import useRecordEditor from '../../hooks/useRecordEditor.js';

// The number pads of iOS have no minus.
const SIGNED_NUMBER_KEYS = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

const FloorFormScreen = () => {
  const editor = useRecordEditor({
    kind: 'floors',
    blank: { level: null, name: null },
  });

  return (
    <RecordFormScreen editor={editor}>
      <TextField
        name="level"
        label="Level"
        placeholder="0 for ground, -1 below it"
        keyboardType={SIGNED_NUMBER_KEYS}
        autoFocus={editor.isNew}
      />
      <TextField name="name" label="Name" />
    </RecordFormScreen>
  );
};

export default FloorFormScreen;
