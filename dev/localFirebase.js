import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { openFirebase } from '../src/api/openFirebase.js';
import { HOST, PORTS, PROJECT_ID, localUrl } from './local.js';

/** The app's Firebase handles, pointed at the local emulators. */
export const openLocalFirebase = ({ persistence, name }) => {
  const firebase = openFirebase({
    options: { projectId: PROJECT_ID, apiKey: 'local' },
    persistence,
    name,
  });
  connectAuthEmulator(firebase.auth, localUrl('auth'), {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.db, HOST, PORTS.firestore);
  connectLiteEmulator(firebase.liteDb, HOST, PORTS.firestore);
  connectFunctionsEmulator(firebase.functions, HOST, PORTS.functions);
  return firebase;
};
