import type { Bilingual } from '../locale';
import { EMIRATE_NAMES, EMIRATES } from './emirates';

export type CatalogName = 'emirate' | 'city' | 'area' | 'make' | 'model';

/** The id that a seller picks when a catalogue lacks their make, model or area. */
export const OTHER = 'other';

export interface CatalogEntry {
  /** Unique in its catalogue and stored in listings, so it never changes. */
  id: string;
  name: Bilingual;
  /** A model's make, an area's city, or a city's emirate. */
  parent?: string;
}

const CATALOGS: Record<CatalogName, CatalogEntry[]> = {
  emirate: EMIRATES.map(id => ({ id, name: EMIRATE_NAMES[id] })),
  city: [],
  area: [],
  make: [],
  model: [],
};

/** A catalogue's entries, best known first; with `parent`, only those under it. */
export const catalogEntries = (
  catalog: CatalogName,
  parent?: string,
): readonly CatalogEntry[] =>
  CATALOGS[catalog].filter(entry => !parent || entry.parent === parent);

export const catalogEntry = (
  catalog: CatalogName,
  id: string,
): CatalogEntry | undefined => CATALOGS[catalog].find(entry => entry.id === id);
