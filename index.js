import { getReactNativePersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import app from './app.json';
import { createMediaStore } from './src/api/media/createMediaStore.js';
import { openFirebase } from './src/api/openFirebase.js';
import App from './src/App.js';
import { startCrashReporter } from './src/device/crashReporter.js';
import { deviceServices } from './src/device/deviceServices.js';
import { settings } from './src/device/settings.js';

// First, so that it sees a failure in any of the others.
const crashReporter = startCrashReporter();

const firebase = openFirebase({
  options: settings.firebase,
  persistence: getReactNativePersistence(deviceServices.storage),
});

const services = {
  ...deviceServices,
  crashReporter,
  firebase,
  mediaStore: createMediaStore({ firebase, baseUrl: settings.mediaUrl }),
};

const Root = () => <App services={services} />;

AppRegistry.registerComponent(app.name, () => Root);
