import { z } from 'zod/v3';
import type { User } from '../account/user';
import { idSchema, typedNumberSchema } from '../calls/call';
import { ensure } from '../calls/errors';
import { catalogEntry } from '../catalog';
import {
  type Coordinates,
  type Emirate,
  EMIRATES,
  isInUae,
} from '../catalog/emirates';
import {
  checkAll,
  type Checked,
  type CheckedForm,
  checkInteger,
  checkLine,
  checkText,
  type Problem,
  refused,
} from '../input/checks';
import { listedForms } from '../input/loginTarget';
import { MEDIA_LIMITS, type MediaItem } from '../media/media';
import type { Millis } from '../time';
import { CATEGORIES } from './category';
import { checkAttrs } from './checkAttrs';
import type { FieldKey } from './fields';
import { PRICE_FIELD } from './fields/common';
import type { ListingContent } from './listing';

export const TITLE_LENGTH = { min: 5, max: 80 };
export const DESCRIPTION_LENGTH = { min: 0, max: 4000 };

/** The shape of a listing as typed. `checkListing` holds its rules. */
export const listingInputSchema = z.object({
  category: z.enum(CATEGORIES),
  title: z.string(),
  description: z.string(),
  priceAED: typedNumberSchema,
  emirate: z.enum(EMIRATES).nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  attrs: z.record(z.unknown()),
  mediaIds: z.array(idSchema).max(MEDIA_LIMITS.photos + MEDIA_LIMITS.videos),
  drawnCover: z.boolean(),
  contact: z.object({
    call: z.boolean(),
    whatsapp: z.boolean(),
    chat: z.boolean(),
  }),
});

export type ListingInput = z.infer<typeof listingInputSchema>;

export type ListingProblemKey =
  FieldKey | 'title' | 'description' | 'media' | 'pin' | 'contact';

const checkPin = ({ lat, lng }: ListingInput): Checked<Coordinates> => {
  if (lat === null || lng === null) {
    return refused('pin-required');
  }
  return isInUae({ lat, lng })
    ? { value: { lat, lng } }
    : refused('pin-outside-uae');
};

const checkEmirate = (
  emirate: Emirate | null,
  city: string | undefined,
): Checked<Emirate> => {
  if (!emirate) {
    return refused('required');
  }
  return city && catalogEntry('city', city)?.parent !== emirate
    ? refused('city-outside-emirate')
    : { value: emirate };
};

/** The rules of a listing, for the wizard and the server alike. */
export const checkListing = (
  input: ListingInput,
  now: Millis,
): CheckedForm<ListingContent, ListingProblemKey> => {
  const { category } = input;
  const { attrs, problems } = checkAttrs(category, input.attrs, now);
  const checked = checkAll({
    title: checkLine(input.title, TITLE_LENGTH),
    description: checkText(input.description, DESCRIPTION_LENGTH),
    priceAED: checkInteger(input.priceAED, PRICE_FIELD),
    emirate: checkEmirate(input.emirate, attrs.city),
    pin: checkPin(input),
    contact: Object.values(input.contact).includes(true)
      ? { value: input.contact }
      : refused('contact-required'),
  });
  if (checked.problems || Object.keys(problems).length > 0) {
    return { problems: { ...problems, ...checked.problems } };
  }
  const { pin, ...fields } = checked.value;
  return {
    value: {
      ...fields,
      ...pin,
      category,
      attrs,
      mediaIds: [...new Set(input.mediaIds)],
      drawnCover: category === 'number' && input.drawnCover,
    },
  };
};

export const needsPhone = ({
  contact,
}: Pick<ListingContent, 'contact'>): boolean =>
  contact.call || contact.whatsapp;

/** Whoever bought a seller's own sign-in number would inherit their account. */
export const ensureCanPost = (
  content: ListingContent,
  { phone }: User,
): void => {
  ensure(phone || !needsPhone(content), 'phone-required');
  ensure(
    !phone || !listedForms(phone).includes(content.attrs.digits ?? ''),
    'own-login-number',
  );
};

export const mediaProblem = (
  media: readonly Pick<MediaItem, 'type' | 'durationSec'>[],
  drawnCover: boolean,
): Problem | undefined => {
  const videos = media.filter(item => item.type === 'video');
  const photos = media.length - videos.length + Number(drawnCover);
  if (photos > MEDIA_LIMITS.photos) {
    return { code: 'too-many-photos', max: MEDIA_LIMITS.photos };
  }
  if (videos.length > MEDIA_LIMITS.videos) {
    return { code: 'too-many-videos', max: MEDIA_LIMITS.videos };
  }
  if (
    videos.some(
      video => (video.durationSec ?? Infinity) > MEDIA_LIMITS.videoSeconds,
    )
  ) {
    return { code: 'video-too-long', max: MEDIA_LIMITS.videoSeconds };
  }
  return photos === 0 ? { code: 'photo-required' } : undefined;
};
