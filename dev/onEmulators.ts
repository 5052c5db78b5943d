import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { Backend } from '../src/services/backend';
import { HOST, PORTS } from './addresses';

export const onEmulators = (
  backend: Backend,
  firestorePort = PORTS.firestore,
): Backend => {
  connectAuthEmulator(backend.auth, `http://${HOST}:${PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(backend.db, HOST, firestorePort);
  connectFunctionsEmulator(backend.functions, HOST, PORTS.functions);
  return backend;
};
