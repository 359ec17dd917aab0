import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { createMediaStore } from '../../src/api/media/createMediaStore.js';
import App from '../../src/App.js';
import { localUrl } from '../local.js';
import { openLocalFirebase } from '../localFirebase.js';
import { createPhone } from '../standIns/createPhone.js';
import { createMap } from '../standIns/map.js';
import { createDownloadingShareSheet } from './downloadingShareSheet.js';
import { drawPhotos } from './drawnPhotos.js';
import { showFilesByUrl } from './showFiles.js';
import Switches from './Switches.js';
import { withTrouble } from './withTrouble.js';

const phone = createPhone();
phone.links.launchUrl = new URLSearchParams(window.location.search).get('link');
// For the browser's console, and for the scripts that drive the preview.
window.phone = phone;

showFilesByUrl(phone.files);
drawPhotos().then(photos => {
  phone.photoPicker.selection = photos;
});

const firebase = openLocalFirebase({ persistence: browserLocalPersistence });
phone.mediaStore.stepMs = 0;

const services = {
  ...phone,
  MapView: createMap(phone.location),
  storage: createAsyncStorage('lampwalk'),
  shareSheet: createDownloadingShareSheet(phone.files),
  crashReporter: { report: error => console.error(error) },
  firebase,
  mediaStore: withTrouble(
    createMediaStore({ firebase, baseUrl: localUrl('media') }),
    phone.mediaStore,
  ),
};

createRoot(document.getElementById('app')).render(<App services={services} />);
createRoot(document.getElementById('switches')).render(
  <Switches phone={phone} />,
);
