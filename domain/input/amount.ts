import { plainText } from './text';

export type AmountReading =
  { value: number } | { problem: 'not-a-number' | 'ambiguous-number' };

const LONGEST_AMOUNT = 40;
const CURRENCY = /aed|dirhams?|dhs?\.?|د\.?\s?[إا]\.?|دراهم|درهم/g;
const AMOUNT =
  /^(\d[\d,. ]*?)\s*(k|m|thousand|million|[أاآ]لا?ف|مليون|ملايين)?$/;
const MILLIONS = /^(m|million|مليون|ملايين)$/;

const PLAIN = /^\d+(\.\d*)?$/;
const GROUPED = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;
const GROUPED_IN_LAKHS = /^[1-9]\d?(,\d{2})+,\d{3}(\.\d*)?$/;
const GROUPED_BY_DOTS = /^[1-9]\d{0,2}(\.\d{3}){2,}$/;
/** 55.000 is 55 to some readers and 55,000 to others. */
const DOT_OR_GROUP = /^[1-9]\d{0,2}\.\d{3}$/;

const decimalText = (figure: string, scaled: boolean): string | null => {
  if (GROUPED_BY_DOTS.test(figure)) {
    return figure.replace(/\./g, '');
  }
  if (DOT_OR_GROUP.test(figure) && !scaled) {
    return null;
  }
  return [PLAIN, GROUPED, GROUPED_IN_LAKHS].some(form => form.test(figure))
    ? figure.replace(/[, ]/g, '')
    : null;
};

/** Reads `55,000`, `AED 55000`, `55k` or `٥٥ ألف`, or says why it cannot. */
export const readAmount = (text: string): AmountReading => {
  const match =
    text.length <= LONGEST_AMOUNT &&
    AMOUNT.exec(
      plainText(text)
        .toLowerCase()
        .replace(CURRENCY, '')
        .replace(/[٬،'’]/g, ',')
        .replace(/٫/g, '.')
        .replace(/\/-\s*$/, '')
        .trim(),
    );
  if (!match) {
    return { problem: 'not-a-number' };
  }
  const [, figure = '', scale] = match;
  const decimal = decimalText(figure, scale !== undefined);
  if (decimal === null) {
    return { problem: 'ambiguous-number' };
  }
  // Scaling in the text keeps 1.1k exact, which multiplying would not.
  const exponent = scale ? (MILLIONS.test(scale) ? 6 : 3) : 0;
  return { value: Number(`${decimal}e${exponent}`) };
};

export const parseAmount = (text: string): number | null => {
  const reading = readAmount(text);
  return 'value' in reading ? reading.value : null;
};
