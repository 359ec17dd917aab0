import { makeStyles } from '@rneui/themed';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { outline, space } from '../theme/measures.js';
import Text from './Text.js';

// Above a footer that stands on the tab bar, so the main action stays in reach.
const CLEAR_OF_FOOTER = 156;

/** Confirms something that worked. A failure needs a Notice, which stays. */
export const showToast = message => {
  Toast.show({ text1: message });
  AccessibilityInfo.announceForAccessibility(message);
};

const Message = ({ text }) => (
  <Text kind="strong" color="ground" style={useStyles().message}>
    {text}
  </Text>
);

const LOOKS = {
  success: ({ text1 }) => (text1 ? <Message text={text1} /> : null),
};

const Toasts = () => (
  <Toast
    config={LOOKS}
    position="bottom"
    visibilityTime={2500}
    bottomOffset={useSafeAreaInsets().bottom + CLEAR_OF_FOOTER}
  />
);

const useStyles = makeStyles(({ colors }) => ({
  message: {
    ...outline,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.ink,
    borderColor: colors.ground,
  },
}));

export default Toasts;
