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
  let distance = 0;
  let premium = 0;
  for (const trait of traits) {
    const ours = trait.of(subject);
    const theirs = trait.of(other);
    if (typeof ours === 'number' && typeof theirs === 'number') {
      distance += trait.distance * Math.abs(ours - theirs);
      premium += (trait.premium ?? 0) * (ours - theirs);
    } else if (ours !== theirs) {
      const unknown = ours === undefined || theirs === undefined;
      distance += trait.distance * (unknown ? UNKNOWN_GAP : 1);
    }
  }
  return { distance, priceFactor: Math.exp(premium) };
};
