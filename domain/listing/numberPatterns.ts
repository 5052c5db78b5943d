export const NUMBER_PATTERNS = [
  'allAlike',
  'run',
  'palindrome',
  'round',
  'alternating',
  'repeating',
] as const;

export type NumberPattern = (typeof NUMBER_PATTERNS)[number];

const PATTERN_TESTS: Record<NumberPattern, (digits: string) => boolean> = {
  allAlike: digits => /^(\d)\1+$/.test(digits),
  run: digits =>
    digits.length >= 3 &&
    ('0123456789'.includes(digits) || '9876543210'.includes(digits)),
  palindrome: digits =>
    digits.length >= 3 && digits === [...digits].reverse().join(''),
  round: digits => /^[1-9]0+$|000$/.test(digits),
  alternating: digits => /^(\d)(?!\1)(\d)(\1\2)+\1?$/.test(digits),
  repeating: digits => /(\d)\1\1/.test(digits),
};

/** The part that collectors judge: a mobile number's follows its 05X prefix. */
export const collectableDigits = (digits: string): string =>
  /^05\d{8}$/.test(digits) ? digits.slice(3) : digits;

export const patternsOf = (digits: string): NumberPattern[] =>
  NUMBER_PATTERNS.filter(pattern =>
    PATTERN_TESTS[pattern](collectableDigits(digits)),
  );
