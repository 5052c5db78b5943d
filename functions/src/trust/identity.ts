import { ensure } from '../../../domain/calls/errors';
import { unique } from '../../../domain/collections';
import { DAY, type Millis } from '../../../domain/time';
import {
  ID_IMAGE_DAYS,
  IDENTITY_PARTS,
  type IdentityCheck,
} from '../../../domain/trust/identity';
import { enqueue } from '../core/enqueue';
import { type Handler, provider, transact, type Work } from '../core/server';
import { claimMedia, ensureUnused } from '../media/media';
import { ensureAwaited, recordRuling } from '../moderation/log';

const keepImagesUntil = (
  work: Work,
  check: IdentityCheck,
  discardAt: Millis | null,
): void =>
  IDENTITY_PARTS.forEach(part =>
    work.tx.update(work.doc('media', check[`${part}MediaId`]), { discardAt }),
  );

export const submitIdentity: Handler<'submitIdentity'> = async (
  server,
  { user },
  { front, back, selfie },
) => {
  const ids = unique([front, back, selfie]);
  ensure(ids.length === IDENTITY_PARTS.length, 'invalid-input');
  const images = await claimMedia(server, {
    ownerId: user.id,
    ids,
    confidential: true,
  });
  ensure(
    images.every(({ type }) => type === 'image'),
    'invalid-input',
  );

  await transact(server, async work => {
    const { verification } = await work.get('users', user.id);
    ensure(
      verification === 'none' || verification === 'rejected',
      'wrong-status',
    );
    await ensureUnused(work, ids);
    const created = work.doc('identityChecks');
    const check: IdentityCheck = {
      id: created.id,
      userId: user.id,
      frontMediaId: front,
      backMediaId: back,
      selfieMediaId: selfie,
      status: 'pending',
      version: 1,
      reviewedBy: null,
      seenBy: [],
      consentedAt: work.now(),
      queuedAt: work.now(),
    };
    work.tx.create(created, check);
    work.tx.update(work.doc('users', user.id), {
      verification: 'pending',
      verificationGrounds: null,
    });
    keepImagesUntil(work, check, null);
  });
};

export const identityImages: Handler<'identityImages'> = async (
  server,
  { user },
  { id },
) => {
  const vault = provider(server, 'media');
  const check = await transact(server, async work => {
    const found = await work.find('identityChecks', id);
    ensure(found?.status === 'pending', 'stale-verdict');
    work.tx.update(work.doc('identityChecks', id), {
      seenBy: unique([...found.seenBy, user.id]),
    });
    return found;
  });
  const [front, back, selfie] = await Promise.all([
    vault.briefLink(check.frontMediaId),
    vault.briefLink(check.backMediaId),
    vault.briefLink(check.selfieMediaId),
  ]);
  return { front, back, selfie };
};

export const judgeIdentity: Handler<'judgeIdentity'> = (
  server,
  { user },
  { id, version, grounds },
) =>
  transact(server, async work => {
    const check = await work.find('identityChecks', id);
    ensureAwaited(check, version);
    const { userId } = check;
    const { displayName } = await work.get('users', userId);
    const status = grounds ? 'rejected' : 'verified';

    work.tx.update(work.doc('identityChecks', id), {
      status,
      reviewedBy: user.id,
      queuedAt: null,
    });
    work.tx.update(work.doc('users', userId), {
      verification: status,
      verificationGrounds: grounds,
    });
    keepImagesUntil(work, check, work.now() + ID_IMAGE_DAYS * DAY);
    if (!grounds) {
      work.tx.update(work.doc('profiles', userId), { verified: true });
      enqueue(work, { type: 'spreadStanding', userId });
    }
    recordRuling(work, {
      moderatorId: user.id,
      decision: grounds ? 'rejected' : 'approved',
      targetType: 'identity',
      targetId: id,
      subjectId: userId,
      title: displayName,
      grounds,
      notice: grounds ? 'identityRejected' : 'identityVerified',
    });
  });
