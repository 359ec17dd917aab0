import { makeStyles } from '@rneui/themed';
import { Pressable, View } from 'react-native';
import Icon from '../controls/Icon.js';
import Text from '../controls/Text.js';
import { MAIN_ACTION_HEIGHT, column, space } from '../theme/measures.js';

const ICONS = {
  Projects: 'clipboard-text',
  Export: 'export-variant',
  Settings: 'cog',
};

// The navigator's own bar is too low for a gloved thumb, and cannot grow with its text.
const TabBar = ({ state, navigation, insets }) => {
  const styles = useStyles();

  return (
    <View style={[styles.plate, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ name }, index) => {
          const selected = index === state.index;
          const color = selected ? 'signal' : 'onPlateMuted';
          return (
            <Pressable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={({ pressed }) => [
                styles.tab,
                selected && styles.selected,
                pressed && styles.pressed,
              ]}
            >
              <Icon name={ICONS[name]} color={color} />
              <Text
                kind="plate"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {name}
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
  tabs: { ...column, flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: MAIN_ACTION_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderTopWidth: 3,
    borderColor: colors.plate,
  },
  selected: { borderColor: colors.signal },
  pressed: { backgroundColor: colors.platePressed },
  label: { letterSpacing: 0 },
}));

export default TabBar;
