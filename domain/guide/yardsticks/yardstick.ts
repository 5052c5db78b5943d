import { entriesOf } from '../../collections';
import type { Attrs, FieldKey } from '../../listing/fields';
import type { Bounds, Search } from '../../search/search';

/** One way in which two listings can differ. */
export interface Trait {
  of: (attrs: Attrs) => number | string | undefined;
  /** The distance that one unit adds, or any difference if it isn't a number. */
  distance?: number;
  /** What one more unit adds to the logarithm of the price: 0.1 is about 10%. */
  premium?: number;
}

/** How the listings of one category are compared. */
export interface Yardstick {
  /**
   * Where to look, narrowest first; the last holds everything that counts as
   * comparable. Empty when the specifications say too little.
   */
  searches: (attrs: Attrs) => Search[];
  traits: readonly Trait[];
  /** This many times over or under the median is a slip, or "AED 1, call me". */
  absurdRatio: number;
}

export const around = (value: number, reach: number): Bounds => ({
  min: Math.max(0, value - reach),
  max: value + reach,
});

/** Choices that ask for just these values, leaving out the unset ones. */
export const sameAs = (
  values: Partial<Record<FieldKey, string>>,
): Search['choices'] =>
  Object.fromEntries(entriesOf(values).map(([key, value]) => [key, [value]]));
