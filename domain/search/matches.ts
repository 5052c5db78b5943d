import { entriesOf } from '../collections';
import type { FieldKey } from '../listing/fields';
import {
  comparablePrice,
  fieldValue,
  type ListingFacts,
} from '../listing/listing';
import { collectableDigits } from '../listing/numberPatterns';
import { leftWhole } from './narrowing';
import type { Bounds, DigitRules, Search } from './search';
import { titleTerms } from './text/glossary';

const DIGIT_TESTS: Record<
  keyof DigitRules,
  (digits: string, rule: string) => boolean
> = {
  startsWith: (digits, rule) => digits.startsWith(rule),
  endsWith: (digits, rule) => digits.endsWith(rule),
  contains: (digits, rule) => digits.includes(rule),
  mask: (digits, rule) =>
    digits.length === rule.length &&
    [...rule].every(
      (wanted, index) => wanted === 'X' || wanted === digits[index],
    ),
};

/** A field's values as a search's choices spell them. */
export const choiceValues = (listing: ListingFacts, key: FieldKey): string[] =>
  [fieldValue(listing, key) ?? []].flat().map(String);

export const rangeValue = (
  listing: ListingFacts,
  key: FieldKey,
): number | undefined => {
  const value =
    key === 'priceAED' ? comparablePrice(listing) : fieldValue(listing, key);
  return typeof value === 'number' ? value : undefined;
};

export const isWithin = (
  value: number | undefined,
  { min = -Infinity, max = Infinity }: Bounds,
): boolean => value !== undefined && value >= min && value <= max;

const hasChoice = (
  listing: ListingFacts,
  [key, wanted]: [FieldKey, string[]],
): boolean => choiceValues(listing, key).some(value => wanted.includes(value));

const hasChoices = (listing: ListingFacts, search: Search): boolean =>
  entriesOf(search.choices).every(choice => {
    const whole = leftWhole(search, choice[0]);
    return hasChoice(listing, choice) || (whole && hasChoice(listing, whole));
  });

const hasDigits = (
  { attrs: { digits } }: ListingFacts,
  rules: DigitRules,
): boolean =>
  entriesOf(rules).every(
    ([name, rule]) =>
      digits !== undefined &&
      [digits, collectableDigits(digits)].some(form =>
        DIGIT_TESTS[name](form, rule),
      ),
  );

const hasWords = ({ title }: ListingFacts, words: string[]): boolean => {
  const present = words.length > 0 ? titleTerms(title) : [];
  return words.every(word => present.includes(word));
};

/** The one rule for whether a listing answers a search, an alert or a request. */
export const matches = (search: Search, listing: ListingFacts): boolean =>
  listing.category === search.category &&
  hasChoices(listing, search) &&
  entriesOf(search.ranges).every(([key, bounds]) =>
    isWithin(rangeValue(listing, key), bounds),
  ) &&
  hasDigits(listing, search.digits) &&
  hasWords(listing, search.words);
