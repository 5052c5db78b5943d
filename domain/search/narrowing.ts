import { catalogEntry, type CatalogName } from '../catalog';
import type { Category } from '../listing/category';
import { type FieldKey, filterFields } from '../listing/fields';
import type { Search } from './search';

// A model narrows only its own make, and an area its own city.

interface Lineage {
  parent: FieldKey;
  child: FieldKey;
  catalog: CatalogName;
}

export const lineagesOf = (category: Category): Lineage[] =>
  filterFields(category).flatMap(field =>
    field.type === 'catalog' && field.parent
      ? {
          parent: field.parent as FieldKey,
          child: field.key,
          catalog: field.catalog,
        }
      : [],
  );

/** Null unless every chosen child is known to belong to a chosen parent. */
const parentsLeftWhole = (
  { choices }: Search,
  { parent, child, catalog }: Lineage,
): string[] | null => {
  const parents = choices[parent] ?? [];
  const narrowed = choices[child]?.map(
    id => catalogEntry(catalog, id)?.parent ?? '',
  );
  return narrowed?.every(id => parents.includes(id))
    ? parents.filter(id => !narrowed.includes(id))
    : null;
};

/** What passes whatever its `key` is: any Toyota, in "Toyota or Nissan Patrol". */
export const leftWhole = (
  search: Search,
  key: FieldKey,
): [parent: FieldKey, values: string[]] | null => {
  const lineage = lineagesOf(search.category).find(
    ({ child }) => child === key,
  );
  const whole = lineage && parentsLeftWhole(search, lineage);
  return lineage && whole?.length ? [lineage.parent, whole] : null;
};

/** Whether `key` adds nothing: the makes, in "Corolla or Patrol". */
export const isImpliedByChild = (search: Search, key: FieldKey): boolean =>
  lineagesOf(search.category).some(
    lineage =>
      lineage.parent === key && parentsLeftWhole(search, lineage)?.length === 0,
  );
