import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/measures.js';
import Text from '../Text.js';

/** A label above a control, and its error below. */
const Field = ({ label, error, children }) => (
  <View style={styles.field}>
    <Text kind="label">{label}</Text>
    {children}
    {error && (
      <Text role="alert" aria-live="polite" kind="label" color="danger">
        {error.message}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({ field: { gap: space.xs } });

export default Field;
