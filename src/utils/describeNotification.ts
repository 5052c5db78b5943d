import type {
  NoticeCode,
  Notification,
} from '../../domain/notifications/notification';
import { decodeSearch, searchToParams } from '../../domain/search/params';
import type { Destination } from '../navigation/routes';
import { isolate } from './bidi';
import { searchText } from './describeSearch';
import type { Wording } from './wording';

export const notificationText = (
  wording: Wording,
  { code, count, params }: Notification,
): { title: string; body: string } => {
  const { t, format } = wording;
  const values = {
    count,
    title: isolate(
      params.search
        ? searchText(wording, decodeSearch(params.search))
        : (params.title ?? ''),
    ),
    preview: isolate(params.preview ?? ''),
    amount: format.money(params.amountAED ?? 0),
    reason: t(`reasons.${params.reason ?? 'other'}`),
  };
  return {
    title: t(`inbox.titles.${code}`, values),
    body: t(`inbox.bodies.${code}`, values),
  };
};

type Opener = (notification: Notification) => Destination;

const chat: Opener = ({ refId }) => ['Chat', { id: refId }];
const listing: Opener = ({ refId }) => ['Listing', { id: refId }];
const request: Opener = ({ refId }) => ['Request', { id: refId }];
const rejected: Opener = () => ['MyListings', { shelf: 'rejected' }];
const identity: Opener = () => ['VerifyIdentity', undefined];
const account: Opener = () => ['Account', undefined];

const OPENERS: Record<NoticeCode, Opener> = {
  message: chat,
  offerMade: chat,
  offerCountered: chat,
  offerAccepted: chat,
  offerRejected: chat,
  listingApproved: listing,
  listingRejected: rejected,
  revisionApproved: listing,
  revisionRejected: rejected,
  listingExpiring: listing,
  listingExpired: listing,
  listingRemoved: rejected,
  boostEnded: ({ refId }) => ['Boost', { id: refId }],
  requestApproved: request,
  requestRejected: request,
  requestRemoved: request,
  requestMatched: request,
  requestAnswered: listing,
  searchMatched: ({ params }) => [
    'Results',
    searchToParams(decodeSearch(params.search ?? '')),
  ],
  priceDropped: listing,
  identityVerified: identity,
  identityRejected: identity,
  accountSuspended: account,
  accountRestored: account,
};

export const destinationOf: Opener = notification =>
  OPENERS[notification.code](notification);
