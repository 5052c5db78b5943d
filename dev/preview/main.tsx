import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  initializeAuth,
  signInWithCustomToken,
} from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { createRoot } from 'react-dom/client';
import { StyleSheet, View } from 'react-native';
import { App } from '../../App';
import { openFirestore } from '../../src/services/firestore/open';
import { APP_SETTINGS, FIREBASE_OPTIONS, REGION } from '../addresses';
import { onEmulators } from '../onEmulators';
import { browserDevice } from './device';
import { preparePage } from './page';

const app = initializeApp(FIREBASE_OPTIONS);
const backend = onEmulators({
  auth: initializeAuth(app, { persistence: browserLocalPersistence }),
  db: openFirestore(app),
  functions: getFunctions(app, REGION),
});
const device = browserDevice(backend);

/** `?as=seller` skips the code. Only the Auth emulator takes such an unsigned token. */
const signInFromAddress = async (): Promise<void> => {
  const address = new URL(window.location.href);
  const uid = address.searchParams.get('as');
  if (uid) {
    await signInWithCustomToken(backend.auth, JSON.stringify({ uid }));
    address.searchParams.delete('as');
    window.history.replaceState(null, '', address);
  }
};

const styles = StyleSheet.create({ root: { flex: 1 } });

void signInFromAddress().then(() =>
  createRoot(preparePage(device.direction)).render(
    <View style={styles.root} {...{ dir: device.direction }}>
      <App backend={backend} device={device} settings={APP_SETTINGS} />
    </View>,
  ),
);
