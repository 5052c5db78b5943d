import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';
import type { Backend } from './backend';
import type { Stop } from './firestore/watch';

/** Tells react-query and Firestore when the phone is online, and in the foreground. */
export const watchConnectivity = ({ db }: Backend): Stop => {
  // NetInfo would otherwise keep probing a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  // Left alone, Firestore backs off for up to a minute before it tries again.
  const stopFirestore = onlineManager.subscribe(online =>
    online ? enableNetwork(db) : disableNetwork(db),
  );
  const appState = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopNetInfo();
    stopFirestore();
    appState.remove();
  };
};
