import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

const CENTRE = { x: 0.5, y: 0.5 };
const FIRST_DRAW_MS = 500;

const GoogleMarker = ({ lat, lng, label, onPress, view }) => {
  // The map shows a snapshot of the view. Tracking retakes it all the time,
  // which is too slow to leave on, but without it the first may be blank.
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), FIRST_DRAW_MS);
    return () => clearTimeout(timer);
  }, []);

  const marker = useRef(null);
  const press = () => {
    // A tap opens the title in a bubble, which would stay until the next tap.
    marker.current.hideCallout();
    onPress?.();
  };

  return (
    <Marker
      ref={marker}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTRE}
      // For screen readers: accessibilityLabel never reaches Google's marker.
      title={label}
      tracksViewChanges={!drawn}
      stopPropagation
      onPress={press}
    >
      <View collapsable={false}>{view}</View>
    </Marker>
  );
};

export default GoogleMarker;
