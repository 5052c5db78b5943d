import type { Category } from '../../../domain/listing/category';
import { checkListing } from '../../../domain/listing/checkListing';
import type { ListingContent } from '../../../domain/listing/listing';
import type { Millis } from '../../../domain/time';
import { carDraft } from './cars';
import { deckOf } from './deck';
import type { Author, Draft } from './draft';
import { numberDraft } from './numbers';
import { propertyDraft } from './properties';
import { seededRandom, type Weighted } from './random';

const ARABIC_SHARE = 0.4;

const DRAFTS: Record<Category, (index: number, author: Author) => Draft> = {
  car: carDraft,
  property: propertyDraft,
  number: numberDraft,
};

const CONTACTS: Weighted<ListingContent['contact']> = [
  [{ call: true, whatsapp: true, chat: true }, 15],
  [{ call: false, whatsapp: true, chat: true }, 2],
  [{ call: true, whatsapp: false, chat: true }, 1],
  [{ call: true, whatsapp: true, chat: false }, 1],
  [{ call: false, whatsapp: false, chat: true }, 1],
];

const dealCategory = deckOf<Category>([
  ['car', 9],
  ['property', 7],
  ['number', 4],
]);

/** Invented adverts, with the categories mixed. The same arguments give the same ones. */
export const demoAdverts = (
  count: number,
  seed: number,
  now: Millis,
): ListingContent[] => {
  const random = seededRandom(seed);
  const written: Record<Category, number> = { car: 0, property: 0, number: 0 };

  return Array.from({ length: count }, (_, index) => {
    const category = dealCategory(index).item;
    const locale = random.chance(ARABIC_SHARE) ? 'ar' : 'en';
    const draft = DRAFTS[category](written[category]++, {
      random,
      locale,
      now,
    });
    const contact = { ...random.weighted(CONTACTS) };
    const checked = checkListing(
      {
        ...draft,
        category,
        contact,
        mediaIds: [],
        drawnCover: category === 'number',
      },
      now,
    );
    if (checked.problems) {
      throw new Error(
        `The demo advert "${draft.title}" is not valid: ${JSON.stringify(checked.problems)}`,
      );
    }
    return checked.value;
  });
};
