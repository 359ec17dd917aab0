import {
  CONDITIONS,
  LIGHT_SOURCES,
} from '../../../domain/records/equipment.js';
import { MOUNTINGS } from '../../../domain/records/office.js';
import ChoiceField from '../../controls/form/ChoiceField.js';
import LinkField from '../../controls/form/LinkField.js';
import RecordFormScreen from '../../controls/form/RecordFormScreen.js';
import TextField from '../../controls/form/TextField.js';
import SideBySide from '../../controls/SideBySide.js';
import useRecordEditor from '../../hooks/useRecordEditor.js';

const BLANK = {
  type: null,
  powerW: null,
  quantity: null,
  lightSource: null,
  mounting: null,
  condition: null,
  stationId: null,
};

const LampFormScreen = () => {
  const editor = useRecordEditor({ kind: 'lamps', blank: BLANK });

  return (
    <RecordFormScreen editor={editor}>
      <TextField name="type" label="Type" placeholder="Such as LED panel" />
      <SideBySide>
        <TextField name="powerW" label="Power (W)" inputMode="numeric" />
        <TextField name="quantity" label="Quantity" inputMode="numeric" />
      </SideBySide>
      <ChoiceField
        name="lightSource"
        label="Light source"
        choices={LIGHT_SOURCES}
      />
      <ChoiceField name="mounting" label="Mounting" choices={MOUNTINGS} />
      <ChoiceField name="condition" label="Condition" choices={CONDITIONS} />
      <LinkField name="stationId" />
    </RecordFormScreen>
  );
};

export default LampFormScreen;
