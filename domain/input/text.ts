const EASTERN_DIGITS = /[٠-٩۰-۹]/g;
const INVISIBLE_MARKS =
  /[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

/** Both Arabic digit blocks start at a multiple of 16. */
const latinDigit = (digit: string): string => String(digit.charCodeAt(0) % 16);

/** Typed or pasted text, ready to parse: Latin digits, no direction marks. */
export const plainText = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(INVISIBLE_MARKS, '')
    .replace(EASTERN_DIGITS, latinDigit)
    .trim();

export const isBlank = (text: string): boolean => plainText(text) === '';

/** Digits without the spaces, dashes and brackets that people group them with. */
export const ungrouped = (text: string): string =>
  plainText(text).replace(/[\s()\u2010-\u2015-]/g, '');
