import type { FirebaseApp } from 'firebase/app';
import {
  type Firestore,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';

// By default the SDK keeps 40 MB of documents, and goes through them before each query.
// The app never reads from there, so each search would only be slower than the last.
const localCache = memoryLocalCache({
  garbageCollector: memoryEagerGarbageCollector(),
});

export const openFirestore = (app: FirebaseApp): Firestore =>
  initializeFirestore(app, { localCache });
