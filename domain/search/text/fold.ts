import { plainText } from '../../input/text';

/** Accents, Arabic vowel marks, the hamza that NFD splits off, and tatweel. */
const MARKS = /[\u0300-\u036f\u064b-\u065f\u0670]|\u0640/g;
const APOSTROPHES = /['’`]/g;

const SAME_LETTER: Record<string, string> = {
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ٱ: 'ا',
  ک: 'ك',
  گ: 'ج',
  چ: 'ج',
  ڤ: 'ف',
  پ: 'ب',
};
const LETTER_VARIANTS = new RegExp(
  `[${Object.keys(SAME_LETTER).join('')}]`,
  'g',
);

/** One spelling for text that differs only in case, marks or letter variants. */
export const fold = (text: string): string =>
  plainText(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(MARKS, '')
    .replace(APOSTROPHES, '')
    .replace(LETTER_VARIANTS, letter => SAME_LETTER[letter] ?? letter);

export const isArabic = (text: string): boolean => /[ء-ي]/.test(text);

/** Parts `2br` and `patrol2020`, but not `v8`, `4×4`, `150k` or a mask like `77xx7`. */
export const partNumbers = (folded: string): string =>
  folded
    .replace(/\b4[*×]4\b(?![*×])/g, '4x4')
    .replace(/\b(\d+)([a-wyz][a-z]|m2\b)/g, '$1 $2')
    .replace(/([a-z]{2}[a-wyz])(\d{3}|\d+[,k])/g, '$1 $2');

export const foldedWords = (text: string): string[] =>
  partNumbers(fold(text)).match(/[a-z0-9]+|[ء-ي]+/g) ?? [];

const BROKEN_PLURALS = new Map([
  ['شقق', 'شقه'],
  ['فلل', 'فيلا'],
  ['بيوت', 'بيت'],
  ['منازل', 'منزل'],
  ['اراضي', 'ارض'],
  ['مكاتب', 'مكتب'],
  ['ابراج', 'برج'],
  ['مواقف', 'موقف'],
  ['مسابح', 'مسبح'],
  ['حدايق', 'حديقه'],
  ['مقاعد', 'مقعد'],
  ['ابواب', 'باب'],
  ['حوادث', 'حادث'],
  ['اقساط', 'قسط'],
  ['ارقام', 'رقم'],
]);

const arabicStem = (word: string): string => {
  const bare = word.replace(/^(?:[وب]?ال|لل)(?=...)/, '');
  return (BROKEN_PLURALS.get(bare) ?? bare).replace(/(...)(?:ات|ه)$/, '$1');
};

const englishStem = (word: string): string =>
  word.endsWith('s')
    ? word.replace(/(...)ies$/, '$1y').replace(/([a-z]{2}[^\dsui])s$/, '$1')
    : word;

/** A folded word without its article and its plural or feminine ending. */
export const stem = (word: string): string =>
  isArabic(word) ? arabicStem(word) : englishStem(word);

/** The distinct words by which a title is found. */
export const titleWords = (title: string): string[] => [
  ...new Set(foldedWords(title).map(stem)),
];
