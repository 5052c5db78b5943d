import { entriesOf, unique } from '../../collections';
import type { ListingFacts } from '../../listing/listing';
import { collectableDigits } from '../../listing/numberPatterns';
import type { DigitRules, Search } from '../search';
import { titleWords } from '../text/fold';

/** Every mask over this many final digits is indexed, which covers any plate. */
const MASKED_DIGITS = 5;

const MARKS: Record<keyof DigitRules, string> = {
  startsWith: 's:',
  endsWith: 'e:',
  contains: 'c:',
  mask: 'm:',
};

const digitTerm = (rule: keyof DigitRules, value: string): string =>
  MARKS[rule] +
  (rule === 'mask' && value.length > MASKED_DIGITS
    ? `+${value.slice(-MASKED_DIGITS)}`
    : value);

const patternTerm = (pattern: string): string => `p:${pattern}`;

const wordsTerm = (words: string[]): string => [...words].sort().join(' ');

const masksOf = (digits: string): string[] =>
  [...digits.slice(-MASKED_DIGITS)].reduce(
    (masks, digit) => masks.flatMap(mask => [mask + digit, `${mask}X`]),
    [digits.slice(0, -MASKED_DIGITS)],
  );

const prefixesOf = (digits: string): string[] =>
  [...digits].map((_, index) => digits.slice(0, index + 1));

export const numberTerms = ({
  attrs: { digits, numberType = [] },
}: ListingFacts): string[] => {
  if (!digits) {
    return [];
  }
  const suffixes = [...digits].map((_, index) => digits.slice(index));
  const values: Record<keyof DigitRules, string[]> = {
    startsWith: [digits, collectableDigits(digits)].flatMap(prefixesOf),
    endsWith: suffixes,
    contains: suffixes.flatMap(prefixesOf),
    mask: masksOf(digits),
  };
  return unique([
    ...entriesOf(values).flatMap(([rule, all]) =>
      all.map(value => digitTerm(rule, value)),
    ),
    ...numberType.map(patternTerm),
  ]);
};

/** Everything by which a card can be found with one array filter. */
export const termsOf = (listing: ListingFacts): string[] => {
  const words = titleWords(listing.title);
  const pairs = words.flatMap((word, index) =>
    words.slice(index + 1).map(other => wordsTerm([word, other])),
  );
  return [...words, ...pairs, ...numberTerms(listing)];
};

export interface TermChoice {
  anyOf: string[];
  /** Whether the term says all that its part of the search says. */
  exact: boolean;
}

const knownDigits = ({ anyOf }: TermChoice): number =>
  anyOf.join().replace(/\D/g, '').length;

/** The terms that could stand for a search's digits and patterns, rarest first. */
export const numberChoices = ({ digits, choices }: Search): TermChoice[] => [
  ...entriesOf(digits)
    .map(([rule, value]) => ({
      anyOf: [digitTerm(rule, value)],
      exact: rule !== 'mask' || value.length <= MASKED_DIGITS,
    }))
    .sort((a, b) => knownDigits(b) - knownDigits(a)),
  ...(choices.numberType
    ? [{ anyOf: choices.numberType.map(patternTerm), exact: true }]
    : []),
];

export const termChoices = (search: Search): TermChoice[] => {
  const longest = [...search.words]
    .sort((a, b) => b.length - a.length)
    .slice(0, 2);
  return [
    ...numberChoices(search),
    ...(longest.length > 0
      ? [{ anyOf: [wordsTerm(longest)], exact: search.words.length <= 2 }]
      : []),
  ];
};
