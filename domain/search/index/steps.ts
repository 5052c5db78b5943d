import type { Category } from '../../listing/category';
import { type FieldKey, filterFields } from '../../listing/fields';
import type { ListingFacts } from '../../listing/listing';
import { rangeValue } from '../matches';
import type { Bounds } from '../search';

/** A card holds "value ≥ from" under `slot`, which turns a range into equalities. */
export interface Step {
  key: FieldKey;
  from: number;
  slot: string;
}

/** Categories reuse the `s` slots, since every slot costs an index per sort. */
const layOut = (category: Category): Step[] => {
  const counts = { p: 0, s: 0 };
  return filterFields(category).flatMap(field => {
    const family = field.key === 'priceAED' ? 'p' : 's';
    const steps = field.type === 'integer' ? (field.steps ?? []) : [];
    return steps.map(from => ({
      key: field.key,
      from,
      slot: `${family}${counts[family]++}`,
    }));
  });
};

const layouts: Partial<Record<Category, Step[]>> = {};

export const stepsOf = (category: Category): Step[] =>
  (layouts[category] ??= layOut(category));

export const stepValues = (listing: ListingFacts): Record<string, boolean> =>
  Object.fromEntries(
    stepsOf(listing.category).flatMap(({ key, from, slot }) => {
      const value = rangeValue(listing, key);
      return value === undefined ? [] : [[slot, value >= from]];
    }),
  );

/** The tightest steps around a range, and whether they are the range exactly. */
export const stepsAround = (
  category: Category,
  key: FieldKey,
  { min, max }: Bounds,
): { slots: [slot: string, value: boolean][]; exact: boolean } => {
  const steps = stepsOf(category).filter(step => step.key === key);
  const below = steps
    .filter(({ from }) => min !== undefined && from <= min)
    .at(-1);
  const above = steps.find(({ from }) => max !== undefined && from > max);
  const slots: [string, boolean][] = [];
  if (below) {
    slots.push([below.slot, true]);
  }
  if (above) {
    slots.push([above.slot, false]);
  }
  return {
    slots,
    exact:
      slots.length > 0 &&
      (!min || below?.from === min) &&
      (max === undefined || above?.from === max + 1),
  };
};
