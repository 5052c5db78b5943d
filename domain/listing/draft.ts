import { catalogEntry, OTHER } from '../catalog';
import type { Emirate } from '../catalog/emirates';
import { entriesOf, pick } from '../collections';
import type { Problems } from '../input/checks';
import type { MediaItem } from '../media/media';
import type { Millis } from '../time';
import type { Category } from './category';
import {
  checkListing,
  type ListingInput,
  type ListingProblemKey,
  mediaProblem,
} from './checkListing';
import { bodyOf, WRITTEN_FIELDS } from './edit';
import { ATTR_FIELDS, type AttrKey } from './fields';
import type { ListingBody } from './listing';

export const DRAFT_STEPS = [
  'category',
  'details',
  'media',
  'location',
  'price',
  'review',
] as const;

export type DraftStep = (typeof DRAFT_STEPS)[number];

export interface DraftMedia extends Omit<MediaItem, 'url'> {
  /** Null until the upload has finished. */
  url: string | null;
  /** Absent for a file that came with the listing being edited. */
  mimeType?: string;
}

/** A listing as typed so far. It lives on the phone. */
export interface Draft extends Omit<ListingInput, 'mediaIds'> {
  id: string;
  /** The listing that this edits; null for a new one. */
  listingId: string | null;
  step: DraftStep;
  /** Set once the seller has changed something, which makes it worth keeping. */
  touched?: true;
  media: DraftMedia[];
}

const USUAL_ATTRS: Record<Category, Draft['attrs']> = {
  car: {
    sellerType: 'owner',
    transmission: 'auto',
    fuel: 'petrol',
    condition: 'used',
  },
  property: { sellerType: 'owner', rentPeriod: 'yearly' },
  number: {
    sellerType: 'owner',
    kind: 'plate',
    vehicleType: 'car',
    plateType: 'private',
  },
};

export const withCategory = (draft: Draft, category: Category): Draft => ({
  ...draft,
  category,
  // Another category's answers stay in the draft, in case the seller goes back.
  attrs: { ...USUAL_ATTRS[category], ...draft.attrs },
  drawnCover: category === 'number',
  step: 'details',
});

export const blankDraft = (id: string, hasPhone: boolean): Draft => ({
  id,
  listingId: null,
  step: 'category',
  category: 'car',
  title: '',
  description: '',
  priceAED: '',
  emirate: null,
  lat: null,
  lng: null,
  attrs: {},
  media: [],
  drawnCover: false,
  contact: { call: hasPhone, whatsapp: hasPhone, chat: true },
});

export const draftToEdit = (listingId: string, body: ListingBody): Draft => ({
  ...bodyOf(body),
  id: listingId,
  listingId,
  step: 'details',
});

/** Keeps what a seller's next advert is likely to share, and none of what is unique. */
export const draftLike = (id: string, body: ListingBody): Draft => ({
  ...draftToEdit(id, body),
  listingId: null,
  title: '',
  media: [],
  attrs: { ...body.attrs, digits: '', permitNumber: '', mileage: '' },
});

/** A new make clears the model, and a city settles the emirate. */
export const withAttr = (
  draft: Draft,
  key: AttrKey,
  value: string | boolean,
): Draft => {
  if (draft.attrs[key] === value) {
    return draft;
  }
  const children = ATTR_FIELDS[draft.category].filter(
    field => field.type === 'catalog' && field.parent === key,
  );
  const cleared = Object.fromEntries(
    children.map(child => [child.key, value === OTHER ? OTHER : '']),
  );
  const next = {
    ...draft,
    attrs: { ...draft.attrs, ...cleared, [key]: value },
  };
  return key === 'city'
    ? {
        ...next,
        emirate: catalogEntry('city', String(value))?.parent as Emirate,
      }
    : next;
};

export const inputOf = (draft: Draft): ListingInput => ({
  ...pick(draft, WRITTEN_FIELDS),
  mediaIds: draft.media.map(({ id }) => id),
});

export const draftProblems = (
  draft: Draft,
  now: Millis,
): Problems<ListingProblemKey> => ({
  ...checkListing(inputOf(draft), now).problems,
  media: mediaProblem(draft.media, draft.drawnCover),
});

const STEP_OF: Partial<Record<ListingProblemKey, DraftStep>> = {
  media: 'media',
  emirate: 'location',
  pin: 'location',
  priceAED: 'price',
  contact: 'price',
};

export const stepsWith = (problems: Problems<ListingProblemKey>): DraftStep[] =>
  DRAFT_STEPS.filter(step =>
    entriesOf(problems).some(([key]) => (STEP_OF[key] ?? 'details') === step),
  );
