import { entriesOf } from '../../collections';
import type { FieldKey } from '../../listing/fields';
import type { ListingFacts } from '../../listing/listing';
import { choiceValues } from '../matches';
import { leftWhole, lineagesOf } from '../narrowing';
import type { Search } from '../search';
import { titleTerms } from '../text/glossary';
import { numberChoices, numberTerms } from './numberTerms';

/** Each kind has its own array, since the emulator's time goes by an array's length. */
export const TERM_KINDS = ['words', 'pairs', 'tags', 'masks'] as const;
export type TermKind = (typeof TERM_KINDS)[number];
export type Terms = Record<TermKind, string[]>;

export interface TermChoice {
  kind: TermKind;
  anyOf: string[];
  /** Whether the term says all that its part of the search says. */
  exact: boolean;
}

const wordsTerm = (words: string[]): string => [...words].sort().join(' ');

const fieldTags = (key: FieldKey, values: string[]): string[] =>
  values.map(value => `${key}:${value}`);

/** A make and its model share an array, so that one filter can ask for either. */
const lineageTags = (listing: ListingFacts): string[] =>
  lineagesOf(listing.category)
    .flatMap(({ parent, child }) => [parent, child])
    .flatMap(key => fieldTags(key, choiceValues(listing, key)));

/** Everything by which a card can be found with one array filter. */
export const termsOf = (listing: ListingFacts): Terms => {
  const words = titleTerms(listing.title);
  const pairs = words.flatMap((word, index) =>
    words.slice(index + 1).map(other => wordsTerm([word, other])),
  );
  const { tags, masks } = numberTerms(listing);
  return { words, pairs, tags: [...tags, ...lineageTags(listing)], masks };
};

const wordChoices = ({ words }: Search): TermChoice[] => {
  const longest = [...words].sort((a, b) => b.length - a.length).slice(0, 2);
  const kind = words.length === 1 ? 'words' : 'pairs';
  return words.length > 0
    ? [{ kind, anyOf: [wordsTerm(longest)], exact: words.length <= 2 }]
    : [];
};

const lineageChoices = (search: Search): TermChoice[] =>
  entriesOf(search.choices).flatMap(([key, values]) => {
    const whole = leftWhole(search, key);
    const anyOf = whole && [...fieldTags(...whole), ...fieldTags(key, values)];
    return anyOf ? { kind: 'tags', anyOf, exact: true } : [];
  });

/** A query takes the first. The phone checks the others. */
export const termChoices = (search: Search): TermChoice[] =>
  [numberChoices, wordChoices, lineageChoices].flatMap(of => of(search));
