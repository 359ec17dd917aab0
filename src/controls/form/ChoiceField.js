import { useController } from 'react-hook-form';
import Keys from '../Keys.js';
import Field from './Field.js';

/** An `optional` choice is cleared by tapping it again. */
const ChoiceField = ({ name, label, choices, optional = false }) => {
  const { field, fieldState } = useController({ name });

  return (
    <Field label={label} error={fieldState.error}>
      <Keys
        label={label}
        choices={choices}
        value={field.value}
        onChoose={choice =>
          field.onChange(optional && choice === field.value ? null : choice)
        }
      />
    </Field>
  );
};

export default ChoiceField;
