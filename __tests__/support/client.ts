import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, setLogLevel } from 'firebase/firestore';
import { HOST, PORTS } from '../../dev/addresses';
import { openFirestore } from '../../src/services/firestore/open';

// Tests provoke refusals on purpose.
setLogLevel('silent');

/** The app's side of a project, under its rules, as a guest or as the given user. */
export const clientOf = (projectId, userId?, port = PORTS.firestore) => {
  const db = openFirestore(initializeApp({ projectId }, crypto.randomUUID()));
  connectFirestoreEmulator(db, HOST, port, {
    mockUserToken: userId && { sub: userId },
  });
  return {
    db,
    auth: {
      authStateReady: async () => {},
      currentUser: userId && { uid: userId },
    },
  };
};

/** A source that tallies its reads as Firestore bills them: at least one a query. */
export const counted = source => {
  const tally = {
    reads: 0,
    read: async (...args) => {
      const rows = await source.read(...args);
      tally.reads += Math.max(1, rows.length);
      return rows;
    },
  };
  return tally;
};

export const closeClients = () => Promise.all(getApps().map(deleteApp));
