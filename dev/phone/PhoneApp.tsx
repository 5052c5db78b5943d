import type { FC } from 'react';
import { App } from '../../App';
import type { Device } from '../../src/device/device';
import { phoneDevice } from '../../src/device/phone';
import { connect } from '../../src/services/connect';
import { APP_SETTINGS, FIREBASE_OPTIONS, REGION } from '../addresses';
import { onEmulators } from '../onEmulators';
import { localMediaStore } from '../standIns/mediaStore';
import { localPushGateway } from '../standIns/pushGateway';
import { documentFolderStore } from './documentFolderStore';
import { notifeeDisplay } from './notifeeDisplay';
import { testCardEntry } from './testCardEntry';

const backend = onEmulators(connect(FIREBASE_OPTIONS, REGION));

const device: Device = {
  ...phoneDevice,
  mediaStore: documentFolderStore(
    localMediaStore(backend.auth),
    phoneDevice.files,
  ),
  pushGateway: localPushGateway(backend, notifeeDisplay()),
  cardEntry: testCardEntry,
};

/** The real phone adapters, against the emulators, with stand-ins for the providers. */
export const PhoneApp: FC = () => (
  <App backend={backend} device={device} settings={APP_SETTINGS} />
);
