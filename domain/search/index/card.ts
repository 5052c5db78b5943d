import {
  cardOf,
  comparablePrice,
  type Listing,
  type ListingCard,
} from '../../listing/listing';
import { twinKeys } from '../../moderation/hints';
import { stepValues } from './steps';
import { type Terms, termsOf } from './terms';

export interface SortableCard extends ListingCard {
  sortPrice: number;
  popularity: number;
  rankWeight: number;
}

/** A `listingCards` document: the card, and what Firestore finds and sorts it by. */
export interface IndexedCard extends SortableCard {
  index: Terms & {
    steps: Record<string, boolean>;
    twins: string[];
  };
}

export const indexedCardOf = (listing: Listing): IndexedCard => ({
  ...cardOf(listing),
  sortPrice: comparablePrice(listing),
  popularity: listing.popularity,
  rankWeight: listing.rankWeight,
  index: {
    ...termsOf(listing),
    steps: stepValues(listing),
    twins: twinKeys(listing),
  },
});

/** The index is most of a card's size, and the phone has no use for it. */
export const withoutIndex = (card: IndexedCard): SortableCard => {
  const copy: SortableCard & Partial<IndexedCard> = { ...card };
  delete copy.index;
  return copy;
};
