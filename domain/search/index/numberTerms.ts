import { entriesOf, unique } from '../../collections';
import type { ListingFacts } from '../../listing/listing';
import { collectableDigits } from '../../listing/numberPatterns';
import type { DigitRules, Search } from '../search';
import type { TermChoice, Terms } from './terms';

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

const masksOf = (digits: string): string[] =>
  [...digits.slice(-MASKED_DIGITS)].reduce(
    (masks, digit) => masks.flatMap(mask => [mask + digit, `${mask}X`]),
    [digits.slice(0, -MASKED_DIGITS)],
  );

const prefixesOf = (digits: string): string[] =>
  [...digits].map((_, index) => digits.slice(0, index + 1));

export const numberTerms = ({
  attrs: { digits, numberType = [] },
}: ListingFacts): Pick<Terms, 'tags' | 'masks'> => {
  if (!digits) {
    return { tags: [], masks: [] };
  }
  const suffixes = [...digits].map((_, index) => digits.slice(index));
  const runs = {
    startsWith: [digits, collectableDigits(digits)].flatMap(prefixesOf),
    endsWith: suffixes,
    contains: suffixes.flatMap(prefixesOf),
  };
  return {
    tags: unique([
      ...entriesOf(runs).flatMap(([rule, all]) =>
        all.map(value => digitTerm(rule, value)),
      ),
      ...numberType.map(patternTerm),
    ]),
    masks: masksOf(digits).map(mask => digitTerm('mask', mask)),
  };
};

const knownDigits = ({ anyOf }: TermChoice): number =>
  anyOf.join().replace(/\D/g, '').length;

/** The terms that could stand for a search's digits and patterns, rarest first. */
export const numberChoices = ({ digits, choices }: Search): TermChoice[] => {
  const rules = entriesOf(digits)
    .map(([rule, value]): TermChoice => ({
      kind: rule === 'mask' ? 'masks' : 'tags',
      anyOf: [digitTerm(rule, value)],
      exact: rule !== 'mask' || value.length <= MASKED_DIGITS,
    }))
    .sort((a, b) => knownDigits(b) - knownDigits(a));
  const anyOf = choices.numberType?.map(patternTerm);
  return anyOf ? [...rules, { kind: 'tags', anyOf, exact: true }] : rules;
};
