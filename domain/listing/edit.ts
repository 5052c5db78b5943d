import { contactDetailsIn } from '../input/contactDetails';
import { ATTR_FIELDS } from './fields';
import type { ListingBody } from './listing';

export const bodyOf = (source: ListingBody): ListingBody => {
  const {
    category,
    title,
    description,
    priceAED,
    emirate,
    lat,
    lng,
    attrs,
    mediaIds,
    media,
    drawnCover,
    contact,
  } = source;
  return {
    category,
    title,
    description,
    priceAED,
    emirate,
    lat,
    lng,
    attrs,
    mediaIds,
    media,
    drawnCover,
    contact,
  };
};

const showcaseOf = ({
  title,
  priceAED,
  mediaIds,
  drawnCover,
}: ListingBody) => ({ title, priceAED, mediaIds, drawnCover });

const sellsSomethingElse = (
  approved: ListingBody,
  edited: ListingBody,
): boolean =>
  ATTR_FIELDS[approved.category].some(
    ({ identity, key }) =>
      identity && approved.attrs[key] !== edited.attrs[key],
  );

const addsContactDetails = (
  approved: ListingBody,
  edited: ListingBody,
): boolean => {
  const seen = contactDetailsIn(approved.description);
  return contactDetailsIn(edited.description).some(
    detail => !seen.includes(detail),
  );
};

/** Splits an edit of a live listing: what buyers see at once, and whether the rest waits. */
export const splitEdit = (
  approved: ListingBody,
  edited: ListingBody,
): { shown: ListingBody; waits: boolean } => {
  if (sellsSomethingElse(approved, edited)) {
    return {
      shown: { ...bodyOf(approved), contact: edited.contact },
      waits: true,
    };
  }
  const textWaits = addsContactDetails(approved, edited);
  return {
    shown: {
      ...edited,
      ...showcaseOf(approved),
      media: approved.media,
      description: (textWaits ? approved : edited).description,
    },
    waits:
      textWaits ||
      JSON.stringify(showcaseOf(approved)) !==
        JSON.stringify(showcaseOf(edited)),
  };
};
