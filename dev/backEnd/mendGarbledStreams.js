import { getApps, onLog } from 'firebase/app';
import {
  disableNetwork,
  enableNetwork,
  getFirestore,
} from 'firebase/firestore';

/**
 * Now and then the Firestore emulator garbles the gRPC stream that clients in
 * Node listen on. They take that for overload, and stay away for a minute or
 * more. This reconnects them at once. Phones and browsers do not use gRPC.
 */
export const mendGarbledStreams = () =>
  onLog(({ message }) => {
    if (message.includes('Received message larger than max')) {
      for (const db of getApps().map(app => getFirestore(app))) {
        Promise.allSettled([disableNetwork(db), enableNetwork(db)]);
      }
    }
  });
