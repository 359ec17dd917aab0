import { ScrollView, StyleSheet } from 'react-native';
import { column, space } from '../theme/measures.js';

/** A padded column of sections that scrolls. */
const Scroll = ({ style, children }) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.content, style]}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { ...column, padding: space.lg, gap: space.lg },
});

export default Scroll;
