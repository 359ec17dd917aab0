import {
  CONDITIONS,
  LIGHT_SOURCES,
  MATERIALS,
} from '../../../domain/records/equipment.js';
import ChoiceField from './ChoiceField.js';
import TextField from './TextField.js';
import Section from '../Section.js';
import SideBySide from '../SideBySide.js';

const EquipmentFields = ({ hasPoleNumber = false }) => (
  <>
    <Section title="Pole">
      {hasPoleNumber && (
        <TextField
          name="pole.number"
          label="Pole number"
          autoCapitalize="characters"
        />
      )}
      <SideBySide>
        <TextField name="pole.heightM" label="Height (m)" inputMode="decimal" />
        <TextField
          name="pole.armLengthM"
          label="Arm length (m)"
          inputMode="decimal"
        />
      </SideBySide>
      <ChoiceField
        optional
        name="pole.material"
        label="Material"
        choices={MATERIALS}
      />
      <ChoiceField
        optional
        name="pole.condition"
        label="Condition"
        choices={CONDITIONS}
      />
    </Section>
    <Section title="Luminaire">
      <TextField name="luminaire.type" label="Luminaire type" />
      <SideBySide>
        <TextField
          name="luminaire.powerW"
          label="Power (W)"
          inputMode="numeric"
        />
        <TextField name="luminaire.count" label="Count" inputMode="numeric" />
      </SideBySide>
      <ChoiceField
        optional
        name="luminaire.lightSource"
        label="Light source"
        choices={LIGHT_SOURCES}
      />
    </Section>
  </>
);

export default EquipmentFields;
