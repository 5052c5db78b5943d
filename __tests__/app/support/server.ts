// Firebase and Sentry are never loaded, so nothing can reach a network.
import { memorySource } from '../../../domain/guide/__tests__/memorySource';

export const server = { userId: null, documents: {}, answers: {}, calls: [] };

const mockServer = server;
const mockCollection = name => server.documents[name] ?? [];
const mockSource = {
  read: (query, ...rest) =>
    memorySource(mockCollection(query.collection)).read(query, ...rest),
  count: query => memorySource(mockCollection(query.collection)).count(query),
};
const mockReadDoc = async (_, name, id) =>
  mockCollection(name).find(item => item.id === id) ?? null;
const mockListener = (answer, next) => {
  const timer = setTimeout(() => answer.then(next));
  return () => clearTimeout(timer);
};

jest.mock('../../../src/services/firestore/read', () => ({
  sourceOf: () => mockSource,
  readDoc: mockReadDoc,
}));
jest.mock('../../../src/services/firestore/watch', () => ({
  watchRows: (_, query, size, { next }) =>
    mockListener(mockSource.read(query, size, null), next),
  watchDoc: (_, name, id, { next }) =>
    mockListener(mockReadDoc(_, name, id), next),
}));

jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }));
jest.mock('firebase/app', () => ({ initializeApp: jest.fn() }));
jest.mock('firebase/auth', () => ({
  getReactNativePersistence: jest.fn(),
  initializeAuth: jest.fn(),
  connectAuthEmulator: jest.fn(),
  onAuthStateChanged: (_, listener) => {
    listener(mockServer.userId ? { uid: mockServer.userId } : null);
    return () => {};
  },
}));
jest.mock('firebase/firestore', () => ({
  initializeFirestore: jest.fn(),
  memoryLocalCache: jest.fn(),
  memoryEagerGarbageCollector: jest.fn(),
  connectFirestoreEmulator: jest.fn(),
  enableNetwork: jest.fn(),
  disableNetwork: jest.fn(),
  arrayRemove: jest.fn(),
  doc: jest.fn(),
  updateDoc: jest.fn(),
  writeBatch: () => ({ update: jest.fn().mockReturnThis(), commit: jest.fn() }),
}));
jest.mock('firebase/functions', () => ({
  getFunctions: jest.fn(),
  connectFunctionsEmulator: jest.fn(),
  httpsCallable: (_, name) => async input => {
    mockServer.calls.push([name, input]);
    return { data: mockServer.answers[name] };
  },
}));
