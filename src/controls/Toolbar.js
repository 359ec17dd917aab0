import { makeStyles } from '@rneui/themed';
import { Pressable, View } from 'react-native';
import { MAIN_ACTION_HEIGHT, column, space } from '../theme/measures.js';
import Icon from './Icon.js';
import Text from './Text.js';

/** `items` are `{ label, icon, onPress }`. One that has `selected` is a tab. */
const Toolbar = ({ items, style }) => {
  const styles = useStyles();

  return (
    <View style={[styles.plate, style]}>
      <View style={styles.items}>
        {items.map(({ label, icon, selected, onPress }) => {
          const color = selected ? 'signal' : 'onPlateMuted';
          return (
            <Pressable
              key={label}
              role={selected === undefined ? 'button' : 'tab'}
              aria-label={label}
              aria-selected={selected}
              onPress={() => onPress?.()}
              style={({ pressed }) => [
                styles.item,
                selected && styles.selected,
                pressed && styles.pressed,
              ]}
            >
              <Icon name={icon} color={color} />
              <Text
                kind="plate"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  plate: { backgroundColor: colors.plate },
  items: { ...column, flexDirection: 'row' },
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MAIN_ACTION_HEIGHT,
    minHeight: MAIN_ACTION_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
  },
  selected: { backgroundColor: colors.platePressed },
  pressed: { opacity: 0.6 },
  label: { letterSpacing: 0 },
}));

export default Toolbar;
