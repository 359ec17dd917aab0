import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import App from '../../src/App.js';
import { openLocalFirebase } from '../localFirebase.js';
import { createPhone } from '../standIns/createPhone.js';
import { createDownloadingShareSheet } from './downloadingShareSheet.js';
import Switches from './Switches.js';

const phone = createPhone();
phone.links.launchUrl = new URLSearchParams(window.location.search).get('link');
// For the browser's console, and for the scripts that drive the preview.
window.phone = phone;

const services = {
  ...phone,
  storage: createAsyncStorage('lampwalk'),
  shareSheet: createDownloadingShareSheet(phone.files),
  crashReporter: { report: error => console.error(error) },
  firebase: openLocalFirebase({ persistence: browserLocalPersistence }),
};

createRoot(document.getElementById('app')).render(<App services={services} />);
createRoot(document.getElementById('switches')).render(
  <Switches phone={phone} />,
);
