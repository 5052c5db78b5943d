import { isArabic } from '../search/text/fold';

// Keys join a name's folded words, so `landcruiser` and `land cruiser` agree.

const ARTICLE = /^(?:al|el)$|^ال(?=..)/;

export const withoutArticles = (words: readonly string[]): string =>
  words.map(word => word.replace(ARTICLE, '')).join('');

const LATIN_LETTERS = new Map(
  Object.entries({
    ايه: 'a',
    بي: 'b',
    سي: 'c',
    دي: 'd',
    اي: 'eia',
    اف: 'f',
    جي: 'gj',
    اتش: 'h',
    كي: 'k',
    ال: 'l',
    ام: 'm',
    ان: 'n',
    كيو: 'q',
    ار: 'r',
    اس: 's',
    تي: 't',
    يو: 'u',
    في: 'v',
    اكس: 'x',
    زد: 'z',
  }),
);

/** Each doubtful letter multiplies the keys. */
const MOST_SPELT_LETTERS = 4;

/** The Latin keys that a name spelt out in Arabic can mean: `ال اكس 570`. */
export const speltKeys = (words: readonly string[]): string[] =>
  words.reduce(
    (keys, word) => {
      const letters = /^\d+$/.test(word)
        ? [word]
        : (LATIN_LETTERS.get(word) ?? '').split('');
      return letters.flatMap(letter => keys.map(key => key + letter));
    },
    words.length <= MOST_SPELT_LETTERS ? [''] : [],
  );

const TRIMS: readonly (readonly [RegExp, string])[] = [
  [/^([a-z]{1,2})[1-7]\d0[dehlst]?$/, '$1##0'], // E300, LX570
  [/^([a-z]{2,3})\d{2,3}[des]?$/, '$1#'], // GLE53, GLE450
  [/^([a-z]63)s$/, '$1'], // C63S
  [/^m?(\d)[1-6]\d(?:[cx]?i|l[ide]|il|[de])$/, '$1##i'], // 320i, 740Li
  [/^(\d)[1-6][0358]$/, '$1##'], // 320
];

/** The catalogue's aliases that would cover this trim name. */
export const trimKeys = (key: string): string[] =>
  TRIMS.filter(([trim]) => trim.test(key)).map(([trim, alias]) =>
    key.replace(trim, alias),
  );

/** Arabic writes a foreign name with any long vowels, and its g as ج, غ or ق. */
const arabicSound = (key: string): string =>
  (key.charAt(0) + key.slice(1).replace(/[اوي](?!$)/g, ''))
    .replace(/[غق]/g, 'ج')
    .replace(/ه$/, 'ا');

/** English writes an Arabic name with any vowels, doubled letters and final h. */
const latinSound = (key: string): string =>
  key
    .replace(/[aei]h$/, 'a')
    .replace(/[ae][iy]|[ey]/g, 'i')
    .replace(/o/g, 'u')
    .replace(/q/g, 'k')
    .replace(/([a-z])\1+/g, '$1');

/** One key for the ways of writing a name in the other language's letters. */
export const soundKey = (key: string): string =>
  isArabic(key) ? arabicSound(key) : latinSound(key);

/** Whether one letter was added, dropped, changed or swapped with the next. */
export const isOneSlipApart = (a: string, b: string): boolean => {
  if (Math.abs(a.length - b.length) > 1) {
    return false;
  }
  let at = 0;
  while (at < a.length && a[at] === b[at]) {
    at += 1;
  }
  const agreeAfter = (inA: number, inB: number): boolean =>
    a.slice(at + inA) === b.slice(at + inB);
  return (
    !/\d/.test(a.charAt(at) + b.charAt(at)) &&
    (agreeAfter(1, 1) ||
      agreeAfter(1, 0) ||
      agreeAfter(0, 1) ||
      (a[at] === b[at + 1] && a[at + 1] === b[at] && agreeAfter(2, 2)))
  );
};
