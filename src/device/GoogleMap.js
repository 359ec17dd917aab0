import { useImperativeHandle, useRef } from 'react';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import GoogleMarker from './GoogleMarker.js';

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
  const shownRegion = useRef(initialRegion);
  const wantedRegion = useRef(null);
  const scheme = dark ? 'dark' : 'light';

  const moveTo = region => {
    wantedRegion.current = region;
    map.current.animateToRegion(region, MOVE_MS);
  };
  useImperativeHandle(ref, () => ({ moveTo }));

  // Android drops a move that comes before the map is ready.
  const repeatEarlyMove = () => {
    if (wantedRegion.current) {
      moveTo(wantedRegion.current);
    }
  };

  const finishMove = region => {
    shownRegion.current = region;
    wantedRegion.current = null;
    onRegionChange?.(region);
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
      onMapReady={repeatEarlyMove}
      onRegionChangeComplete={finishMove}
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
