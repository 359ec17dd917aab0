import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import useOnline from '../hooks/useOnline.js';
import { space } from '../theme/measures.js';
import Icon from './Icon.js';
import Text from './Text.js';

const OfflineBanner = () => {
  const styles = useStyles();

  return useOnline() ? null : (
    <View accessible role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" color="onBright" size={20} />
      <Text kind="label" color="onBright" style={styles.message}>
        Offline. Saving is paused.
      </Text>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    backgroundColor: colors.caution,
  },
  message: { flexShrink: 1 },
}));

export default OfflineBanner;
