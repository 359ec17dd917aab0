import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getVersion } from 'react-native-device-info';
import { connection } from './connection.js';
import { files } from './files.js';
import GoogleMap from './GoogleMap.js';
import { links } from './links.js';
import { location } from './location.js';
import { permissions } from './permissions.js';
import { photoPicker } from './photoPicker.js';
import { resizer } from './resizer.js';
import { settings } from './settings.js';
import { shareSheet } from './shareSheet.js';

export const deviceServices = {
  storage: createAsyncStorage('lampwalk'),
  connection,
  permissions,
  location,
  photoPicker,
  resizer,
  files,
  shareSheet,
  links,
  appVersion: getVersion(),
  // Google's map crashes the app when it has no key.
  MapView: settings.mapsKey ? GoogleMap : null,
};
