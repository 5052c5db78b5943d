import { accepted, ensure } from '../../../domain/calls/errors';
import {
  chatId,
  type Conversation,
  type Message,
  type MessageContent,
  otherParty,
  withMessage,
} from '../../../domain/chat/chat';
import { joinIds } from '../../../domain/data/documents';
import type { NoticeCode } from '../../../domain/notifications/notification';
import {
  checkOffer,
  ensureRecipient,
  type Offer,
  type OfferStatus,
  STATUS_AFTER,
} from '../../../domain/offers/offer';
import { reserve } from '../core/quota';
import { type Handler, transact, type Work } from '../core/server';
import { getLiveListing } from '../listings/contact';
import { prepareCollapsed } from '../notifications/notify';
import { ensureUnblocked } from './blocks';
import { beginChat } from './conversation';

/** The rules give clients no id with a `_`, so none can take an offer's place. */
const bubbleId = (offerId: string): string => joinIds('offer', offerId);

const post = (
  work: Work,
  chat: Conversation,
  id: string,
  senderId: string,
  content: MessageContent,
): Conversation => {
  const sentAt = Math.max(work.now(), chat.lastMessageAt + 1);
  const message: Message = {
    ...content,
    id,
    conversationId: chat.id,
    senderId,
    sentAt,
  };
  work.tx.create(work.doc('messages', id, chat.id), message);
  return withMessage(chat, message);
};

/** Ends a party's open offer, if they have one. */
const closeOffer = (
  work: Work,
  chat: Conversation,
  fromId: string,
  status: OfferStatus,
): Conversation => {
  const offerId = chat.openOffers[fromId];
  if (offerId) {
    work.tx.update(work.doc('offers', offerId), { status });
    work.tx.update(work.doc('messages', bubbleId(offerId), chat.id), {
      status,
    });
  }
  return { ...chat, openOffers: { ...chat.openOffers, [fromId]: null } };
};

const prepareNotice = (
  work: Work,
  chat: Conversation,
  actorId: string,
  code: NoticeCode,
  amountAED: number,
): Promise<() => void> =>
  prepareCollapsed(work, {
    userId: otherParty(chat, actorId),
    fromId: actorId,
    code,
    refId: chat.id,
    params: { title: chat.listing.title, amountAED },
  });

type Terms = Pick<Offer, 'id' | 'fromId' | 'amountAED' | 'parentOfferId'>;

const placeOffer = async (
  work: Work,
  chat: Conversation,
  terms: Terms,
): Promise<void> => {
  const { id, fromId, amountAED, parentOfferId } = terms;
  await getLiveListing(work, chat.listingId);
  const spend = await reserve(work, 'offers', fromId);
  const notifyOther = await prepareNotice(
    work,
    chat,
    fromId,
    parentOfferId ? 'offerCountered' : 'offerMade',
    amountAED,
  );

  spend();
  notifyOther();
  let next = parentOfferId
    ? closeOffer(work, chat, otherParty(chat, fromId), 'countered')
    : chat;
  next = closeOffer(work, next, fromId, 'superseded');
  next = post(work, next, bubbleId(id), fromId, {
    kind: 'offer',
    offerId: id,
    amountAED,
    status: 'open',
  });
  work.tx.create(work.doc('offers', id), {
    ...terms,
    conversationId: chat.id,
    parties: chat.parties,
    status: 'open',
    createdAt: work.now(),
  });
  work.tx.set(work.doc('conversations', chat.id), {
    ...next,
    openOffers: { ...next.openOffers, [fromId]: id },
  });
};

/** The app names each offer, so a second tap or a retry finds the first. */
const isReplay = async (
  work: Work,
  conversationId: string,
  terms: Terms,
): Promise<boolean> => {
  const earlier = await work.find('offers', terms.id);
  ensure(
    !earlier ||
      (earlier.fromId === terms.fromId &&
        earlier.conversationId === conversationId &&
        earlier.amountAED === terms.amountAED),
    'key-reused',
  );
  return earlier !== undefined;
};

export const createOffer: Handler<'createOffer'> = (server, { user }, input) =>
  transact(server, async work => {
    const terms = {
      ...accepted(checkOffer(input)),
      id: input.id,
      fromId: user.id,
      parentOfferId: null,
    };
    const existing = await work.find('conversations', chatId(input));
    ensure(
      existing ? existing.parties.includes(user.id) : input.buyerId === user.id,
      'not-allowed',
    );
    if (await isReplay(work, chatId(input), terms)) {
      return;
    }
    const { chat, spend } = existing
      ? { chat: existing, spend: null }
      : await beginChat(work, input);
    await ensureUnblocked(work, chat.buyerId, chat.sellerId);
    await placeOffer(work, chat, terms);
    spend?.();
  });

export const respondOffer: Handler<'respondOffer'> = (
  server,
  { user },
  { offerId, response },
) =>
  transact(server, async work => {
    const offer = await work.get('offers', offerId);
    ensureRecipient(offer, user.id);
    const chat = await work.get('conversations', offer.conversationId);
    const status = STATUS_AFTER[response.type];
    const counter =
      response.type === 'counter'
        ? {
            ...accepted(checkOffer(response)),
            id: response.id,
            fromId: user.id,
            parentOfferId: offerId,
          }
        : null;
    if (
      counter ? await isReplay(work, chat.id, counter) : offer.status === status
    ) {
      return;
    }
    ensure(offer.status === 'open', 'offer-closed');
    await ensureUnblocked(work, chat.buyerId, chat.sellerId);
    if (counter) {
      return placeOffer(work, chat, counter);
    }

    const { amountAED } = offer;
    const accepts = status === 'accepted';
    if (accepts) {
      await getLiveListing(work, chat.listingId);
    }
    const notifyOther = await prepareNotice(
      work,
      chat,
      user.id,
      accepts ? 'offerAccepted' : 'offerRejected',
      amountAED,
    );
    notifyOther();
    const closed = closeOffer(work, chat, offer.fromId, status);
    work.tx.set(
      work.doc('conversations', chat.id),
      accepts
        ? post(work, closed, joinIds('accepted', offerId), user.id, {
            kind: 'system',
            event: 'offerAccepted',
            amountAED,
          })
        : closed,
    );
  });
