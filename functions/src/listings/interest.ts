import { Refusal } from '../../../domain/calls/errors';
import { joinIds } from '../../../domain/data/documents';
import { QUERIES } from '../../../domain/data/queries';
import { isOnMarket } from '../../../domain/listing/listing';
import {
  noInterest,
  tallied,
  withInterest,
} from '../../../domain/listing/popularity';
import { uaeDay } from '../../../domain/time';
import { forEach } from '../core/forEach';
import { once } from '../core/once';
import { reserve } from '../core/quota';
import { type Handler, type Server, transact, type Work } from '../core/server';
import { amendListing } from './store';

const addInterest = async (
  work: Work,
  listingId: string,
  event: Parameters<typeof withInterest>[1],
): Promise<void> => {
  const interest =
    (await work.find('interest', listingId)) ?? noInterest(listingId);
  work.tx.set(
    work.doc('interest', listingId),
    withInterest(interest, event, work.now()),
  );
};

export const recordView: Handler<'recordView'> = async (
  server,
  { user, address },
  { listingId, installId },
) => {
  const listing = (await server.doc('listings', listingId).get()).data();
  if (!listing || !isOnMarket(listing) || listing.ownerId === user?.id) {
    return;
  }
  const day = uaeDay(server.now());
  try {
    await once(
      server,
      { event: ['view', listingId, day, user?.id ?? installId], days: 2 },
      async work => {
        // A guest names their own install, so one address can add only so many.
        const spend = user
          ? null
          : await reserve(
              work,
              'viewsFromAddress',
              joinIds(address, listingId),
            );
        await addInterest(work, listingId, { kind: 'views', change: 1, day });
        spend?.();
      },
    );
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
  }
};

/** Brings the count in line with whether the save exists now, in whatever order events come. */
export const countSave = (server: Server, savedId: string): Promise<void> =>
  transact(server, async work => {
    const [userId, listingId = ''] = savedId.split('_');
    const saved = await work.find('saved', savedId);
    const counted = await work.find('countedSaves', savedId);
    const listing = await work.find('listings', listingId);
    const mark = work.doc('countedSaves', savedId);

    if (saved && !counted && listing && listing.ownerId !== userId) {
      const day = uaeDay(work.now());
      await addInterest(work, listingId, { kind: 'saves', change: 1, day });
      work.tx.set(mark, { day });
    } else if (counted && !saved) {
      await addInterest(work, listingId, {
        kind: 'saves',
        change: -1,
        day: counted.day,
      });
      work.tx.delete(mark);
    }
  });

export const refreshPopularity = (server: Server): Promise<void> =>
  forEach(server, QUERIES.dueInterest(server.now()), ({ id }) =>
    transact(server, async work => {
      const { interest, popularity } = tallied(
        (await work.find('interest', id)) ?? noInterest(id),
        work.now(),
      );
      const { views, saves } = interest;
      if (await amendListing(work, id, { views, saves, popularity })) {
        work.tx.set(work.doc('interest', id), interest);
      } else {
        work.tx.delete(work.doc('interest', id));
      }
    }),
  );
