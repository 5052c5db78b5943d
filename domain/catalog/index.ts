import { type CatalogEntry, type CatalogName, CATALOGS } from './entries';
import { indexBy } from './tables';

export type { CatalogEntry, CatalogName };

/** The id that a seller picks when a catalogue lacks their make, model or area. */
export const OTHER = 'other';

const ANY_PARENT = '';
const NO_ENTRIES: readonly CatalogEntry[] = [];

const byParent: Partial<
  Record<CatalogName, ReadonlyMap<string, readonly CatalogEntry[]>>
> = {};

/** A catalogue's entries, best known first; with `parent`, only those under it. */
export const catalogEntries = (
  catalog: CatalogName,
  parent = ANY_PARENT,
): readonly CatalogEntry[] => {
  const index = (byParent[catalog] ??= indexBy(
    Array.from(CATALOGS[catalog]().values(), ({ entry }) => entry),
    entry => [ANY_PARENT, entry.parent ?? ANY_PARENT],
  ));
  return index.get(parent) ?? NO_ENTRIES;
};

export const catalogEntry = (
  catalog: CatalogName,
  id: string,
): CatalogEntry | undefined => CATALOGS[catalog]().get(id)?.entry;
