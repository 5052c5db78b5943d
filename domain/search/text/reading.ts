import { entriesOf, unique } from '../../collections';
import { CATEGORIES, type Category } from '../../listing/category';
import { type FieldKey, FIELDS, filterFields } from '../../listing/fields';
import type { Bounds, Criteria, ParsedQuery } from '../search';
import { tokenTerms } from './glossary';
import { meaningsOf } from './meanings';
import { meaningOf, type Phrase } from './phrases';

/** How strongly a phrase points to the category that it is read in. */
export const EVIDENCE = { none: 0, hint: 1, clear: 2, subject: 3 };

/** The text as one category understands it. Each reader adds what it finds. */
export interface Reading extends Omit<ParsedQuery, 'words'> {
  phrases: readonly Phrase[];
  unread: Set<Phrase>;
  evidence: number;
}

export const startReading = (
  phrases: readonly Phrase[],
  category: Category | null,
): Reading => ({
  category,
  phrases,
  unread: new Set(phrases),
  evidence: EVIDENCE.none,
  choices: {},
  ranges: {},
  digits: {},
});

const FILTER_KEYS = new Map(
  CATEGORIES.map(category => [
    category,
    new Set(filterFields(category).map(field => field.key)),
  ]),
);

/** With no category, only the fields that every category has. */
export const canFilter = (category: Category | null, key: FieldKey): boolean =>
  (category ? [category] : CATEGORIES).every(each =>
    FILTER_KEYS.get(each)?.has(key),
  );

export const unreadAt = (reading: Reading, at: number): Phrase | undefined => {
  const phrase = reading.phrases[at];
  return phrase && reading.unread.has(phrase) ? phrase : undefined;
};

export const markRead = (
  reading: Reading,
  phrases: readonly Phrase[],
  evidence: number,
): void => {
  phrases.forEach(phrase => reading.unread.delete(phrase));
  reading.evidence += evidence;
};

export const addChoice = (
  { choices }: Pick<Criteria, 'choices'>,
  key: FieldKey,
  value: string,
): void => {
  choices[key] = unique([...(choices[key] ?? []), value]).sort();
};

/** A second range widens the first, and ends in the wrong order are swapped. */
export const addRange = (
  { ranges }: Reading,
  key: FieldKey,
  bounds: Bounds,
): void => {
  const [mins = [], maxes = []] = (['min', 'max'] as const).map(end =>
    [ranges[key]?.[end], bounds[end]].filter(value => value !== undefined),
  );
  const ends = [...mins, ...maxes];
  ranges[key] = {
    ...(mins.length > 0 && { min: Math.min(...ends) }),
    ...(maxes.length > 0 && { max: Math.max(...ends) }),
  };
};

/** A rent period implies renting, and a plate code a plate. */
export const addImplied = (reading: Reading): void => {
  const given = entriesOf<FieldKey, unknown>({
    ...reading.choices,
    ...reading.ranges,
  });
  for (const key of ['purpose', 'kind'] as const) {
    const [implied] = given.flatMap(
      ([field]) => FIELDS[field].shownWhen?.[key] ?? [],
    );
    if (implied && !reading.choices[key]) {
      addChoice(reading, key, implied);
    }
  }
};

const isFiller = (phrase: Pick<Phrase, 'meanings'>): boolean =>
  meaningOf(phrase, 'cue') !== undefined ||
  meaningOf(phrase, 'label')?.key === 'year' ||
  phrase.meanings.some(
    meaning => 'key' in meaning && meaning.key === 'priceAED',
  );

export const unreadWords = ({ unread }: Reading): string[] =>
  unique(
    [...unread]
      .filter(phrase => !isFiller(phrase))
      .flatMap(phrase => phrase.words)
      .filter(word => !isFiller({ meanings: meaningsOf([word]) }))
      .flatMap(tokenTerms),
  ).sort();

const withSortedKeys = <Table extends object>(table: Table): Table =>
  Object.fromEntries(
    Object.entries(table).sort(([a], [b]) => (a < b ? -1 : 1)),
  ) as Table;

export const criteriaOf = (reading: Reading): Criteria => ({
  choices: withSortedKeys(reading.choices),
  ranges: withSortedKeys(reading.ranges),
  digits: withSortedKeys(reading.digits),
  words: unreadWords(reading),
});
