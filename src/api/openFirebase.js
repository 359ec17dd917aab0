import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

export const openFirebase = ({ options, persistence, name }) => {
  const app = initializeApp(options, name);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    // Eager collection drops a person's documents with their last listener, so
    // nothing is left in memory for the next person on this phone.
    db: initializeFirestore(app, {
      localCache: memoryLocalCache({
        garbageCollector: memoryEagerGarbageCollector(),
      }),
    }),
    liteDb: getLiteFirestore(app),
    functions: getFunctions(app, 'us-central1'),
  };
};
