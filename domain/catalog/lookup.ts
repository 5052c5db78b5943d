import { foldedWords } from '../search/text/fold';
import type { CatalogEntry, CatalogName } from './entries';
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

const isCalled = ({ name }: CatalogEntry, words: string[]): boolean =>
  Object.values(name).some(
    text => foldedWords(text).join('') === words.join(''),
  );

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
        return entries.find(entry => isCalled(entry, words)) ?? entries[0];
      }
    }
  }
  return undefined;
};

type Written = Pick<Name, 'key' | 'words'>;

/** `|key|` for each name, then ` rest` from each of its later words on. */
const searchTextOf = (names: readonly Written[]): string =>
  names
    .map(({ key, words }) => {
      const rests = words.slice(1).map((_, index) => words.slice(index + 1));
      const keys = rests.map(
        rest => ` ${rest.join('')} ${withoutArticles(rest)}`,
      );
      return `|${key}|${keys.join('')}`;
    })
    .join('');

const searchTexts = lazy(() => {
  const byEntry = indexBy(allNames(), name => [name.catalog + name.entry.id]);
  return new Map(
    Array.from(byEntry.values(), names => [
      names[0]?.entry,
      searchTextOf(names),
    ]),
  );
});

/** A picker may add entries of its own, such as "Other". */
const searchText = (entry: CatalogEntry): string =>
  searchTexts().get(entry) ??
  searchTextOf(
    Object.values(entry.name)
      .map(foldedWords)
      .map(words => ({ key: words.join(''), words })),
  );

const entriesHolding = (
  entries: readonly CatalogEntry[],
  needles: readonly string[],
): CatalogEntry[] => {
  const ranks = needles.map((): CatalogEntry[] => []);
  for (const entry of entries) {
    const text = searchText(entry);
    ranks[needles.findIndex(needle => text.includes(needle))]?.push(entry);
  }
  return ranks.flat();
};

/** Entries with a name, or else a later word of one, that starts this way. */
export const entriesStarting = (
  entries: readonly CatalogEntry[],
  words: readonly string[],
): CatalogEntry[] =>
  entriesHolding(entries, [`|${words.join('')}`, ` ${words.join('')}`]);

/** The entries that a picker shows for typed text, best match first. */
export const filterEntries = (
  entries: readonly CatalogEntry[],
  text: string,
): CatalogEntry[] => {
  const words = foldedWords(text);
  if (words.length === 0) {
    return [...entries];
  }
  const among = (names: readonly Name[]): CatalogEntry[] =>
    entries.filter(entry => names.some(name => name.entry === entry));
  const found = new Set([
    ...among(exactNames(words)),
    ...entriesStarting(entries, words),
    ...entriesHolding(entries, [withoutArticles(words) || words.join('')]),
  ]);
  return found.size > 0 ? [...found] : among(nearNames(words));
};
