import type { Device } from '../device';
import { reportCrash } from './crashReports';
import { direction, restartIn } from './direction';
import { fileShelf } from './fileShelf';
import { locate } from './locate';
import { openLink, openSettings, share } from './otherApps';
import { pickMedia } from './pickMedia';
import { Picture } from './Picture';
import { PinMap } from './PinMap';
import { VideoPlayer } from './VideoPlayer';
import { videoThumbnail } from './videoThumbnail';

export const phoneDevice: Device = {
  Picture,
  VideoPlayer,
  PinMap,
  pickMedia,
  videoThumbnail,
  files: fileShelf,
  locate,
  direction,
  restartIn,
  openLink,
  openSettings,
  share,
  reportCrash,
};
