import { unique } from '../collections';
import { foldedWords } from '../search/text/fold';
import { CATALOG_NAMES, type CatalogEntry, type CatalogName } from './entries';
import { allNames, exactNames, type Name, nearNames } from './names';
import { withoutArticles } from './spelling';
import { indexBy, lazy } from './tables';

/** What other sites add to a name: `RX-Series`, `GLE Coupe`, `Al Barsha 1`. */
const QUALIFIER =
  /(?:series| (?:class|coupe|spider|pickup|plus|pro|max|ev|gt[bs]?|area|suburb|village|north|south|east|west|\d))$/;

/** The text, each side of a bracket, and those less the parent and qualifiers. */
const wordingsOf = (text: string, parent = ''): string[][] => {
  const parts = [text, ...text.split(/[()/]/)].map(part =>
    foldedWords(part).join(' '),
  );
  const wordings = new Set([
    ...parts,
    ...parts.map(part => part.replace(parent.replaceAll('-', ' '), '').trim()),
  ]);
  // A set's forEach also visits what is added, so qualifiers come off in turn.
  wordings.forEach(wording => wordings.add(wording.replace(QUALIFIER, '')));
  return [...wordings].map(wording => wording.split(' '));
};

const keysOf = ({ name }: CatalogEntry): string[] =>
  Object.values(name).map(text => foldedWords(text).join(''));

/** The entry that a whole name or alias means, in either language. */
export const findEntry = (
  catalog: CatalogName,
  text: string,
  parent?: string,
): CatalogEntry | undefined => {
  const wordings = wordingsOf(text, parent);
  for (const namesOf of [exactNames, nearNames]) {
    for (const words of wordings) {
      const entries = namesOf(words)
        .filter(name => name.catalog === catalog)
        .sort((a, b) => Number(a.needsContext) - Number(b.needsContext))
        .map(name => name.entry)
        .filter(entry => !parent || entry.parent === parent);
      if (entries.length > 0) {
        return (
          entries.find(entry => keysOf(entry).includes(words.join(''))) ??
          entries[0]
        );
      }
    }
  }
  return undefined;
};

/** A name as typed from each of its later words on: `marina` for Dubai Marina. */
const laterKeys = ({ words }: Name): string[] =>
  words.slice(1).flatMap((_, at) => {
    const rest = words.slice(at + 1);
    return [rest.join(''), withoutArticles(rest)];
  });

/** Whole names before later words, filed under their first letters. */
const byStart = lazy(() =>
  indexBy(
    [
      ...allNames(),
      ...allNames().flatMap(name =>
        laterKeys(name).map(key => ({ ...name, key })),
      ),
    ],
    ({ catalog, key }) => [
      `${catalog}:${key.slice(0, 1)}`,
      `${catalog}:${key.slice(0, 3)}`,
    ],
  ),
);

/** Entries with a name, or else a later word of one, that starts this way. */
export const entriesStarting = (
  catalog: CatalogName,
  words: readonly string[],
): CatalogEntry[] => {
  const typed = words.join('');
  const start = typed.slice(0, typed.length < 3 ? 1 : 3);
  return unique(
    (byStart().get(`${catalog}:${start}`) ?? [])
      .filter(({ key }) => key.startsWith(typed))
      .map(({ entry }) => entry),
  );
};

/** The entries that a picker shows for typed text, best match first. */
export const filterEntries = (
  entries: readonly CatalogEntry[],
  text: string,
): CatalogEntry[] => {
  const words = foldedWords(text);
  if (words.length === 0) {
    return [...entries];
  }
  const offered = new Set(entries);
  const among = (found: readonly CatalogEntry[]): CatalogEntry[] =>
    unique(found).filter(entry => offered.has(entry));
  const part = withoutArticles(words) || words.join('');
  const found = among([
    ...exactNames(words).map(name => name.entry),
    ...CATALOG_NAMES.flatMap(catalog => entriesStarting(catalog, words)),
    // By the shown names, since a picker may add entries such as "Other".
    ...entries.filter(entry => keysOf(entry).some(key => key.includes(part))),
  ]);
  return found.length > 0
    ? found
    : among(nearNames(words).map(name => name.entry));
};
