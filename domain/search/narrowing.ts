import { catalogEntry, OTHER } from '../catalog';
import { type Field, type FieldKey, FIELDS } from '../listing/fields';
import type { Search } from './search';

/**
 * A model narrows only its own make, and an area its own city. This gives the
 * choices that `key` leaves whole: Toyota, in "Toyota or Nissan Patrol".
 */
export const leftWhole = (
  { choices }: Search,
  key: FieldKey,
): [parent: FieldKey, values: string[]] | null => {
  const field: Field = FIELDS[key];
  const chosen = choices[key] ?? [];
  if (field.type !== 'catalog' || !field.parent || chosen.includes(OTHER)) {
    return null;
  }
  const parent = field.parent as FieldKey;
  const parents = choices[parent] ?? [];
  const narrowed = chosen.map(id => catalogEntry(field.catalog, id)?.parent);
  const whole = parents.filter(id => !narrowed.includes(id));
  return whole.length > 0 && whole.length < parents.length
    ? [parent, whole]
    : null;
};
