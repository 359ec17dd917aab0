import { makeStyles } from '@rneui/themed';
import { Pressable, View } from 'react-native';
import { space } from '../theme/measures.js';
import Icon from './Icon.js';
import Text from './Text.js';

/**
 * A line of a list. `details` are its further lines, of which empty ones are
 * left out. `action` is a control of its own, beside the part that `onPress` has.
 */
const Row = ({
  title,
  details = [],
  icon,
  mark,
  trailing,
  action,
  style,
  onPress,
  ...props
}) => {
  const styles = useStyles();
  const lines = details.filter(Boolean);
  const content = (
    <>
      {icon ? <Icon name={icon} size={28} /> : mark}
      <View style={styles.words}>
        <Text kind="strong">{title}</Text>
        {lines.map((line, at) => (
          <Text key={at} kind="detail" color="muted">
            {line}
          </Text>
        ))}
      </View>
      {trailing}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          {...props}
          onPress={() => onPress()}
          style={({ pressed }) => [
            styles.main,
            style,
            pressed && styles.pressed,
          ]}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible style={[styles.main, style]}>
          {content}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    backgroundColor: colors.panel,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  main: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  pressed: { backgroundColor: colors.pressed },
  words: { flex: 1, gap: 2 },
  action: { justifyContent: 'center', paddingRight: space.sm },
}));

export default Row;
