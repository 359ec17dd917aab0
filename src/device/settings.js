import { Platform } from 'react-native';
import Config from 'react-native-config';

/** The build's .env. A debug build may have none of it. */
export const settings = {
  firebase: {
    apiKey: Config.FIREBASE_API_KEY,
    projectId: Config.FIREBASE_PROJECT_ID,
  },
  mediaUrl: Config.MEDIA_URL,
  mapsKey: Platform.select({
    android: Config.GOOGLE_MAPS_ANDROID_KEY,
    ios: Config.GOOGLE_MAPS_IOS_KEY,
  }),
};
