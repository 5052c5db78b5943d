import type { InitialState } from '@react-navigation/native';
import {
  type FC,
  type PropsWithChildren,
  useEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { Locale } from '../../domain/locale';
import { launchStore } from '../services/storage/stores';
import { DIRECTIONS, i18n, type Wording, wordingWith } from '../utils/wording';
import { useEnvironment } from './EnvironmentContext';
import { strictContext } from './strictContext';

interface LocaleValue extends Wording {
  /** Restarts the app in the other direction, on the same screens. */
  switchLocale(locale: Locale, resume: InitialState | null): Promise<void>;
}

const [LocaleContext, useWording] = strictContext<LocaleValue>('The locale');

export { useWording };

export const LocaleProvider: FC<PropsWithChildren> = ({ children }) => {
  const { device } = useEnvironment();
  const store = launchStore();
  const chosen = useSyncExternalStore(
    store.subscribe,
    () => store.peek()?.locale,
  );
  const locale = chosen ?? (device.direction === 'rtl' ? 'ar' : 'en');

  // The phone's own language may have changed since the user chose one.
  useEffect(() => {
    void store.read().then(launch => {
      if (launch.locale && DIRECTIONS[launch.locale] !== device.direction) {
        device.restartIn(DIRECTIONS[launch.locale]);
      }
    });
  }, [device, store]);

  // Called once, here: in every component it would make a screen slow to open.
  const { t } = useTranslation('translation', { i18n, lng: locale });
  const value = useMemo<LocaleValue>(
    () => ({
      ...wordingWith(t, locale),
      switchLocale: async (next, resume) => {
        await store.update(launch => ({ ...launch, locale: next, resume }));
        device.restartIn(DIRECTIONS[next]);
      },
    }),
    [device, locale, store, t],
  );

  return chosen === undefined ? null : (
    <LocaleContext value={value}>{children}</LocaleContext>
  );
};
