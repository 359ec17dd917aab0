import { View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import useColors from '../hooks/useColors.js';

const ProgressBar = ({ label, fraction }) => {
  const colors = useColors();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <Bar
        progress={fraction}
        animated={false}
        width={null}
        height={12}
        borderRadius={0}
        color={colors.signal}
        unfilledColor={colors.panel}
        borderColor={colors.ink}
      />
    </View>
  );
};

export default ProgressBar;
