import { z } from 'zod/v3';
import { BOOST_TIERS } from '../boost/boost';
import { listingInputSchema } from '../listing/checkListing';
import { LOCALES } from '../locale';
import { groundsSchema } from '../moderation/verdict';
import { requestInputSchema } from '../requests/request';
import type { IdentityPart } from '../trust/identity';
import type { PaymentOutcome } from '../wallet/wallet';
import {
  type Call,
  idSchema as id,
  joinedIdSchema,
  returning,
  typedNumberSchema,
} from './call';

const call = returning();

const locale = z.enum(LOCALES);
const proof = { target: z.string(), code: z.string().max(40) };
const cardToken = z.string().min(1).max(4096);
/** A verdict names the version that the moderator saw. No grounds means approval. */
const verdict = {
  id,
  version: z.number().int(),
  grounds: groundsSchema.nullable(),
};

const CODE_ERRORS = [
  'invalid-target',
  'wrong-code',
  'code-expired',
  'too-many-guesses',
  'target-locked',
] as const;
const POSTING_ERRORS = [
  'daily-limit',
  'phone-required',
  'own-login-number',
  'category-closed',
  'media-missing',
  'no-provider',
  'wrong-status',
] as const;
const CONTACT_ERRORS = [
  'listing-not-live',
  'contact-off',
  'blocked',
  'own-item',
  'daily-limit',
] as const;
const VERDICT_ERRORS = ['stale-verdict', 'own-item'] as const;

export type ServerProvider = 'mail' | 'sms' | 'payments' | 'media';

/** Every callable function: who may call it, with what, and what comes back. */
export const CALLS = {
  requestCode: call('anyone', { target: z.string(), locale }, [
    'invalid-target',
    'uae-mobile-only',
    'resend-too-soon',
    'too-many-codes',
    'target-locked',
    'send-failed',
    'no-provider',
  ]),
  verifyCode: returning<{ token: string }>()('anyone', proof, CODE_ERRORS),
  register: call('account', {
    displayName: z.string(),
    locale,
    acceptsTerms: z.literal(true),
  }),
  changeContact: call('member', proof, [
    ...CODE_ERRORS,
    'target-taken',
    'number-on-sale',
  ]),
  deleteAccount: call('account', proof, [...CODE_ERRORS, 'payment-pending']),

  submitListing: returning<{ id: string; waiting: boolean }>()(
    'member',
    { draftId: id, listing: listingInputSchema },
    POSTING_ERRORS,
  ),
  editListing: returning<{ id: string; waiting: boolean }>()(
    'member',
    { id, listing: listingInputSchema },
    POSTING_ERRORS,
  ),
  changeListing: call(
    'member',
    { id, move: z.enum(['markSold', 'renew', 'delete']) },
    ['wrong-status', 'category-closed'],
  ),
  recordView: call('anyone', { listingId: id, installId: id }),
  revealPhone: returning<{ phone: string }>()(
    'member',
    { listingId: id, method: z.enum(['call', 'whatsapp']) },
    CONTACT_ERRORS,
  ),

  startChat: call('member', { listingId: id }, CONTACT_ERRORS),
  createOffer: call(
    'member',
    { id, listingId: id, buyerId: id, amountAED: typedNumberSchema },
    [...CONTACT_ERRORS, 'key-reused'],
  ),
  respondOffer: call(
    'member',
    {
      offerId: id,
      response: z.discriminatedUnion('type', [
        z.object({ type: z.enum(['accept', 'reject']) }),
        z.object({
          type: z.literal('counter'),
          id,
          amountAED: typedNumberSchema,
        }),
      ]),
    },
    [...CONTACT_ERRORS, 'offer-closed', 'key-reused'],
  ),

  topUp: returning<PaymentOutcome>()(
    'member',
    { key: id, amountAED: typedNumberSchema, cardToken },
    ['key-reused', 'no-provider', 'daily-limit'],
  ),
  buyBoost: returning<PaymentOutcome>()(
    'member',
    {
      key: id,
      listingId: id,
      tier: z.enum(BOOST_TIERS),
      /** Without a card, the wallet pays. */
      cardToken: cardToken.nullable(),
      shown: z.object({
        priceAED: z.number(),
        boostUntil: z.number().nullable(),
      }),
    },
    [
      'key-reused',
      'no-provider',
      'daily-limit',
      'listing-not-live',
      'category-closed',
      'checkout-changed',
      'free-boost-used',
      'insufficient-balance',
    ],
  ),

  submitRequest: returning<{ id: string }>()(
    'member',
    { draftId: id, request: requestInputSchema },
    ['daily-limit', 'wrong-status'],
  ),
  editRequest: returning<{ id: string }>()(
    'member',
    { id, request: requestInputSchema },
    ['daily-limit', 'wrong-status'],
  ),
  changeRequest: call('member', { id, move: z.enum(['close', 'delete']) }, [
    'wrong-status',
  ]),
  answerRequest: call('member', { requestId: id, listingId: id }, [
    ...CONTACT_ERRORS,
    'wrong-status',
    'no-match',
  ]),

  postReview: call(
    'member',
    { sellerId: id, stars: z.number(), text: z.string() },
    ['own-item', 'chat-required', 'already-reviewed'],
  ),
  submitIdentity: call(
    'member',
    { front: id, back: id, selfie: id, consents: z.literal(true) },
    ['wrong-status', 'media-missing', 'no-provider'],
  ),

  judgeListing: call('moderator', verdict, [
    ...VERDICT_ERRORS,
    'category-closed',
  ]),
  judgeRequest: call('moderator', verdict, VERDICT_ERRORS),
  judgeIdentity: call('moderator', verdict, VERDICT_ERRORS),
  identityImages: returning<Record<IdentityPart, string>>()(
    'moderator',
    { id },
    [...VERDICT_ERRORS, 'no-provider'],
  ),
  resolveReport: call(
    'moderator',
    { id: joinedIdSchema, grounds: groundsSchema.nullable() },
    VERDICT_ERRORS,
  ),
  removeListing: call(
    'moderator',
    { id, grounds: groundsSchema },
    VERDICT_ERRORS,
  ),
  setSuspension: call(
    'moderator',
    { userId: id, grounds: groundsSchema.nullable() },
    VERDICT_ERRORS,
  ),
  missingProviders: returning<ServerProvider[]>()('moderator', {}),
};

export type CallName = keyof typeof CALLS;

export type CallAccess<Name extends CallName> = (typeof CALLS)[Name]['access'];

export type CallInput<Name extends CallName> = z.infer<
  (typeof CALLS)[Name]['input']
>;

export type CallOutput<Name extends CallName> =
  (typeof CALLS)[Name] extends Call<CallAccess<Name>, unknown, infer Output>
    ? Output
    : never;
