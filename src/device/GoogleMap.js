import { useImperativeHandle, useRef } from 'react';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import GoogleMarker from './GoogleMarker.js';
import { properRegion, regionWithin } from './mapRegion.js';

const MOVE_MS = 300;

const spotOf = ({ nativeEvent: { coordinate } }) => ({
  lat: coordinate.latitude,
  lng: coordinate.longitude,
});

const GoogleMap = ({
  initialRegion,
  onRegionChange,
  onPress,
  markers = [],
  pin,
  showsWorker,
  dark,
  style,
  ref,
}) => {
  const map = useRef(null);
  const readyMap = useRef(null);
  const shownRegion = useRef(initialRegion);
  const earlyMove = useRef(null);
  const scheme = dark ? 'dark' : 'light';

  // Until the map is ready, Android drops a move, and iOS may have no size to
  // fit it to.
  const moveTo = region => {
    const isReady = readyMap.current === map.current;
    earlyMove.current = isReady ? null : region;
    if (isReady) {
      map.current.animateToRegion(region, MOVE_MS);
    }
  };
  useImperativeHandle(ref, () => ({ moveTo }));

  const report = region => {
    // A map that is not laid out yet has no width.
    if (region.longitudeDelta > 0) {
      shownRegion.current = region;
      onRegionChange?.(region);
    }
  };

  const start = () => {
    readyMap.current = map.current;
    // The map shows more than `initialRegion`, and may say so only once moved.
    // The request fails only for a map that has gone meanwhile.
    map.current.getMapBoundaries().then(
      bounds => report(regionWithin(bounds)),
      () => {},
    );
    if (earlyMove.current) {
      moveTo(earlyMove.current);
    }
  };

  const press = event => onPress?.(spotOf(event));

  return (
    <MapView
      // Android reads the scheme only when it creates the map.
      key={scheme}
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={style}
      userInterfaceStyle={scheme}
      initialRegion={shownRegion.current}
      showsUserLocation={showsWorker}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={start}
      onRegionChangeComplete={region => report(properRegion(region))}
      onPress={press}
      onPoiClick={press}
    >
      {markers.map(({ key, ...marker }) => (
        <GoogleMarker key={key} {...marker} />
      ))}
      {pin && (
        <Marker
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          zIndex={1}
          draggable
          stopPropagation
          onDragEnd={event => pin.onMove(spotOf(event))}
        />
      )}
    </MapView>
  );
};

export default GoogleMap;
