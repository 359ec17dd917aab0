import { Platform } from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  checkMultiple,
  openSettings,
  requestMultiple,
} from 'react-native-permissions';

// The system's photo pickers and Android's camera app need no permission.
const NEEDED = Platform.select({
  android: {
    // Android ignores a request for the precise location alone.
    location: [
      PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
      PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    ],
    camera: [],
    photos: [],
  },
  ios: {
    location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
    camera: [PERMISSIONS.IOS.CAMERA],
    photos: [],
  },
});

const refusals = results =>
  Object.values(results).filter(result => result !== RESULTS.GRANTED);

export const permissions = {
  check: async name => {
    const [refusal] = refusals(await checkMultiple(NEEDED[name]));
    if (!refusal) {
      return 'granted';
    }
    // The library's DENIED means that the system may still ask.
    return refusal === RESULTS.DENIED ? 'askable' : 'denied';
  },
  request: async name => {
    const [refusal] = refusals(await requestMultiple(NEEDED[name]));
    return refusal ? 'denied' : 'granted';
  },
  openSettings: () => openSettings('application'),
};
