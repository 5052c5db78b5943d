import { type Checked, checkText } from '../input/checks';
import type { ListingCard } from '../listing/listing';
import type { OfferStatus } from '../offers/offer';
import type { Millis } from '../time';

export const MESSAGE_LENGTH = { min: 1, max: 2000 };

const PREVIEW_LENGTH = 120;

/** A buyer has one chat about a listing, so the phone can name it while offline. */
export interface ChatKey {
  listingId: string;
  buyerId: string;
}

export const chatId = ({ listingId, buyerId }: ChatKey): string =>
  `${listingId}_${buyerId}`;

export const chatKey = (id: string): ChatKey => {
  const [listingId = '', buyerId = ''] = id.split('_');
  return { listingId, buyerId };
};

export type MessageContent =
  | { kind: 'text'; text: string }
  | { kind: 'offer'; offerId: string; amountAED: number; status: OfferStatus }
  | { kind: 'system'; event: 'offerAccepted'; amountAED: number };

export type Message = MessageContent & {
  id: string;
  conversationId: string;
  senderId: string;
  sentAt: Millis;
};

export interface Conversation extends ChatKey {
  id: string;
  sellerId: string;
  parties: string[];
  /** The listing as it was when the chat began, which outlasts its deletion. */
  listing: ListingCard;
  lastMessage: Message | null;
  /** Zero until the first message or offer, which keeps it out of both lists. */
  lastMessageAt: Millis;
  unread: Record<string, number>;
  unreadBy: string[];
  /** For each party, the time of the last message that they have seen. */
  readAt: Record<string, Millis>;
  /** Each party's offer that awaits an answer. */
  openOffers: Record<string, string | null>;
  blocked: boolean;
}

export const checkMessage = (text: string): Checked<string> =>
  checkText(text, MESSAGE_LENGTH);

export const otherParty = (
  { buyerId, sellerId }: Conversation,
  userId: string,
): string => (userId === buyerId ? sellerId : buyerId);

export const previewOf = (text: string): string =>
  [...text].slice(0, PREVIEW_LENGTH).join('');

export const newConversation = (
  listing: ListingCard,
  buyerId: string,
): Conversation => ({
  id: chatId({ listingId: listing.id, buyerId }),
  listingId: listing.id,
  buyerId,
  sellerId: listing.ownerId,
  parties: [buyerId, listing.ownerId],
  listing,
  lastMessage: null,
  lastMessageAt: 0,
  unread: {},
  unreadBy: [],
  readAt: {},
  openOffers: {},
  blocked: false,
});

/** Counts a message in. Messages may be counted in any order. */
export const withMessage = (
  chat: Conversation,
  message: Message,
): Conversation => {
  const recipient = otherParty(chat, message.senderId);
  return {
    ...chat,
    ...(message.sentAt >= chat.lastMessageAt && {
      lastMessageAt: message.sentAt,
      lastMessage:
        message.kind === 'text'
          ? { ...message, text: previewOf(message.text) }
          : message,
    }),
    unread: { ...chat.unread, [recipient]: (chat.unread[recipient] ?? 0) + 1 },
    unreadBy: [...new Set([...chat.unreadBy, recipient])],
  };
};
