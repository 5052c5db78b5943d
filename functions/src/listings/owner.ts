import { standingOf, type User } from '../../../domain/account/user';
import type { CallOutput } from '../../../domain/calls/contract';
import { accepted, ensure } from '../../../domain/calls/errors';
import { MARKET_SETTINGS_ID } from '../../../domain/data/documents';
import {
  checkListing,
  ensureCanPost,
  type ListingInput,
  mediaProblem,
} from '../../../domain/listing/checkListing';
import {
  applyMove,
  type ListingState,
  newListing,
} from '../../../domain/listing/lifecycle';
import type {
  ListingBody,
  ListingFacts,
} from '../../../domain/listing/listing';
import { digest } from '../core/digest';
import { reserve } from '../core/quota';
import { type Handler, type Server, transact, type Work } from '../core/server';
import { claimMedia, ensureUnused } from '../media/media';
import { findListing, getOwnListing, moveListing, storeListing } from './store';

export const ensureCategoryOpen = async (
  server: Server,
  { attrs }: ListingFacts,
): Promise<void> => {
  if (attrs.kind === 'phone') {
    const settings = await server.doc('settings', MARKET_SETTINGS_ID).get();
    ensure(!settings.data()?.phoneNumbersClosed, 'category-closed');
  }
};

const checkedBody = async (
  server: Server,
  user: User,
  input: ListingInput,
): Promise<ListingBody> => {
  const content = accepted(checkListing(input, server.now()));
  ensureCanPost(content, user);
  await ensureCategoryOpen(server, content);

  const media = await claimMedia(server, {
    ownerId: user.id,
    ids: content.mediaIds,
    confidential: false,
  });
  const problem = mediaProblem(media, content.drawnCover);
  ensure(!problem, 'invalid-input', { problems: { media: problem } });
  return { ...content, media };
};

const saveBody = async (
  work: Work,
  { id, ownerId }: { id: string; ownerId: string },
  before: ListingState | null,
  body: ListingBody,
): Promise<CallOutput<'submitListing'>> => {
  const inUse = [
    ...(before?.listing.mediaIds ?? []),
    ...(before?.revision?.mediaIds ?? []),
  ];
  await ensureUnused(
    work,
    body.mediaIds.filter(mediaId => !inUse.includes(mediaId)),
  );
  const standing = standingOf(await work.get('users', ownerId));
  const spend = await reserve(work, 'submissions', ownerId);

  const after = before
    ? applyMove(before, { type: 'edit', body }, work.now())
    : newListing({ id, ownerId, ...standing }, body, work.now());
  spend();
  storeListing(work, before, after);
  return { id, waiting: after.listing.queuedAt !== null };
};

/** A draft always becomes the same listing, so sending it again makes no copy. */
export const submitListing: Handler<'submitListing'> = async (
  server,
  { user },
  { draftId, listing },
) => {
  const body = await checkedBody(server, user, listing);
  const id = digest(user.id, draftId);
  return transact(server, async work =>
    saveBody(work, { id, ownerId: user.id }, await findListing(work, id), body),
  );
};

export const editListing: Handler<'editListing'> = async (
  server,
  { user },
  { id, listing },
) => {
  const body = await checkedBody(server, user, listing);
  return transact(server, async work =>
    saveBody(
      work,
      { id, ownerId: user.id },
      await getOwnListing(work, id, user.id),
      body,
    ),
  );
};

export const changeListing: Handler<'changeListing'> = (
  server,
  { user },
  { id, move },
) =>
  transact(server, async work => {
    const state = await getOwnListing(work, id, user.id);
    if (move === 'renew') {
      await ensureCategoryOpen(server, state.listing);
    }
    if (move === 'delete') {
      storeListing(work, state, null);
    } else {
      moveListing(work, state, { type: move });
    }
  });
