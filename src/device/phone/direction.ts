import { I18nManager } from 'react-native';
import Restart from 'react-native-restart';
import type { Direction } from '../device';

/** Android saves the direction in the background, and a restart kills the process. */
const SAVE_DELAY_MS = 300;

export const direction: Direction = I18nManager.isRTL ? 'rtl' : 'ltr';

/** If the last restart was for this direction and didn't bring it, another won't. */
const restartOnceFor = async (wanted: Direction): Promise<void> => {
  if ((await Restart.getReason()) !== wanted) {
    Restart.restart(wanted);
  }
};

export const restartIn = (wanted: Direction): void => {
  // Without allowRTL(false), a phone set to Arabic would stay mirrored.
  I18nManager.allowRTL(wanted === 'rtl');
  I18nManager.forceRTL(wanted === 'rtl');
  if (wanted !== direction) {
    setTimeout(() => restartOnceFor(wanted), SAVE_DELAY_MS);
  }
};
