import { useController } from 'react-hook-form';
import { isGone } from '../../../domain/records/checkSave.js';
import { KINDS, kindNamedBy } from '../../../domain/records/kinds.js';
import { sortNaturally } from '../../../domain/text.js';
import { capitalised } from '../../../domain/wording.js';
import useRecords from '../../hooks/useRecords.js';
import Picker from '../Picker.js';

const NONE = { id: null, name: 'None' };

/**
 * Picks the station, cabinet or circuit that the field `name` links to, from
 * those in `parentId` if the kind has a parent. It follows teammates' changes.
 */
const LinkField = ({ name, parentId, onChanged }) => {
  const kind = kindNamedBy(name);
  const { noun, parent } = KINDS[kind];
  const { field } = useController({ name });
  const list = useRecords(kind);

  const records = list.rows.filter(
    row => !isGone(row) && (!parent || row[parent] === parentId),
  );
  const isDeleted =
    list.fresh && field.value && !records.some(({ id }) => id === field.value);

  const placeholder = () => {
    if (!list.loaded) {
      return 'Not loaded yet';
    }
    if (parent && !parentId) {
      return `Choose a ${KINDS[kindNamedBy(parent)].noun} first`;
    }
    return records.length === 0 ? 'None in the power network' : 'None';
  };

  return (
    <Picker
      label={capitalised(noun)}
      options={[
        ...sortNaturally(records).map(row => ({
          ...row,
          detail: row.code ?? row.phase,
        })),
        NONE,
      ]}
      value={field.value}
      placeholder={isDeleted ? 'Deleted' : placeholder()}
      disabled={records.length === 0 && !field.value}
      error={
        isDeleted
          ? { message: `This ${noun} was deleted. Choose another.` }
          : undefined
      }
      onPick={id => {
        if (id !== field.value) {
          field.onChange(id);
          onChanged?.();
        }
      }}
    />
  );
};

export default LinkField;
