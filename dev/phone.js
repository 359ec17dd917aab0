import { getReactNativePersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import app from '../app.json';
import App from '../src/App.js';
import { deviceServices } from '../src/device/deviceServices.js';
import { openLocalFirebase } from './localFirebase.js';

const services = {
  ...deviceServices,
  crashReporter: { report: error => console.error(error) },
  firebase: openLocalFirebase({
    persistence: getReactNativePersistence(deviceServices.storage),
  }),
};

const Root = () => <App services={services} />;

AppRegistry.registerComponent(app.name, () => Root);
