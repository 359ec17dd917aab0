import { HOST, PORTS, PROJECT_ID } from '../local.js';

// Import this before anything from server/: the Admin SDK reads these as it
// starts, and child processes inherit them.
Object.assign(process.env, {
  GCLOUD_PROJECT: process.env.EMULATED_PROJECT ?? PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
});
