import type { Bilingual } from '../locale';
import { ABU_DHABI_AREAS } from './areas/abuDhabi';
import { DUBAI_AREAS } from './areas/dubai';
import { NORTHERN_AREAS } from './areas/northern';
import { emirateRow, OTHER_CITIES } from './cities';
import { EMIRATES } from './emirates';
import { MAKES } from './makes';
import { AMERICAN_MODELS } from './models/american';
import { CHINESE_MODELS } from './models/chinese';
import { EUROPEAN_MODELS } from './models/european';
import { GERMAN_MODELS } from './models/german';
import { JAPANESE_MODELS } from './models/japanese';
import { KOREAN_MODELS } from './models/korean';
import { nameOf, type Row, type RowsByParent, slugOf } from './row';
import { lazy } from './tables';

export const CATALOG_NAMES = [
  'emirate',
  'city',
  'area',
  'make',
  'model',
] as const;

export type CatalogName = (typeof CATALOG_NAMES)[number];

export interface CatalogEntry {
  /** Unique in its catalogue and stored in listings, so it never changes. */
  id: string;
  name: Bilingual;
  /** A model's make, an area's city, or a city's emirate. */
  parent?: string;
}

interface Listed {
  entry: CatalogEntry;
  row: Row;
}

const listed = (row: Row, parent?: string, idPrefix = ''): Listed => ({
  entry: {
    id: idPrefix + slugOf(row),
    name: nameOf(row),
    ...(parent && { parent }),
  },
  row,
});

/** Ranked across parents, so that Nissan's first model precedes Toyota's tenth. */
const children = (parents: string[], table: RowsByParent): Listed[] =>
  parents
    .flatMap((parent, parentRank) =>
      (table[parent] ?? []).map((row, rank) => ({
        child: listed(row, parent, `${parent}-`),
        rank: (parentRank + 1) * (rank + 1),
      })),
    )
    .sort((a, b) => a.rank - b.rank)
    .map(({ child }) => child);

const byId = (list: () => Listed[]): (() => ReadonlyMap<string, Listed>) =>
  lazy(() => new Map(list().map(item => [item.entry.id, item])));

/** Each catalogue's entries with their rows, by id and best known first. */
export const CATALOGS: Record<CatalogName, ReturnType<typeof byId>> = {
  emirate: byId(() => EMIRATES.map(id => listed(emirateRow(id)))),
  city: byId(() => [
    ...EMIRATES.map(id => listed(emirateRow(id), id)),
    ...EMIRATES.flatMap(id =>
      (OTHER_CITIES[id] ?? []).map(row => listed(row, id)),
    ),
  ]),
  area: byId(() => {
    const areas = { ...DUBAI_AREAS, ...ABU_DHABI_AREAS, ...NORTHERN_AREAS };
    return children(Object.keys(areas), areas);
  }),
  make: byId(() => MAKES.map(row => listed(row))),
  model: byId(() =>
    children(MAKES.map(slugOf), {
      ...AMERICAN_MODELS,
      ...CHINESE_MODELS,
      ...EUROPEAN_MODELS,
      ...GERMAN_MODELS,
      ...JAPANESE_MODELS,
      ...KOREAN_MODELS,
    }),
  ),
};
