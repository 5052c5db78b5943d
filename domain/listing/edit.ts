import { pick } from '../collections';
import { contactDetailsIn } from '../input/contactDetails';
import { ATTR_FIELDS } from './fields';
import type { ListingBody } from './listing';

/** The fields that a draft, a submission and a stored listing all have. */
export const WRITTEN_FIELDS = [
  'category',
  'title',
  'description',
  'priceAED',
  'emirate',
  'lat',
  'lng',
  'attrs',
  'drawnCover',
  'contact',
] as const;

/** A change to any of these always waits for a moderator. */
const REVIEWED_FIELDS = [
  'title',
  'priceAED',
  'mediaIds',
  'drawnCover',
] as const;

export const bodyOf = (source: ListingBody): ListingBody =>
  pick(source, [...WRITTEN_FIELDS, 'mediaIds', 'media']);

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
      ...pick(approved, REVIEWED_FIELDS),
      media: approved.media,
      description: (textWaits ? approved : edited).description,
    },
    waits:
      textWaits ||
      JSON.stringify(pick(approved, REVIEWED_FIELDS)) !==
        JSON.stringify(pick(edited, REVIEWED_FIELDS)),
  };
};
