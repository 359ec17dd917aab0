import { makeStyles } from '@rneui/themed';
import { Pressable, View } from 'react-native';
import { capitalised } from '../../domain/wording.js';
import { TOUCH_TARGET, outline, space } from '../theme/measures.js';
import Text from './Text.js';

/** A short list of choices, each one tap away. */
const Keys = ({ label, choices, value, onChoose }) => {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.keys}>
      {choices.map(choice => (
        <Pressable
          key={choice}
          role="radio"
          aria-checked={choice === value}
          onPress={() => onChoose(choice)}
          style={({ pressed }) => [
            styles.key,
            choices.length > 4 && styles.third,
            choice === value && styles.chosen,
            pressed && styles.pressed,
          ]}
        >
          <Text kind="strong" color={choice === value ? 'ground' : 'ink'}>
            {capitalised(choice)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  key: {
    ...outline,
    flexGrow: 1,
    minWidth: '20%',
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    backgroundColor: colors.panel,
    borderColor: colors.edge,
  },
  third: { minWidth: '28%' },
  chosen: { backgroundColor: colors.ink, borderColor: colors.ink },
  pressed: { opacity: 0.6 },
}));

export default Keys;
