import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import useColors from '../hooks/useColors.js';
import { TOUCH_TARGET, outline, space } from '../theme/measures.js';
import { type } from '../theme/type.js';

/** A box to type in. `trailing` is a control at its end. */
const Input = ({ label, invalid, trailing, onBlur, ...props }) => {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);

  return (
    <View
      style={[styles.box, focused && styles.focused, invalid && styles.invalid]}
    >
      <TextInput
        aria-label={label}
        autoCorrect={false}
        placeholderTextColor={colors.muted}
        {...props}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[styles.input, props.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  box: {
    ...outline,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.panel,
    borderColor: colors.edge,
  },
  focused: {
    borderColor: colors.ink,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.ink,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    ...type.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 96,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
}));

export default Input;
