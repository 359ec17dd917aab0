import { getReactNativePersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import app from './app.json';
import { openFirebase } from './src/api/openFirebase.js';
import App from './src/App.js';
import { startCrashReporter } from './src/device/crashReporter.js';
import { deviceServices } from './src/device/deviceServices.js';
import { settings } from './src/device/settings.js';

const services = {
  // First, so that it sees a failure in any of the others.
  crashReporter: startCrashReporter(),
  ...deviceServices,
  firebase: openFirebase({
    options: settings.firebase,
    persistence: getReactNativePersistence(deviceServices.storage),
  }),
};

const Root = () => <App services={services} />;

AppRegistry.registerComponent(app.name, () => Root);
