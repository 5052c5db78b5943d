import { ensure } from '../../../domain/calls/errors';
import { LISTING_DAYS } from '../../../domain/listing/lifecycle';
import { cardOf, isOnMarket } from '../../../domain/listing/listing';
import { fitsRequest } from '../../../domain/requests/browse';
import { ensureUnblocked } from '../chat/blocks';
import { once } from '../core/once';
import { reserve } from '../core/quota';
import type { Handler } from '../core/server';
import { getLiveListing } from '../listings/contact';
import { notify } from '../notifications/notify';

const ANSWERS_KEPT = 50;

export const answerRequest: Handler<'answerRequest'> = (
  server,
  { user },
  { requestId, listingId },
) =>
  once(
    server,
    { event: ['answer', user.id, requestId, listingId], days: LISTING_DAYS },
    async work => {
      const request = await work.get('requests', requestId);
      const listing = await getLiveListing(work, listingId);
      ensure(listing.ownerId === user.id, 'not-allowed');
      ensure(request.ownerId !== user.id, 'own-item');
      ensure(isOnMarket(request), 'wrong-status');
      ensure(fitsRequest(request, cardOf(listing)), 'no-match');
      await ensureUnblocked(work, user.id, request.ownerId);
      const spend = await reserve(work, 'answers', user.id);

      spend();
      work.tx.update(work.doc('requests', requestId), {
        answerIds: [listingId, ...request.answerIds].slice(0, ANSWERS_KEPT),
      });
      notify(work, {
        userId: request.ownerId,
        fromId: user.id,
        code: 'requestAnswered',
        refId: listingId,
        params: { title: listing.title, amountAED: listing.priceAED },
      });
    },
  );
