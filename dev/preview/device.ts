import type { Device } from '../../src/device/device';
import type { Backend } from '../../src/services/backend';
import { localCardEntry } from '../standIns/cardEntry';
import { localMediaStore } from '../standIns/mediaStore';
import { localPushGateway } from '../standIns/pushGateway';
import { DrawnMap } from './DrawnMap';
import { browserFiles } from './files';
import { handOff } from './handOffs';
import { BrowserPicture, BrowserVideo } from './mediaViews';
import { pickFiles, stillFrom } from './picker';
import { readSwitch } from './switches';

const DIRECTION_KEY = 'preview.direction';
const DUBAI_MARINA = { lat: 25.0805, lng: 55.1403 };

export const browserDevice = (backend: Backend): Device => {
  const direction =
    window.localStorage.getItem(DIRECTION_KEY) ??
    (navigator.language.startsWith('ar') ? 'rtl' : 'ltr');
  return {
    Picture: BrowserPicture,
    VideoPlayer: BrowserVideo,
    PinMap: DrawnMap,
    pickMedia: async request =>
      readSwitch('photos') === 'denied' ? 'denied' : pickFiles(request),
    videoThumbnail: stillFrom,
    files: browserFiles,
    locate: async () =>
      readSwitch('location') === 'denied' ? 'denied' : DUBAI_MARINA,
    direction: direction === 'rtl' ? 'rtl' : 'ltr',
    restartIn: next => {
      window.localStorage.setItem(DIRECTION_KEY, next);
      window.location.reload();
    },
    openLink: url => handOff(`Open ${url}`).then(() => true),
    openSettings: () => handOff('Open the system settings'),
    share: message => handOff(`Share ${message}`),
    reportCrash: (error, area) => console.warn(`Crash report (${area})`, error),
    mediaStore: localMediaStore(
      backend.auth,
      () => readSwitch('upload') === 'fail',
    ),
    pushGateway: localPushGateway(backend, {
      ask: async () => readSwitch('alerts') === 'allowed',
      show: (_, { title, body }) => handOff(`Alert ${title}: ${body}`),
    }),
    cardEntry: localCardEntry(async () => readSwitch('card')),
  };
};
