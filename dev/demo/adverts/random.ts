/* eslint-disable no-bitwise */

/** Options, each with its share of the draws. */
export type Weighted<Item> = readonly (readonly [Item, number])[];

export interface Random {
  /** From `min` up to, but not including, `max`. */
  between: (min: number, max: number) => number;
  /** A whole number from `min` to `max`, both included. */
  integer: (min: number, max: number) => number;
  chance: (probability: number) => boolean;
  pick: <Item>(items: readonly Item[]) => Item;
  weighted: <Item>(options: Weighted<Item>) => Item;
  /** Up to `count` different items, in a random order. */
  sample: <Item>(items: readonly Item[], count: number) => Item[];
}

const chosen = <Item>(item: Item | undefined): Item => {
  if (item === undefined) {
    throw new Error('There is nothing to pick from.');
  }
  return item;
};

/** Mulberry32: the same seed gives the same draws. Not for secrets. */
export const seededRandom = (seed: number): Random => {
  let state = seed | 0;
  const next = (): number => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
  const between: Random['between'] = (min, max) => min + next() * (max - min);
  const integer: Random['integer'] = (min, max) =>
    Math.floor(between(min, max + 1));

  return {
    between,
    integer,
    chance: probability => next() < probability,
    pick: items => chosen(items[integer(0, items.length - 1)]),
    weighted: options => {
      let rest = next() * options.reduce((sum, [, share]) => sum + share, 0);
      return chosen(options.find(([, share]) => (rest -= share) < 0))[0];
    },
    sample: (items, count) =>
      items
        .map(item => ({ item, order: next() }))
        .sort((a, b) => a.order - b.order)
        .slice(0, count)
        .map(({ item }) => item),
  };
};
