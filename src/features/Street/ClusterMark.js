import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import Text from '../../controls/Text.js';
import { outline, space } from '../../theme/measures.js';

const ClusterMark = ({ count }) => (
  <View style={useStyles().mark}>
    <Text kind="label" color="onPlate" maxFontSizeMultiplier={1.3}>
      {count < 1000 ? count : `${Math.round(count / 100) / 10}k`}
    </Text>
  </View>
);

const useStyles = makeStyles(({ colors }) => ({
  mark: {
    ...outline,
    minWidth: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: 19,
    backgroundColor: colors.plate,
    borderColor: colors.onPlate,
  },
}));

export default ClusterMark;
