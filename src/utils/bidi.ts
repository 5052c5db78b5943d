import type { Direction } from '../device/device';

const ARABIC_LETTER = /[\u0621-\u064A\u066E-\u06D3\uFB50-\uFEFC]/;
const LETTER = new RegExp(`[A-Za-z\\u00C0-\\u052F]|${ARABIC_LETTER.source}`);

export const hasArabic = (text: string): boolean => ARABIC_LETTER.test(text);

/** The direction of the first letter. Digits alone read left to right. */
export const directionOf = (text: string): Direction =>
  hasArabic(LETTER.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr';

/** Keeps someone's words from reordering the sentence that quotes them. */
export const isolate = (text: string): string => `\u2068${text}\u2069`;

/** Keeps the groups of a phone number, a plate or a range in order inside Arabic. */
export const leftToRight = (text: string): string => `\u2066${text}\u2069`;

const SPACED_NUMBER = /\+?[\d٠-٩]+(?:[ -][\d٠-٩]+)+|\+[\d٠-٩]+/g;

export const keepNumbersInOrder = (text: string): string =>
  hasArabic(text) ? text.replace(SPACED_NUMBER, leftToRight) : text;
