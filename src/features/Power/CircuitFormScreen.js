import { PHASES } from '../../../domain/records/power.js';
import ChoiceField from '../../controls/form/ChoiceField.js';
import RecordFormScreen from '../../controls/form/RecordFormScreen.js';
import TextField from '../../controls/form/TextField.js';
import useRecordEditor from '../../hooks/useRecordEditor.js';

const CircuitFormScreen = () => {
  const editor = useRecordEditor({
    kind: 'circuits',
    blank: { name: null, phase: null },
  });

  return (
    <RecordFormScreen editor={editor}>
      <TextField name="name" label="Name" autoFocus={editor.isNew} />
      <ChoiceField
        optional
        name="phase"
        label="Phase (optional)"
        choices={PHASES}
      />
    </RecordFormScreen>
  );
};

export default CircuitFormScreen;
