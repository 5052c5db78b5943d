import { readAmount } from './amount';
import { isBlank } from './text';

export type ProblemCode =
  | 'required'
  | 'invalid'
  | 'too-short'
  | 'too-long'
  | 'not-a-number'
  | 'ambiguous-number'
  | 'not-whole'
  | 'out-of-range'
  | 'year-out-of-range'
  | 'fraction-of-fils'
  | 'digits-only'
  | 'code-length'
  | 'plate-number'
  | 'permit-required'
  | 'city-outside-emirate'
  | 'pin-required'
  | 'pin-outside-uae'
  | 'contact-required'
  | 'photo-required'
  | 'too-many-photos'
  | 'too-many-videos'
  | 'video-too-long'
  | 'min-above-max';

/** What is wrong with one field. It is translated where it is shown. */
export interface Problem {
  code: ProblemCode;
  min?: number;
  max?: number;
}

export type Problems<Key extends string = string> = Partial<
  Record<Key, Problem>
>;

export type Checked<Value> =
  | { value: Value; problem?: undefined }
  | { value?: undefined; problem: Problem };

export type CheckedForm<Value, Key extends string = string> =
  | { value: Value; problems?: undefined }
  | { value?: undefined; problems: Problems<Key> };

export const refused = (
  code: ProblemCode,
  limits?: Omit<Problem, 'code'>,
): Checked<never> => ({
  problem: { code, ...limits },
});

export const isMissing = (raw: unknown): boolean =>
  raw === undefined ||
  raw === null ||
  (typeof raw === 'string' && isBlank(raw));

interface Limits {
  min: number;
  max: number;
}

/** Free text is kept as typed, apart from the space around it. */
export const checkText = (
  raw: string,
  { min, max }: Limits,
): Checked<string> => {
  const text = raw.trim();
  if (text.length > max) {
    return refused('too-long', { max });
  }
  if (isBlank(text)) {
    return min > 0 ? refused('required') : { value: '' };
  }
  return text.length < min ? refused('too-short', { min }) : { value: text };
};

export const checkLine = (raw: string, limits: Limits): Checked<string> =>
  checkText(raw.replace(/\s+/g, ' '), limits);

/** Takes a number, or the text that someone typed for one. */
export const checkNumber = (
  raw: unknown,
  { min, max }: Limits,
): Checked<number> => {
  if (isMissing(raw)) {
    return refused('required');
  }
  const reading = typeof raw === 'string' ? readAmount(raw) : { value: raw };
  if ('problem' in reading) {
    const negative = /^\s*[-−]\s*[\d٠-٩]/.test(String(raw));
    return negative
      ? refused('out-of-range', { min, max })
      : refused(reading.problem);
  }
  const { value } = reading;
  if (typeof value !== 'number' || Number.isNaN(value)) {
    return refused('not-a-number');
  }
  return value < min || value > max
    ? refused('out-of-range', { min, max })
    : { value };
};

export const checkInteger = (raw: unknown, limits: Limits): Checked<number> => {
  const checked = checkNumber(raw, limits);
  return checked.problem || Number.isInteger(checked.value)
    ? checked
    : refused('not-whole');
};

/** Every value of a form, or every problem with it. */
export const checkAll = <Value extends object>(checks: {
  [Key in keyof Value]: Checked<Value[Key]>;
}): CheckedForm<Value, keyof Value & string> => {
  const entries = Object.entries<Checked<unknown>>(checks);
  const failed = entries.filter(([, checked]) => checked.problem);
  return failed.length > 0
    ? {
        problems: Object.fromEntries(
          failed.map(([key, { problem }]) => [key, problem]),
        ) as Problems<keyof Value & string>,
      }
    : {
        value: Object.fromEntries(
          entries.map(([key, { value }]) => [key, value]),
        ) as Value,
      };
};
