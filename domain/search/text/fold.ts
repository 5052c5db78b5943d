import { plainText } from '../../input/text';

/** One spelling for text that differs only in case, marks or letter variants. */
export const fold = (text: string): string => plainText(text).toLowerCase();

/** The distinct words by which a title is found. */
export const titleWords = (title: string): string[] => [
  ...new Set(fold(title).match(/[a-z0-9ء-ي]+/g)),
];
