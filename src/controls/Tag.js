import { StyleSheet } from 'react-native';
import useColors from '../hooks/useColors.js';
import { outline } from '../theme/measures.js';
import Text from './Text.js';

const Tag = ({ label, color = 'ink' }) => (
  <Text
    kind="plate"
    color={color}
    style={[styles.tag, { borderColor: useColors()[color] }]}
  >
    {label}
  </Text>
);

const styles = StyleSheet.create({
  tag: { ...outline, borderWidth: 1, paddingHorizontal: 6, paddingVertical: 2 },
});

export default Tag;
