import 'intl-pluralrules';
import { createInstance, type i18n, type TFunction } from 'i18next';
import { type ErrorCode, Refusal } from '../../domain/calls/errors';
import type { Problem } from '../../domain/input/checks';
import type { Locale } from '../../domain/locale';
import { TRANSLATIONS } from '../constants/translations';
import type { Direction } from '../device/device';
import { createFormats, type Formats } from './format';

export const DIRECTIONS: Record<Locale, Direction> = { en: 'ltr', ar: 'rtl' };

/** All that it takes to put something into one language. */
export interface Wording {
  locale: Locale;
  isRTL: boolean;
  i18n: i18n;
  t: TFunction;
  format: Formats;
  errorText(error: unknown): string;
  problemText(problem: Problem | undefined): string | undefined;
}

export const createWording = (locale: Locale): Wording => {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    resources: { [locale]: { translation: TRANSLATIONS[locale] } },
    initAsync: false,
    // React Native shows text as text, so there is nothing to escape for.
    interpolation: { escapeValue: false },
  });
  const { t } = instance;
  const format = createFormats(locale, t);

  return {
    locale,
    isRTL: DIRECTIONS[locale] === 'rtl',
    i18n: instance,
    t,
    format,
    errorText: error => {
      const { code, details } =
        error instanceof Refusal ? error : new Refusal('unknown');
      // A newer server can refuse with a code that this app has no words for.
      const keys: `errors.${ErrorCode}`[] = [
        `errors.${code}`,
        'errors.unknown',
      ];
      return t(keys, { max: details.max, seconds: details.seconds });
    },
    problemText: problem => {
      const figure =
        problem?.code === 'year-out-of-range' ? String : format.number;
      return (
        problem &&
        t(`problems.${problem.code}`, {
          min: figure(problem.min ?? 0),
          max: figure(problem.max ?? 0),
        })
      );
    },
  };
};
