import { useEffect, useImperativeHandle, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

const DRAG_FROM_PX = 6;

const MapSheet = ({ view, markers = [], pin, worker, dark, style }) => {
  const { region, moveTo, tap } = view;
  const [size, setSize] = useState({ width: 400, height: 400 });
  const [touch, setTouch] = useState(null);

  const stretch = 1 / Math.cos((region.latitude * Math.PI) / 180);
  const scaleIn = ({ width, height }) =>
    Math.min(
      width / region.longitudeDelta,
      height / (region.latitudeDelta * stretch),
    );
  const perLng = scaleIn(size);
  const perLat = perLng * stretch;
  const at = ({ lat, lng }) => [
    styles.spot,
    {
      left: size.width / 2 + (lng - region.longitude) * perLng,
      top: size.height / 2 - (lat - region.latitude) * perLat,
    },
  ];
  const fromCentre = (x, y) => ({
    lat: region.latitude - y / perLat,
    lng: region.longitude + x / perLng,
  });

  // As the real map does, it widens the region to its own shape, and says so.
  const fit = ({ nativeEvent: { layout } }) => {
    setSize(layout);
    const scale = scaleIn(layout);
    moveTo({
      ...region,
      longitudeDelta: layout.width / scale,
      latitudeDelta: layout.height / scale / stretch,
    });
  };

  const release = ({ nativeEvent: { pageX, pageY } }) => {
    const [x, y] = [touch.pageX - pageX, touch.pageY - pageY];
    if (Math.hypot(x, y) < DRAG_FROM_PX) {
      tap?.(
        fromCentre(
          touch.locationX - size.width / 2,
          touch.locationY - size.height / 2,
        ),
      );
    } else {
      const { lat, lng } = fromCentre(x, y);
      moveTo({ ...region, latitude: lat, longitude: lng });
    }
  };

  const zoom = ({ deltaY }) => {
    const scale = deltaY > 0 ? 1.25 : 0.8;
    moveTo({
      ...region,
      latitudeDelta: region.latitudeDelta * scale,
      longitudeDelta: region.longitudeDelta * scale,
    });
  };

  return (
    <View
      style={[style, styles.sheet, dark && styles.night]}
      onLayout={fit}
      onStartShouldSetResponder={() => true}
      onResponderGrant={event => setTouch({ ...event.nativeEvent })}
      onResponderRelease={release}
      onWheel={zoom}
    >
      <Text style={styles.caption}>
        Map stand-in: drag to move, scroll to zoom
      </Text>
      {markers.map(marker => (
        <Pressable
          key={marker.key}
          role="button"
          aria-label={marker.label}
          style={at(marker)}
          onPress={marker.onPress}
        >
          {marker.view}
        </Pressable>
      ))}
      {[
        [worker, styles.worker],
        [pin, styles.pin],
      ].map(
        ([spot, look], key) =>
          spot && (
            <View key={key} style={[at(spot), styles.inert]}>
              <View style={[styles.dot, look]} />
            </View>
          ),
      )}
    </View>
  );
};

/**
 * A blank map with the props of the real one. `open` holds the maps that are
 * mounted, oldest first, each as `{ region, moveTo, tap, pin }`.
 */
export const createMap = location => {
  const open = [];

  const MapView = ({
    initialRegion,
    onRegionChange,
    onPress,
    showsWorker,
    ref,
    ...props
  }) => {
    const [region, setRegion] = useState(initialRegion);
    const [view] = useState({});
    const moveTo = next => {
      setRegion(next);
      onRegionChange?.(next);
    };
    Object.assign(view, { region, moveTo, tap: onPress, pin: props.pin });

    useImperativeHandle(ref, () => view);
    useEffect(() => {
      open.push(view);
      return () => open.splice(open.indexOf(view), 1);
    }, [view]);

    return (
      <MapSheet
        {...props}
        view={view}
        worker={showsWorker && location.position}
      />
    );
  };

  return Object.assign(MapView, { open });
};

const styles = StyleSheet.create({
  sheet: { overflow: 'hidden', backgroundColor: '#E9EEE3', userSelect: 'none' },
  night: { backgroundColor: '#27313A' },
  caption: { margin: 6, fontSize: 11, color: '#76827A' },
  spot: {
    position: 'absolute',
    width: 48,
    height: 48,
    margin: -24,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inert: { pointerEvents: 'none' },
  dot: { borderWidth: 3, borderColor: 'white', borderRadius: 14 },
  worker: { width: 18, height: 18, backgroundColor: '#1A73E8' },
  pin: {
    width: 28,
    height: 28,
    top: -18,
    borderBottomRightRadius: 0,
    backgroundColor: '#D93025',
    transform: [{ rotate: '45deg' }],
  },
});
