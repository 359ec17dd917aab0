import { makeStyles } from '@rneui/themed';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  View,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space } from '../theme/measures.js';
import IconButton from './IconButton.js';
import Text from './Text.js';

const ROW_HEIGHT = 72;

/**
 * A panel over the foot of the screen. A List has no height of its own, so a
 * sheet that holds one is told its `rowCount`, and takes what room it can.
 */
const Sheet = ({ title, rowCount, onClose, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const height =
    rowCount && (rowCount + 1) * ROW_HEIGHT * fontScale + insets.bottom;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          onPress={onClose}
          style={[styles.outside, { minHeight: insets.top + space.lg }]}
        />
        <View style={[styles.sheet, { height, paddingBottom: insets.bottom }]}>
          <View style={styles.plate}>
            <Text
              role="heading"
              kind="title"
              color="onPlate"
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton
              label="Close"
              icon="close"
              color="onPlate"
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flex: 1 },
  sheet: { ...column, flexShrink: 1, backgroundColor: colors.ground },
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingLeft: space.lg,
    backgroundColor: colors.plate,
    borderTopWidth: 3,
    borderColor: colors.signal,
  },
  title: { flex: 1, paddingVertical: space.sm },
}));

export default Sheet;
