import { useNavigation, useRoute } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { Pressable } from 'react-native';
import { useSelector } from 'react-redux';
import { counted, dotted } from '../../domain/wording.js';
import { TOUCH_TARGET, space } from '../theme/measures.js';
import Icon from './Icon.js';
import Text from './Text.js';

const UnsentBar = () => {
  const styles = useStyles();
  const navigation = useNavigation();
  const route = useRoute();
  const unsent = useSelector(({ uploads }) => uploads.photos.length);
  const failed = useSelector(
    ({ uploads }) =>
      uploads.photos.filter(({ state }) => state === 'failed').length,
  );

  if (unsent === 0 || route.name === 'Unsent') {
    return null;
  }
  const color = failed > 0 ? 'caution' : 'onPlate';
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Unsent')}
      style={({ pressed }) => [styles.bar, pressed && styles.pressed]}
    >
      <Icon
        name={failed > 0 ? 'cloud-alert' : 'cloud-upload-outline'}
        color={color}
      />
      <Text kind="label" color={color} style={styles.words}>
        {dotted(
          counted(unsent, 'unsent photo'),
          failed > 0 && `${failed} failed`,
        )}
      </Text>
      <Icon name="chevron-right" color={color} />
    </Pressable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    backgroundColor: colors.platePressed,
  },
  pressed: { backgroundColor: colors.plate },
  words: { flex: 1 },
}));

export default UnsentBar;
