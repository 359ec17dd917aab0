import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { space } from '../theme/measures.js';

const NARROWEST = 136;

/** Equal columns that stack when large text leaves them no room. */
const SideBySide = ({ children }) => {
  const flexBasis = NARROWEST * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});

export default SideBySide;
