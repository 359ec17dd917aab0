import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/measures.js';
import Text from '../Text.js';

/** A label above a control, and its error below. */
const Field = ({ label, error, children }) => (
  <View style={styles.field}>
    <Text kind="label">{label}</Text>
    {children}
    {error && (
      <View accessible role="alert" aria-live="polite">
        <Text kind="label" color="danger">
          {error.message}
        </Text>
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({ field: { gap: space.xs } });

export default Field;
