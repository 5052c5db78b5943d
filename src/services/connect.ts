import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import type { Backend } from './backend';
import { openFirestore } from './firestore/open';

// Auth can be initialised again only with the very same persistence.
const persistence = getReactNativePersistence(createAsyncStorage('auth'));

/** Connects a phone to a Firebase project. The user stays signed in between launches. */
export const connect = (options: FirebaseOptions, region: string): Backend => {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    db: openFirestore(app),
    functions: getFunctions(app, region),
  };
};
