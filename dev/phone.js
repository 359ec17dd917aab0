import { getReactNativePersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import app from '../app.json';
import { createMediaStore } from '../src/api/media/createMediaStore.js';
import App from '../src/App.js';
import { deviceServices } from '../src/device/deviceServices.js';
import { localUrl } from './local.js';
import { openLocalFirebase } from './localFirebase.js';

const firebase = openLocalFirebase({
  persistence: getReactNativePersistence(deviceServices.storage),
});

const services = {
  ...deviceServices,
  crashReporter: { report: error => console.error(error) },
  firebase,
  mediaStore: createMediaStore({ firebase, baseUrl: localUrl('media') }),
};

const Root = () => <App services={services} />;

AppRegistry.registerComponent(app.name, () => Root);
