import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { createClusters } from '../../../domain/map/clusters.js';
import {
  WIDE_VIEW,
  regionAround,
  regionAt,
  zoomedTo,
} from '../../../domain/map/regions.js';
import { pointName } from '../../../domain/pointList.js';
import Button from '../../controls/Button.js';
import List from '../../controls/List.js';
import Notice from '../../controls/Notice.js';
import Sheet from '../../controls/Sheet.js';
import ThemedMap from '../../controls/ThemedMap.js';
import useGps from '../../hooks/useGps.js';
import { space } from '../../theme/measures.js';
import ClusterMark from './ClusterMark.js';
import PointRow from './PointRow.js';
import StatusMark from './StatusMark.js';

const PointMap = ({ points, onOpen, onRegion }) => {
  const { width } = useWindowDimensions();
  const map = useRef(null);
  const [markersFor] = useState(createClusters);
  const [region, setRegion] = useState(() =>
    points.length > 0 ? regionAround(points) : WIDE_VIEW,
  );
  const [onOneSpot, setOnOneSpot] = useState(null);
  const gps = useGps(fix => map.current.moveTo(regionAt(fix)));

  const findWorkerIfEmpty = useEffectEvent(
    () => points.length === 0 && gps.locate(),
  );
  useEffect(() => {
    findWorkerIfEmpty();
  }, []);

  useEffect(() => {
    onRegion(region);
  }, [onRegion, region]);

  const openCluster = ({ lat, lng, open }) => {
    const { zoom, points: inCluster } = open();
    if (inCluster) {
      setOnOneSpot(inCluster);
    } else {
      map.current.moveTo(zoomedTo(region, width, { lat, lng, zoom }));
    }
  };

  const markers = markersFor(points, region, width).map(marker => {
    const { lat, lng, point, count } = marker;
    return point
      ? {
          lat,
          lng,
          key: `${point.id} ${point.status}`,
          label: `${pointName(point)}, ${point.status}`,
          view: <StatusMark status={point.status} />,
          onPress: () => onOpen(point),
        }
      : {
          lat,
          lng,
          key: `${count} at ${lat} ${lng}`,
          label: `${count} points`,
          view: <ClusterMark count={count} />,
          onPress: () => openCluster(marker),
        };
  });

  const openFromSheet = point => {
    setOnOneSpot(null);
    onOpen(point);
  };

  return (
    <View style={styles.frame}>
      <ThemedMap
        ref={map}
        initialRegion={region}
        markers={markers}
        showsWorker={gps.permission.granted}
        onRegionChange={setRegion}
      />
      <View style={styles.overlay}>
        {gps.problem && <Notice message={gps.problem.message} />}
        {!gps.permission.denied && (
          <Button
            label="Me"
            aria-label="Centre on my position"
            icon="crosshairs-gps"
            busy={gps.busy}
            style={styles.locate}
            onPress={gps.locate}
          />
        )}
      </View>
      {onOneSpot && (
        <Sheet
          title="Points on this spot"
          rowCount={onOneSpot.length + 1}
          onClose={() => setOnOneSpot(null)}
        >
          <List
            rows={onOneSpot}
            renderRow={point => (
              <PointRow point={point} onPress={() => openFromSheet(point)} />
            )}
          />
        </Sheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end' },
  overlay: { gap: space.sm, padding: space.lg, pointerEvents: 'box-none' },
  locate: { alignSelf: 'flex-end' },
});

export default PointMap;
