import { spellingsOf } from '../../catalog/row';
import { indexBy, lazy } from '../../catalog/tables';
import { entriesOf } from '../../collections';
import type { Category } from '../../listing/category';
import type { FieldKey } from '../../listing/fields';
import { fold, stem } from './fold';
import {
  CANCELS_NEXT,
  CANCELS_PREVIOUS,
  CONVERTED_UNITS,
  type Cue,
  CUE_WORDS,
  FIGURE_WORDS,
  LABEL_WORDS,
  PERIOD_NOUNS,
  UNIT_WORDS,
} from './grammar';
import { CATEGORY_WORDS, CHOICE_WORDS, COUNT_WORDS } from './vocabulary';

type Sense =
  | { type: 'choice'; key: FieldKey; value: string }
  | { type: 'count'; key: FieldKey; value: number }
  | { type: 'category'; category: Category }
  | { type: 'unit'; key: FieldKey; factor: number }
  | { type: 'label'; key: FieldKey }
  | { type: 'period'; value: string }
  | { type: 'figure'; value: number }
  | { type: 'cue'; cue: Cue }
  | { type: 'cancelsNext' }
  | { type: 'cancelsPrevious' };

/** What a word or phrase outside the catalogue can mean. */
export type Meaning = Sense & { text: string; needsContext: boolean };

const spelt = (words: string, sense: Sense): Meaning[] =>
  spellingsOf(words).map(spelling => ({ ...sense, ...spelling }));

const tabled = <Key extends string>(
  table: Partial<Record<Key, string>>,
  senseOf: (key: Key) => Sense,
): Meaning[] =>
  entriesOf(table).flatMap(([key, words]) => spelt(words, senseOf(key)));

export const allMeanings = lazy((): readonly Meaning[] => [
  ...entriesOf<FieldKey, Partial<Record<string, string>>>(CHOICE_WORDS).flatMap(
    ([key, options]) =>
      tabled(options, value => ({ type: 'choice', key, value })),
  ),
  ...entriesOf(COUNT_WORDS).flatMap(([key, counts]) =>
    tabled<string>(counts, count => ({
      type: 'count',
      key,
      value: Number(count),
    })),
  ),
  ...tabled(CATEGORY_WORDS, category => ({ type: 'category', category })),
  ...tabled(UNIT_WORDS, key => ({ type: 'unit', key, factor: 1 })),
  ...CONVERTED_UNITS.flatMap(([key, factor, words]) =>
    spelt(words, { type: 'unit', key, factor }),
  ),
  ...tabled(LABEL_WORDS, key => ({ type: 'label', key })),
  ...tabled(PERIOD_NOUNS, value => ({ type: 'period', value })),
  ...tabled<string>(FIGURE_WORDS, figure => ({
    type: 'figure',
    value: Number(figure),
  })),
  ...tabled(CUE_WORDS, cue => ({ type: 'cue', cue })),
  ...spelt(CANCELS_NEXT, { type: 'cancelsNext' }),
  ...spelt(CANCELS_PREVIOUS, { type: 'cancelsPrevious' }),
]);

const keyOf = (words: readonly string[]): string => words.map(stem).join('');

const byKey = lazy(() =>
  indexBy(allMeanings(), ({ text }) => [keyOf(fold(text).split(/[ -]/))]),
);

export const meaningsOf = (words: readonly string[]): readonly Meaning[] =>
  byKey().get(keyOf(words)) ?? [];
