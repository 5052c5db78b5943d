import { demoAdverts } from '../../dev/demo/adverts';
import { accepted } from '../calls/errors';
import { checkListing } from '../listing/checkListing';
import { applyMove, newListing } from '../listing/lifecycle';

export const NOW = Date.parse('2027-03-01T12:00:00+04:00');
export const SEEDED = { seed: 971 };
export const APPROVE = { type: 'judge', grounds: null };

const advert =
  usual =>
  ({ attrs, ...changes } = {}) => ({
    description: 'In very good condition.',
    emirate: 'dubai',
    lat: 25.2,
    lng: 55.27,
    mediaIds: ['photo'],
    drawnCover: false,
    contact: { call: true, whatsapp: true, chat: true },
    ...usual,
    ...changes,
    attrs: { sellerType: 'owner', ...usual.attrs, ...attrs },
  });

export const car = advert({
  category: 'car',
  title: 'Clean Patrol, one owner',
  priceAED: 55_000,
  attrs: {
    make: 'nissan',
    model: 'nissan-patrol',
    year: 2020,
    mileage: 80_000,
    regionalSpecs: 'GCC',
    body: 'suv',
    transmission: 'auto',
    fuel: 'petrol',
    carClass: 'family',
    colour: 'white',
    condition: 'used',
  },
});

export const flat = advert({
  category: 'property',
  title: 'Bright flat with a sea view',
  priceAED: 120_000,
  attrs: {
    purpose: 'rent',
    rentPeriod: 'yearly',
    propertyType: 'apartment',
    city: 'dubai',
    area: 'dubai-dubai-marina',
    bedrooms: 2,
    bathrooms: 2,
    sizeSqft: 1100,
    furnishing: 'furnished',
  },
});

export const plate = advert({
  category: 'number',
  title: 'رقم مميز للبيع',
  priceAED: 90_000,
  mediaIds: [],
  drawnCover: true,
  attrs: {
    kind: 'plate',
    plateEmirate: 'abu-dhabi',
    plateCode: '50',
    digits: '12345',
    vehicleType: 'car',
    plateType: 'private',
  },
});

export const mobile = digits => plate({ attrs: { kind: 'phone', digits } });

export const bodyFrom = input => ({
  ...accepted(checkListing(input, NOW)),
  media: input.mediaIds.map(id => ({
    id,
    type: id === 'video' ? 'video' : 'image',
    url: `https://media.invalid/${id}`,
  })),
});

export const submitted = (
  { id = 'listing', ownerId = 'seller', ...input },
  at = NOW,
) =>
  newListing(
    { id, ownerId, ownerSuspended: false, ownerVerified: false },
    bodyFrom(input),
    at,
  );

export const published = (input, at = NOW) =>
  applyMove(submitted(input, at), APPROVE, at);

/** Live listings of every category from seven sellers, newest first. */
export const market = count =>
  demoAdverts(count, SEEDED.seed, NOW).map((content, index) =>
    published(
      { ...content, id: `ad-${index}`, ownerId: `seller-${index % 7}` },
      NOW - index,
    ),
  );

export const idsOf = items => items.map(({ id }) => id);
