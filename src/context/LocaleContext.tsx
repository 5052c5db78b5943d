import type { InitialState } from '@react-navigation/native';
import {
  type FC,
  type PropsWithChildren,
  useEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Locale } from '../../domain/locale';
import { launchStore } from '../services/storage/stores';
import { createWording, DIRECTIONS, type Wording } from '../utils/wording';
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

  const value = useMemo<LocaleValue>(
    () => ({
      ...createWording(locale),
      switchLocale: async (next, resume) => {
        await store.update(launch => ({ ...launch, locale: next, resume }));
        device.restartIn(DIRECTIONS[next]);
      },
    }),
    [device, locale, store],
  );

  return chosen === undefined ? null : (
    <LocaleContext value={value}>
      <I18nextProvider i18n={value.i18n}>{children}</I18nextProvider>
    </LocaleContext>
  );
};
