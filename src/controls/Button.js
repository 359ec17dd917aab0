import { makeStyles } from '@rneui/themed';
import { ActivityIndicator, Pressable } from 'react-native';
import useColors from '../hooks/useColors.js';
import {
  MAIN_ACTION_HEIGHT,
  TOUCH_TARGET,
  outline,
  space,
} from '../theme/measures.js';
import Icon from './Icon.js';
import Text from './Text.js';

const LABEL_COLORS = { main: 'onBright', plain: 'ink', danger: 'danger' };

/** `kind` is `main` (one to a screen), `plain` or `danger`. */
const Button = ({
  label,
  kind = 'plain',
  icon,
  busy = false,
  disabled = false,
  style,
  onPress,
  ...props
}) => {
  const styles = useStyles();
  const colors = useColors();
  const color = disabled ? 'muted' : LABEL_COLORS[kind];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      {...props}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[kind],
        disabled && styles.disabled,
        pressed && styles.pressed,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !busy && <Icon name={icon} color={color} />}
      <Text kind="action" color={color} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  button: {
    ...outline,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  main: {
    minHeight: MAIN_ACTION_HEIGHT,
    backgroundColor: colors.signal,
    borderColor: colors.onBright,
  },
  plain: { backgroundColor: colors.panel, borderColor: colors.ink },
  danger: { backgroundColor: colors.panel, borderColor: colors.danger },
  disabled: {
    backgroundColor: colors.ground,
    borderColor: colors.edge,
    borderStyle: 'dashed',
  },
  pressed: { opacity: 0.6 },
  label: { flexShrink: 1, textAlign: 'center' },
}));

export default Button;
