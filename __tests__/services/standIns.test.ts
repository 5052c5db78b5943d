import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { getAuth, signInWithCustomToken } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { FIREBASE_OPTIONS } from '../../dev/addresses';
import { onEmulators } from '../../dev/onEmulators';
import { localServer } from '../../dev/stack/localServer';
import { localCardEntry } from '../../dev/standIns/cardEntry';
import { localMediaStore } from '../../dev/standIns/mediaStore';
import { localPushGateway } from '../../dev/standIns/pushGateway';
import { SECOND } from '../../domain/time';
import { transact } from '../../functions/src/core/server';
import { notify } from '../../functions/src/notifications/notify';
import { closeClients } from '../support/client';
import {
  mediaContract,
  paymentContract,
  pushContract,
  senderContract,
} from '../support/contracts';

const server = localServer();
const { sms, payments, media } = server.providers;

const signedIn = async () => {
  const userId = randomUUID();
  const app = initializeApp(FIREBASE_OPTIONS, userId);
  const backend = onEmulators({
    auth: getAuth(app),
    db: getFirestore(app),
    functions: getFunctions(app),
  });
  await signInWithCustomToken(
    backend.auth,
    await server.auth.createCustomToken(userId),
  );
  return { userId, backend };
};

afterAll(closeClients);

senderContract(() => ({
  sender: sms,
  to: '+971500000009',
  received: sms.letters,
}));

paymentContract(() => ({
  processor: payments,
  entryThat: behaviour =>
    localCardEntry(
      async () => ({ pays: 'succeed', declines: 'decline' })[behaviour],
    ),
}));

mediaContract(async () => {
  const { userId, backend } = await signedIn();
  const failures = [];
  return {
    userId,
    vault: media,
    store: localMediaStore(backend.auth, () => failures.pop()),
    failNextUpload: () => failures.push(true),
  };
});

pushContract(async () => {
  const { userId, backend } = await signedIn();
  let show;
  const shown = new Promise(resolve => (show = (_, alert) => resolve(alert)));
  return {
    shown,
    gateway: localPushGateway(backend, { ask: async () => true, show }),
    notify: code =>
      transact({ ...server, now: () => Date.now() + SECOND }, async work =>
        notify(work, { userId, code, refId: 'one', params: {} }),
      ),
  };
});
