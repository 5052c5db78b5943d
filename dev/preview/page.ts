import { I18nManager, TextInput } from 'react-native';
import { FONTS } from '../../src/constants/typography';
import type { Direction } from '../../src/device/device';
import { nextPaint } from '../../src/utils/nextPaint';

/** Supplies what a phone has and react-native-web lacks, and gives the app's element. */
export const preparePage = (direction: Direction): HTMLElement => {
  const isRTL = direction === 'rtl';
  document.documentElement.lang = isRTL ? 'ar' : 'en';
  document.documentElement.dir = direction;
  Object.assign(I18nManager, { isRTL });
  Object.assign(TextInput.State, {
    currentlyFocusedInput: TextInput.State.currentlyFocusedField,
  });

  for (const font of new Set(Object.values(FONTS).flatMap(Object.values))) {
    document.fonts.add(new FontFace(font, `url(/fonts/${font}.ttf)`));
  }
  const panel = document.getElementById('panel') as HTMLIFrameElement;
  new ResizeObserver(() => {
    if (panel.offsetWidth > 0) {
      panel.src ||= '/panel';
    }
  }).observe(panel);

  // On a phone, what is hidden from a screen reader can't take focus either.
  const phone = document.getElementById('phone') as HTMLElement;
  const refresh = (): void =>
    phone
      .querySelectorAll<HTMLElement>(
        '[inert]:not([aria-hidden=true]), div[aria-hidden=true]:not([inert], [style*="display: none"])',
      )
      .forEach(element => (element.inert = !element.inert));
  new MutationObserver(() => nextPaint().then(refresh)).observe(phone, {
    subtree: true,
    childList: true,
    attributeFilter: ['aria-hidden'],
  });
  return phone;
};
