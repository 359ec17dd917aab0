import { Text as NativeText } from 'react-native';
import useColors from '../hooks/useColors.js';
import { type } from '../theme/type.js';

const Text = ({ kind = 'body', color = 'ink', style, ...props }) => (
  <NativeText
    {...props}
    style={[type[kind], { color: useColors()[color] }, style]}
  />
);

export default Text;
