import { isKnownPlateCode } from '../catalog/plateCodes';
import type { Emirate } from '../catalog/emirates';
import { unique } from '../collections';
import { contactDetailsIn } from '../input/contactDetails';
import type {
  ListingCard,
  ListingContent,
  ListingFacts,
} from '../listing/listing';
import { titleWords } from '../search/text/fold';

type TwinHint = 'same-number' | 'same-permit' | 'repeat';

export type Hint =
  TwinHint | 'contact-in-text' | 'unknown-plate-code' | 'price-too-low';

type Advert = ListingFacts & { id: string; ownerId: string };

const twinsOf = ({
  attrs,
  ownerId,
  title,
  priceAED,
}: Advert): [TwinHint, unknown[]][] => [
  [
    'same-number',
    attrs.digits
      ? [
          attrs.plateEmirate,
          attrs.vehicleType,
          attrs.plateType,
          attrs.plateCode,
          attrs.digits,
        ]
      : [],
  ],
  ['same-permit', attrs.permitNumber ? [attrs.permitNumber] : []],
  ['repeat', [ownerId, ...titleWords(title)]],
  [
    'repeat',
    attrs.model
      ? [ownerId, attrs.model, attrs.year, attrs.colour, attrs.mileage]
      : [],
  ],
  ['repeat', attrs.area ? [ownerId, attrs.area, attrs.sizeSqft, priceAED] : []],
];

const keyedTwins = (advert: Advert): [TwinHint, string][] =>
  twinsOf(advert)
    .filter(([, parts]) => parts.length > 0)
    .map(([hint, parts]) => [hint, [hint, ...parts].join(':')]);

/** Two adverts that share one of these probably sell the same thing. */
export const twinKeys = (advert: Advert): string[] =>
  keyedTwins(advert).map(([, key]) => key);

/** What a moderator should look at, given the live cards that share a twin key. */
export const hintsFor = (
  advert: Advert & ListingContent,
  twins: readonly ListingCard[],
): Hint[] => {
  const taken = twins.filter(twin => twin.id !== advert.id).flatMap(twinKeys);
  const hints: Hint[] = keyedTwins(advert)
    .filter(([, key]) => taken.includes(key))
    .map(([hint]) => hint);
  const { plateEmirate, plateCode } = advert.attrs;

  if (contactDetailsIn(`${advert.title}\n${advert.description}`).length > 0) {
    hints.push('contact-in-text');
  }
  if (plateCode && !isKnownPlateCode(plateEmirate as Emirate, plateCode)) {
    hints.push('unknown-plate-code');
  }
  return unique(hints);
};
