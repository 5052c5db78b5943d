import type { TFunction } from 'i18next';
import type { Locale } from '../../domain/locale';
import { DAY, HOUR, type Millis, MINUTE } from '../../domain/time';
import { FILS_PER_AED } from '../../domain/wallet/wallet';

/** Phones differ in the digits of `ar-AE`, and Gulf adverts use Latin ones. */
const LANGUAGE_TAGS: Record<Locale, string> = {
  en: 'en-AE',
  ar: 'ar-AE-u-nu-latn',
};

export interface Formats {
  number(value: number): string;
  money(aed: number): string;
  /** Dirhams without the currency, showing fils only when there are some. */
  dirhams(fils: number): string;
  fils(fils: number): string;
  date(time: Millis): string;
  clock(time: Millis): string;
  /** Today, Yesterday or the date. */
  day(time: Millis): string;
  ago(time: Millis): string;
}

export const isSameDay = (one: Millis, other: Millis): boolean =>
  new Date(one).toDateString() === new Date(other).toDateString();

export const createFormats = (locale: Locale, t: TFunction): Formats => {
  const tag = LANGUAGE_TAGS[locale];
  const whole = new Intl.NumberFormat(tag);
  const exact = new Intl.NumberFormat(tag, { minimumFractionDigits: 2 });
  const dates = new Intl.DateTimeFormat(tag, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  const clocks = new Intl.DateTimeFormat(tag, {
    hour: 'numeric',
    minute: '2-digit',
  });
  const dirhams = (fils: number): string =>
    (fils % FILS_PER_AED === 0 ? whole : exact).format(fils / FILS_PER_AED);

  return {
    number: value => whole.format(value),
    money: aed => t('common.money', { amount: whole.format(aed) }),
    dirhams,
    fils: fils => t('common.money', { amount: dirhams(fils) }),
    date: time => dates.format(time),
    clock: time => clocks.format(time),
    day: time => {
      if (isSameDay(time, Date.now())) {
        return t('common.today');
      }
      return isSameDay(time, Date.now() - DAY)
        ? t('common.yesterday')
        : dates.format(time);
    },
    ago: time => {
      const age = Date.now() - time;
      if (age < MINUTE) {
        return t('common.justNow');
      }
      if (age < HOUR) {
        return t('common.minutesAgo', { count: Math.floor(age / MINUTE) });
      }
      return age < DAY
        ? t('common.hoursAgo', { count: Math.floor(age / HOUR) })
        : t('common.daysAgo', { count: Math.floor(age / DAY) });
    },
  };
};
