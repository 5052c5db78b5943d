import { chunks } from '../../../domain/collections';
import { QUERIES } from '../../../domain/data/queries';
import { ANY_OF_LIMIT } from '../../../domain/data/query';
import {
  cardOf,
  comparablePrice,
  isOnMarket,
  type ListingCard,
} from '../../../domain/listing/listing';
import type { Notice } from '../../../domain/notifications/notification';
import { fitsRequest } from '../../../domain/requests/browse';
import { matches } from '../../../domain/search/matches';
import { decodeSearch } from '../../../domain/search/params';
import { bucketsOf } from '../../../domain/search/watch';
import { areBlocked } from '../chat/blocks';
import { forEach } from '../core/forEach';
import { once } from '../core/once';
import type { Server } from '../core/server';
import { prepareCollapsed } from '../notifications/notify';

/** A listing is announced again after each approved edit, but not to the same people. */
const REMEMBERED_DAYS = 365;

const liveCard = async (
  server: Server,
  listingId: string,
): Promise<ListingCard | null> => {
  const listing = (await server.doc('listings', listingId).get()).data();
  return listing && isOnMarket(listing) ? cardOf(listing) : null;
};

const alertOnce = async (
  server: Server,
  card: ListingCard,
  occasion: string | number,
  notice: Notice,
): Promise<void> => {
  if (notice.userId === card.ownerId) {
    return;
  }
  await once(
    server,
    {
      event: [notice.code, notice.userId, card.id, occasion],
      days: REMEMBERED_DAYS,
    },
    async work => {
      if (!(await areBlocked(work, notice.userId, card.ownerId))) {
        const notifyWatcher = await prepareCollapsed(work, notice);
        notifyWatcher();
      }
    },
  );
};

/** Tells the owners of the saved searches and requests that a listing answers. */
export const announceListing = async (
  server: Server,
  listingId: string,
): Promise<void> => {
  const card = await liveCard(server, listingId);
  if (!card) {
    return;
  }
  for (const buckets of chunks(bucketsOf(card), ANY_OF_LIMIT)) {
    await forEach(
      server,
      QUERIES.searchesWatching(buckets, comparablePrice(card)),
      async ({ id, userId, search }) => {
        if (matches(decodeSearch(search), card)) {
          await alertOnce(server, card, search, {
            userId,
            code: 'searchMatched',
            refId: id,
            params: { search },
          });
        }
      },
    );
    await forEach(
      server,
      QUERIES.requestsWatching(buckets, comparablePrice(card)),
      async request => {
        if (fitsRequest(request, card)) {
          const { id, ownerId, title } = request;
          await alertOnce(server, card, id, {
            userId: ownerId,
            code: 'requestMatched',
            refId: id,
            params: { title },
          });
        }
      },
    );
  }
};

export const announcePriceDrop = async (
  server: Server,
  listingId: string,
  priceAED: number,
): Promise<void> => {
  const card = await liveCard(server, listingId);
  if (card?.priceAED === priceAED) {
    await forEach(server, QUERIES.saversOf(listingId), ({ userId }) =>
      alertOnce(server, card, priceAED, {
        userId,
        fromId: card.ownerId,
        code: 'priceDropped',
        refId: listingId,
        params: { title: card.title, amountAED: priceAED },
      }),
    );
  }
};
