import type { Weighted } from './random';

export interface Dealt<Item> {
  item: Item;
  /** How often this item has come up before in this round. */
  turn: number;
}

/**
 * Deals each item exactly its share of every round, evenly spread. Unlike
 * random draws, this gives the price guide its comparables whatever the seed.
 */
export const deckOf = <Item>(
  shares: Weighted<Item>,
): ((index: number) => Dealt<Item>) => {
  const round = shares
    .flatMap(([item, share], row) =>
      Array.from({ length: share }, (_, turn) => ({
        item,
        turn,
        place: (turn + row / shares.length) / share,
      })),
    )
    .sort((a, b) => a.place - b.place);

  return index => {
    const dealt = round[index % round.length];
    if (!dealt) {
      throw new Error('The deck is empty.');
    }
    return dealt;
  };
};
