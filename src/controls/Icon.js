import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import useColors from '../hooks/useColors.js';

/** Always beside words or inside a labelled control, so screen readers skip it. */
const Icon = ({ name, color = 'ink', size = 24 }) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={size}
    color={useColors()[color]}
  />
);

export default Icon;
