import { useController } from 'react-hook-form';
import Input from '../Input.js';
import Field from './Field.js';

/** Holds the text as typed; the form's schema makes a number of it, if need be. */
const TextField = ({ name, label, onTyped, ...inputProps }) => {
  const { field, fieldState } = useController({ name });

  return (
    <Field label={label} error={fieldState.error}>
      <Input
        {...inputProps}
        ref={field.ref}
        label={label}
        invalid={fieldState.invalid}
        value={String(field.value ?? '')}
        onChangeText={text => {
          field.onChange(text || null);
          onTyped?.();
        }}
        onBlur={field.onBlur}
      />
    </Field>
  );
};

export default TextField;
