import { useFormContext, useWatch } from 'react-hook-form';
import LinkField from '../../controls/form/LinkField.js';
import Section from '../../controls/Section.js';

const PowerSection = () => {
  const form = useFormContext();
  const [stationId, cabinetId] = useWatch({ name: ['stationId', 'cabinetId'] });
  const clear = (...names) => names.forEach(name => form.setValue(name, null));

  return (
    <Section title="Power connection">
      <LinkField
        name="stationId"
        onChanged={() => clear('cabinetId', 'circuitId')}
      />
      <LinkField
        name="cabinetId"
        parentId={stationId}
        onChanged={() => clear('circuitId')}
      />
      <LinkField name="circuitId" parentId={cabinetId} />
    </Section>
  );
};

export default PowerSection;
