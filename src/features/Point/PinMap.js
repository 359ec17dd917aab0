import { makeStyles } from '@rneui/themed';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { WIDE_VIEW, regionAt } from '../../../domain/map/regions.js';
import ThemedMap from '../../controls/ThemedMap.js';
import { outline } from '../../theme/measures.js';

/** Shows no pin until one is placed. It follows a pin that GPS or a search moved. */
const PinMap = ({ lat, lng, source, startRegion, showsWorker, onPlace }) => {
  const styles = useStyles();
  const map = useRef(null);
  const isPlaced = lat !== null;
  const [initialRegion] = useState(
    isPlaced ? regionAt({ lat, lng }) : (startRegion ?? WIDE_VIEW),
  );

  useEffect(() => {
    if (isPlaced && source !== 'map') {
      map.current.moveTo(regionAt({ lat, lng }));
    }
  }, [isPlaced, lat, lng, source]);

  return (
    <View style={styles.frame}>
      <ThemedMap
        ref={map}
        initialRegion={initialRegion}
        pin={isPlaced ? { lat, lng, onMove: onPlace } : null}
        showsWorker={showsWorker}
        onPress={onPlace}
      />
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    ...outline,
    height: 200,
    overflow: 'hidden',
    borderColor: colors.edge,
  },
}));

export default PinMap;
