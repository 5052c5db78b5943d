import { accepted, ensure } from '../../../domain/calls/errors';
import { joinIds } from '../../../domain/data/documents';
import { QUERIES } from '../../../domain/data/queries';
import { readFirst } from '../../../domain/data/scan';
import {
  adjustedRating,
  checkReview,
  type Review,
} from '../../../domain/trust/review';
import { type Handler, type Server, transact, type Work } from '../core/server';

const adjustRating = async (
  work: Work,
  { sellerId, stars }: Review,
  change: 1 | -1,
): Promise<void> => {
  const profile = await work.find('profiles', sellerId);
  if (profile) {
    const { ratingSpread, ...totals } = adjustedRating(profile, stars, change);
    work.tx.update(work.doc('profiles', sellerId), { ratingSpread, ...totals });
    work.tx.update(work.doc('users', sellerId), totals);
  }
};

/** A block doesn't stop a review, or sellers could dodge them. */
export const postReview: Handler<'postReview'> = async (
  server,
  { user },
  { sellerId, ...input },
) => {
  const id = joinIds(sellerId, user.id);
  const review: Review = {
    ...accepted(checkReview(input)),
    id,
    sellerId,
    authorId: user.id,
    createdAt: server.now(),
  };
  ensure(sellerId !== user.id, 'own-item');
  const [chat] = await readFirst(
    server.source,
    QUERIES.chatsBetween(user.id, sellerId),
    1,
  );
  ensure(chat?.lastMessage, 'chat-required');

  await transact(server, async work => {
    ensure(!(await work.find('reviews', id)), 'already-reviewed');
    await adjustRating(work, review, 1);
    work.tx.create(work.doc('reviews', id), review);
  });
};

export const withdrawReview = (server: Server, id: string): Promise<void> =>
  transact(server, async work => {
    const review = await work.find('reviews', id);
    if (review) {
      await adjustRating(work, review, -1);
      work.tx.delete(work.doc('reviews', id));
    }
  });
