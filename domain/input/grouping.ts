import { plainText } from './text';

const grouped = (digits: string): string =>
  digits.replace(/\B(?=(\d{3})+$)/g, ',');

const commasIn = (text: string): number => text.split(',').length - 1;

/** Whether one text is the other with a single character added. */
const isOneMore = (longer: string, shorter: string): boolean =>
  [...longer].some(
    (_, index) => longer.slice(0, index) + longer.slice(index + 1) === shorter,
  );

/**
 * Groups a whole number as it is typed. Only commas that this put there are moved:
 * one that the user typed may be a decimal mark, so it is left for the check.
 */
export const regrouped = (before: string, after: string): string => {
  const text = plainText(after);
  const digits = text.replace(/,/g, '');
  if (!/^[1-9]\d{0,14}$/.test(digits)) {
    return after;
  }
  const editsOurs =
    before === grouped(before.replace(/,/g, '')) &&
    commasIn(text) <= commasIn(before) &&
    (isOneMore(text, before) || isOneMore(before, text));
  return commasIn(text) === 0 || editsOurs ? grouped(digits) : after;
};
