import { StyleSheet, View } from 'react-native';
import Icon from '../../controls/Icon.js';
import Text from '../../controls/Text.js';
import { column, space } from '../../theme/measures.js';

const Nameplate = () => (
  <View style={styles.plate}>
    <Icon name="post-lamp" color="signal" size={52} />
    <View style={styles.words}>
      <Text
        role="heading"
        kind="brand"
        color="onPlate"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        Lampwalk
      </Text>
      <Text kind="detail" color="onPlateMuted">
        Street and office lighting
      </Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  plate: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  words: { flex: 1 },
});

export default Nameplate;
