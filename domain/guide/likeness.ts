import type { Attrs } from '../listing/fields';
import type { Trait } from './yardsticks/yardstick';

/** A trait that only one side states is neither a match nor a whole unit apart. */
const UNKNOWN_GAP = 0.25;

export interface Likeness {
  /** Zero for the same specifications. */
  distance: number;
  /** Turns the other's price into what it would ask with the subject's traits. */
  priceFactor: number;
}

export const likenessOf = (
  traits: readonly Trait[],
  subject: Attrs,
  other: Attrs,
): Likeness => {
  const likeness = { distance: 0, priceFactor: 1 };
  for (const { of, distance = 0, premium = 0 } of traits) {
    const ours = of(subject);
    const theirs = of(other);
    if (typeof ours === 'number' && typeof theirs === 'number') {
      likeness.distance += distance * Math.abs(ours - theirs);
      likeness.priceFactor *= Math.exp(premium * (ours - theirs));
    } else if (ours !== theirs) {
      const unknown = ours === undefined || theirs === undefined;
      likeness.distance += distance * (unknown ? UNKNOWN_GAP : 1);
    }
  }
  return likeness;
};
