import { makeStyles } from '@rneui/themed';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space } from '../theme/measures.js';

/**
 * The frame of every screen: a dark plate, the content, and a footer under the
 * thumb. It keeps them clear of the system's bars and of the keyboard.
 */
const Page = ({ plate, footer, aboveTabs = false, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const paddingBottom = aboveTabs ? 0 : insets.bottom;

  return (
    // Android draws edge to edge and does not resize either, so both pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={styles.page}
    >
      <View style={[styles.plate, sides, { paddingTop: insets.top }]}>
        {plate}
      </View>
      <View style={[styles.content, sides]}>{children}</View>
      <View style={[footer && styles.foot, sides, { paddingBottom }]}>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.ground },
  plate: {
    backgroundColor: colors.plate,
    borderBottomWidth: 3,
    borderColor: colors.signal,
  },
  content: { flex: 1 },
  foot: { borderTopWidth: 1, borderColor: colors.rule },
  footer: {
    ...column,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));

export default Page;
