import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { describeEquipment } from '../../../domain/records/equipment.js';
import { equipmentFrom } from '../../../domain/records/templates.js';
import { sortNaturally } from '../../../domain/text.js';
import { dotted } from '../../../domain/wording.js';
import Button from '../../controls/Button.js';
import OptionSheet from '../../controls/OptionSheet.js';
import SideBySide from '../../controls/SideBySide.js';
import { showToast } from '../../controls/Toasts.js';
import useRecord from '../../hooks/useRecord.js';
import useRecords from '../../hooks/useRecords.js';
import useLastConnection from './useLastConnection.js';

/** Fills most of the form for the next pole of a street. */
const Shortcuts = () => {
  const form = useFormContext();
  const templates = useRecords('templates').rows;
  const { last } = useLastConnection();
  const lastNames = dotted(
    useRecord('stations', last?.stationId).record?.name,
    useRecord('cabinets', last?.cabinetId).record?.name,
    useRecord('circuits', last?.circuitId).record?.name,
  );
  const [isChoosing, setChoosing] = useState(false);

  // The fields are mostly out of sight, so a toast tells what happened.
  const fill = (values, message) => {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value);
    }
    form.clearErrors(Object.keys(values));
    showToast(message);
  };

  const applyTemplate = templateId => {
    const template = templates.find(({ id }) => id === templateId);
    fill(equipmentFrom(template, form.getValues()), `Applied ${template.name}`);
  };

  return (
    <>
      <SideBySide>
        <Button
          label="Apply template"
          onPress={() =>
            templates.length > 0
              ? setChoosing(true)
              : showToast(
                  'Add one first, under Templates on the project’s screen',
                )
          }
        />
        <Button
          label="Last circuit"
          disabled={!lastNames}
          onPress={() => fill(last, lastNames)}
        />
      </SideBySide>
      {isChoosing && (
        <OptionSheet
          title="Templates"
          options={sortNaturally(templates).map(template => ({
            ...template,
            detail: describeEquipment(template),
          }))}
          onPick={applyTemplate}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
};

export default Shortcuts;
