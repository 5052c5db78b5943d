import { TEST_CARDS } from '../providers/testCards';

/** What the panel can make go wrong. The first option of each is the normal one. */
export const SWITCHES = {
  card: { label: 'Card', options: TEST_CARDS },
  upload: { label: 'Uploads', options: { work: 'Work', fail: 'Fail' } },
  photos: {
    label: 'Camera and photos',
    options: { allowed: 'Allowed', denied: 'Denied' },
  },
  location: {
    label: 'Location',
    options: { allowed: 'Allowed', denied: 'Denied' },
  },
  alerts: {
    label: 'Notifications',
    options: { allowed: 'Allowed', denied: 'Denied' },
  },
};

export type SwitchName = keyof typeof SWITCHES;

export const readSwitch = (name: SwitchName): string =>
  window.localStorage.getItem(`preview.${name}`) ??
  String(Object.keys(SWITCHES[name].options)[0]);

export const writeSwitch = (name: SwitchName, value: string): void =>
  window.localStorage.setItem(`preview.${name}`, value);
