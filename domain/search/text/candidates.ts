import {
  type CatalogEntry,
  catalogEntries,
  catalogEntry,
  type CatalogName,
} from '../../catalog';
import { entriesStarting } from '../../catalog/lookup';
import { indexBy, lazy } from '../../catalog/tables';
import type { Category } from '../../listing/category';
import type { Locale } from '../../locale';
import type { ParsedQuery } from '../search';
import { foldedWords, isArabic } from './fold';
import { allMeanings } from './meanings';
import { canFilter } from './reading';

/** The text, parted into what stands and what is still being typed. */
export interface Typing {
  head: string;
  headMeans: () => ParsedQuery;
  unfinished: readonly string[];
  script: Locale;
}

export interface Candidate {
  /** Ways to end the text, shortest first. */
  endings: string[];
  category: Category;
  /** The entry that the finished text must name. */
  id?: string;
}

export type Source = CatalogName | 'vocabulary';

const MOST_FROM_CATALOG = 12;

/** Each value's first wording in each language. */
const wordings = lazy(() => {
  const values = allMeanings().flatMap(meaning =>
    meaning.type === 'choice' || meaning.type === 'count' ? [meaning] : [],
  );
  const byValue = indexBy(values, ({ key, value, text }) => [
    [key, value, isArabic(text)].join(),
  ]);
  return [...byValue.values()]
    .flatMap(meanings => meanings.slice(0, 1))
    .map(({ key, text }) => ({
      key,
      text,
      folded: foldedWords(text).join(' '),
    }));
});

const endingsOf = (
  { script, headMeans }: Typing,
  catalog: CatalogName,
  { name, parent = '' }: CatalogEntry,
): string[] => {
  const city = catalog === 'area' && catalogEntry('city', parent);
  const make = catalog === 'model' && catalogEntry('make', parent);
  if (city) {
    return [name[script], `${name[script]} ${city.name[script]}`];
  }
  return make && !headMeans().choices.make
    ? [`${make.name[script]} ${name[script]}`]
    : [name[script]];
};

/** After `nissan`, only its models; after `sharjah`, only its areas. */
const entriesFor = (
  { headMeans, unfinished }: Typing,
  catalog: CatalogName,
): readonly CatalogEntry[] => {
  const entries =
    unfinished.length > 0
      ? entriesStarting(catalog, unfinished)
      : catalogEntries(catalog);
  if (entries.length === 0) {
    return entries;
  }
  const { make, model, city, emirate } = headMeans().choices;
  const isCar = catalog === 'make' || catalog === 'model';
  const parents = isCar ? make : (city ?? emirate);
  if (isCar && model) {
    return [];
  }
  return parents
    ? entries.filter(({ parent = '' }) => parents.includes(parent))
    : entries;
};

export const candidatesFrom = (
  source: Source,
  typing: Typing,
  category: Category,
): Candidate[] => {
  const { unfinished, script } = typing;
  if (source === 'vocabulary') {
    const typed = unfinished.join(' ');
    return wordings()
      .filter(
        ({ key, folded }) =>
          folded.startsWith(typed) && canFilter(category, key),
      )
      .map(({ text }) => ({ endings: [text], category }));
  }
  const entries = entriesFor(typing, source).slice(0, MOST_FROM_CATALOG);
  // A name that shows the typed letters precedes one found by its alias.
  const showing = entries.filter(({ name }) =>
    foldedWords(name[script]).join('').includes(unfinished.join('')),
  );
  return [...new Set([...showing, ...entries])].map(entry => ({
    endings: endingsOf(typing, source, entry),
    category,
    id: entry.id,
  }));
};
