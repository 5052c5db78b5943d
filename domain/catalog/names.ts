import { unique } from '../collections';
import { fold, isArabic } from '../search/text/fold';
import {
  CATALOG_NAMES,
  type CatalogEntry,
  type CatalogName,
  CATALOGS,
} from './entries';
import { type Spelling, spellingsOf } from './row';
import {
  isOneSlipApart,
  soundKey,
  speltKeys,
  trimKeys,
  withoutArticles,
} from './spelling';
import { indexBy, lazy } from './tables';

/** One way of writing an entry. */
export interface Name {
  catalog: CatalogName;
  entry: CatalogEntry;
  words: readonly string[];
  key: string;
  /** Alone, it more likely means something else. */
  needsContext: boolean;
}

const SHORTEST_SOUND = { arabic: 4, latin: 5 };
const SHORTEST_SLIP = 6;
const SHORTEST_FIRST_LETTER_SLIP = 9;

/** Models such as `3` and `GT` say little without their make. */
const SLIGHT = /^(?:\d+|[a-z]{1,2})$/;

const namesOf = (
  catalog: CatalogName,
  entry: CatalogEntry,
  spelling: Spelling,
): Name[] => {
  const words = fold(spelling.text).match(/[a-z0-9#]+|[ء-ي]+/g) ?? [];
  const key = words.join('');
  const bare = withoutArticles(words);
  const needsContext =
    spelling.needsContext || (catalog === 'model' && SLIGHT.test(key));
  const name = { catalog, entry, words, key, needsContext };
  // Without its article, a one-word Arabic area is a common noun.
  const isNoun = catalog === 'area' && words.length === 1;
  return bare === key
    ? [name]
    : [name, { ...name, key: bare, needsContext: needsContext || isNoun }];
};

/** In the catalogues' order, so best known first. */
export const allNames = lazy((): readonly Name[] =>
  CATALOG_NAMES.flatMap(catalog =>
    [...CATALOGS[catalog]().values()].flatMap(({ entry, row }) =>
      spellingsOf(row).flatMap(spelling => namesOf(catalog, entry, spelling)),
    ),
  ),
);

/** One slip leaves either the first two letters or the last two as they were. */
const endsOf = (key: string): string[] => [
  `${key.slice(0, 2)}-`,
  `-${key.slice(-2)}`,
];

const byKey = lazy(() => indexBy(allNames(), ({ key }) => [key]));
const bySound = lazy(() => indexBy(allNames(), ({ key }) => [soundKey(key)]));
const byEnds = lazy(() => indexBy(allNames(), ({ key }) => endsOf(key)));

const namesAt = (keys: readonly string[]): readonly Name[] | undefined =>
  keys.some(key => byKey().has(key))
    ? unique(keys).flatMap(key => byKey().get(key) ?? [])
    : undefined;

/** What these folded words name, as a whole. */
export const exactNames = (words: readonly string[]): readonly Name[] => {
  const key = words.join('');
  const written = namesAt([key, withoutArticles(words)]);
  if (written) {
    return written;
  }
  const keys = isArabic(key) ? speltKeys(words) : [key];
  return (
    namesAt(keys) ??
    (/\d/.test(key) ? namesAt(keys.flatMap(trimKeys)) : undefined) ??
    []
  );
};

const soundAlikes = (key: string): readonly Name[] | undefined => {
  const sound = soundKey(key);
  return sound.length >= SHORTEST_SOUND[isArabic(key) ? 'arabic' : 'latin']
    ? bySound().get(sound)
    : undefined;
};

/** In `S-Class` or `Model Y`, another single letter makes another name. */
const keepsLoneLetters = (key: string, { words }: Name): boolean => {
  const [first = '', last = ''] = [words[0], words.at(-1)];
  return (
    (first.length > 1 || key.startsWith(first)) &&
    (last.length > 1 || key.endsWith(last))
  );
};

const isSlipOf = (key: string, name: Name): boolean =>
  Math.max(key.length, name.key.length) >=
    (key[0] === name.key[0] ? SHORTEST_SLIP : SHORTEST_FIRST_LETTER_SLIP) &&
  isOneSlipApart(key, name.key) &&
  keepsLoneLetters(key, name);

/** Only the best known: `camary` is a Camry, though as near to a Camaro. */
const slips = (key: string): readonly Name[] | undefined => {
  for (const end of endsOf(key)) {
    const meant = byEnds()
      .get(end)
      ?.find(name => isSlipOf(key, name));
    if (meant) {
      return byKey().get(meant.key);
    }
  }
  return undefined;
};

/** What these folded words name if they are spelt another way or mistyped. */
export const nearNames = (words: readonly string[]): readonly Name[] => {
  const key = withoutArticles(words);
  return soundAlikes(key) ?? slips(key) ?? [];
};
