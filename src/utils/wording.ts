import 'intl-pluralrules';
import { createInstance, type TFunction } from 'i18next';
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

  t: TFunction;
  format: Formats;
  errorText(error: unknown): string;
  problemText(problem: Problem | undefined): string | undefined;
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: false,
  resources: {
    en: { translation: TRANSLATIONS.en },
    ar: { translation: TRANSLATIONS.ar },
  },
  initAsync: false,
  // React Native shows text as text, so there is nothing to escape for.
  interpolation: { escapeValue: false },
});
/** Every row of a list asks for the same fixed texts, and a look-up isn't cheap. */
const remembering = (translate: TFunction): TFunction => {
  const known = new Map<string, string>();
  const lookUp = translate as (key: string, options?: object) => string;
  return ((key: string, options?: object) => {
    if (!options && !known.has(key)) {
      known.set(key, lookUp(key));
    }
    return options ? lookUp(key, options) : known.get(key);
  }) as TFunction;
};

export const wordingWith = (translate: TFunction, locale: Locale): Wording => {
  const t = remembering(translate);
  const format = createFormats(locale, t);

  return {
    locale,
    isRTL: DIRECTIONS[locale] === 'rtl',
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

export const createWording = (locale: Locale): Wording =>
  wordingWith(i18n.getFixedT(locale), locale);
