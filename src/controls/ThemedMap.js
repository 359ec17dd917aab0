import { useTheme } from '@rneui/themed';
import { StyleSheet } from 'react-native';
import useServices from '../hooks/useServices.js';

/** Fills its parent. Show it only where the services have a `MapView`. */
const ThemedMap = props => {
  const { MapView } = useServices();
  const { mode } = useTheme().theme;

  return (
    <MapView
      {...props}
      dark={mode === 'dark'}
      style={StyleSheet.absoluteFill}
    />
  );
};

export default ThemedMap;
