import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { Pressable } from 'react-native';
import { TOUCH_TARGET, outline, space } from '../theme/measures.js';
import Field from './form/Field.js';
import Icon from './Icon.js';
import OptionSheet from './OptionSheet.js';
import Text from './Text.js';

/** A choice from a list of any length. `options` are `{ id, name, detail }`. */
const Picker = ({
  label,
  options,
  value,
  placeholder,
  disabled = false,
  error,
  onPick,
}) => {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const picked = value && options.find(option => option.id === value);
  const shown = picked ? picked.name : placeholder;

  return (
    <Field label={label} error={error}>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [
          styles.box,
          disabled && styles.disabled,
          error && styles.invalid,
          pressed && styles.pressed,
        ]}
      >
        <Text color={picked ? 'ink' : 'muted'} style={styles.value}>
          {shown}
        </Text>
        {!disabled && <Icon name="chevron-down" />}
      </Pressable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onPick={onPick}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  box: {
    ...outline,
    minHeight: TOUCH_TARGET + 2 * outline.borderWidth,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: colors.panel,
    borderColor: colors.edge,
  },
  disabled: { backgroundColor: colors.ground, borderStyle: 'dashed' },
  invalid: { borderColor: colors.danger },
  pressed: { backgroundColor: colors.pressed },
  value: { flex: 1 },
}));

export default Picker;
