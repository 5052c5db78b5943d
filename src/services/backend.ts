import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

/** The Firebase project that an entry point has connected to. */
export interface Backend {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}
