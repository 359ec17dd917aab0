import Geolocation from '@react-native-community/geolocation';
import { shareWatch } from './shareWatch.js';

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'playServices',
});

const EVERY_FRESH_FIX = {
  enableHighAccuracy: true,
  maximumAge: 0,
  distanceFilter: 0,
  interval: 1000,
};

const toFix = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  takenAt: timestamp,
});

const toError = ({ code, message, PERMISSION_DENIED }) =>
  Object.assign(new Error(message), {
    code: code === PERMISSION_DENIED ? 'denied' : 'unavailable',
  });

export const location = {
  watch: shareWatch((onFix, onError) => {
    const id = Geolocation.watchPosition(
      position => onFix(toFix(position)),
      failure => onError(toError(failure)),
      EVERY_FRESH_FIX,
    );
    return () => Geolocation.clearWatch(id);
  }),
};
