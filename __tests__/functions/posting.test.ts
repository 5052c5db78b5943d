import { randomUUID } from 'node:crypto';
import { joinIds } from '../../domain/data/documents';
import { QUERIES } from '../../domain/data/queries';
import { DAY } from '../../domain/time';
import { reserve } from '../../functions/src/core/quota';
import { transact } from '../../functions/src/core/server';
import { expireListings } from '../../functions/src/listings/expiry';
import {
  countSave,
  refreshPopularity,
} from '../../functions/src/listings/interest';
import { sweepMedia } from '../../functions/src/media/media';
import { COMMANDS } from '../../scripts/operator/commands';
import { CAR, MOBILE } from '../support/market';
import { newWorld, outcome } from '../support/world';

const world = newWorld();
const { read, readCard, submit, publish, judge, edit, upload, pass, server } =
  world;
let seller;

beforeEach(async () => {
  seller = await world.member();
});

test('a listing is searchable only once approved, and its owner is told', async () => {
  const { id, status } = await submit(seller, { priceAED: '٥٥٬٠٠٠' });
  expect([status, await readCard(id)]).toEqual(['pending', undefined]);
  await judge(id);
  expect(await readCard(id)).toMatchObject({
    priceAED: 55_000,
    publishedAt: server.now(),
  });
  expect(await world.inbox(seller)).toMatchObject([
    { type: 'listing_status', code: 'listingApproved', refId: id },
  ]);
});

test('the server names each bad field', async () => {
  const bad = {
    title: 'Car',
    priceAED: '5,5',
    attrs: { ...CAR.attrs, year: 1949, model: 'nissan-patrol' },
  };
  await expect(submit(seller, bad)).rejects.toMatchObject({
    details: {
      problems: {
        title: { code: 'too-short' },
        priceAED: { code: 'ambiguous-number' },
        year: { code: 'year-out-of-range' },
        model: { code: 'invalid' },
      },
    },
  });
});

test('a seller cannot slip in a status or a boost', async () => {
  expect(
    await submit(seller, {
      status: 'live',
      boostTier: 'vip',
      ownerId: 'other',
    }),
  ).toMatchObject({ status: 'pending', boostTier: null, ownerId: seller.id });
});

test('sending a draft twice makes one listing', async () => {
  const input = {
    draftId: 'draft',
    listing: { ...CAR, mediaIds: [upload(seller)] },
  };
  await seller.call('submitListing', input);
  await seller.call('submitListing', input);
  expect(await world.all(QUERIES.listingsOf(seller.id))).toHaveLength(1);
});

test('only the owner can change a listing', async () => {
  const { id } = await publish(seller);
  const other = await world.moderator();
  expect(await outcome(edit(other, id, { mediaIds: [upload(other)] }))).toBe(
    'not-allowed',
  );
  expect(
    await outcome(other.call('changeListing', { id, move: 'delete' })),
  ).toBe('not-allowed');
});

test('an approved price edit keeps the old price until then, and is no free bump', async () => {
  const { id, publishedAt } = await publish(seller);
  pass(9 * DAY);
  await edit(seller, id, { priceAED: 50_000, description: 'New tyres.' });
  expect(await read('listings', id)).toMatchObject({
    priceAED: 55_000,
    description: 'New tyres.',
    shelves: ['live', 'pending'],
  });
  await judge(id);
  expect(await readCard(id)).toMatchObject({
    priceAED: 50_000,
    publishedAt,
  });
});

test('a listing is reminded at 83 days, expires at 90, and can be renewed', async () => {
  const { id, publishedAt } = await publish(seller);
  const codesAfter = async days => {
    pass(days * DAY);
    await expireListings(server);
    return (await world.inbox(seller)).map(({ code }) => code);
  };
  expect(await codesAfter(82)).toEqual(['listingApproved']);
  await codesAfter(1);
  expect(await codesAfter(1)).toEqual(['listingExpiring', 'listingApproved']);
  expect((await codesAfter(6))[0]).toBe('listingExpired');
  expect(await readCard(id)).toBeUndefined();
  await seller.call('changeListing', { id, move: 'renew' });
  expect(await read('listings', id)).toMatchObject({
    status: 'live',
    publishedAt,
    expiresAt: server.now() + 90 * DAY,
  });
});

describe('media', () => {
  test('has to be the seller’s own, public, and used nowhere else', async () => {
    const { mediaIds } = await submit(seller);
    for (const id of [
      upload(await world.member()),
      upload(seller, { confidential: true }),
      'never-uploaded',
      ...mediaIds,
    ]) {
      expect(await outcome(submit(seller, { mediaIds: [id] }))).toBe(
        'media-missing',
      );
    }
  });

  test.each([
    ['photo-required', [120], 0],
    ['video-too-long', [121], 1],
    ['too-many-videos', [5, 5, 5], 1],
    ['too-many-photos', [], 21],
  ])('is refused as %s', async (code, durations, photos) => {
    const mediaIds = [
      ...Array.from({ length: photos }, () => upload(seller)),
      ...durations.map(durationSec =>
        upload(seller, { type: 'video', durationSec }),
      ),
    ];
    await expect(submit(seller, { mediaIds })).rejects.toMatchObject({
      details: { problems: { media: { code } } },
    });
  });

  test('is deleted once nothing refers to it, and not before', async () => {
    const {
      id,
      mediaIds: [old],
    } = await publish(seller);
    const [fresh, isHeld] = [
      upload(seller),
      mediaId => server.providers.media.open(mediaId, '') !== null,
    ];
    await edit(seller, id, { mediaIds: [fresh] });
    await sweepMedia(server);
    expect([old, fresh].map(isHeld)).toEqual([true, true]);
    await judge(id);
    await sweepMedia(server);
    expect([old, fresh].map(isHeld)).toEqual([false, true]);
  });
});

describe('phones', () => {
  test('calls need a confirmed phone', async () => {
    const byEmail = await world.member({ phone: null });
    expect(await outcome(submit(byEmail))).toBe('phone-required');
    expect(
      await outcome(
        submit(byEmail, {
          contact: { call: false, whatsapp: false, chat: true },
        }),
      ),
    ).toBe('ok');
  });

  test('one’s own sign-in number cannot be for sale', async () => {
    expect(
      await outcome(
        submit(seller, {
          ...MOBILE,
          attrs: { ...MOBILE.attrs, digits: seller.phone },
        }),
      ),
    ).toBe('own-login-number');
    await submit(seller, MOBILE);
    await world.asGuest('requestCode', { target: '0507777777', locale: 'en' });
    expect(
      await outcome(
        seller.call('changeContact', {
          target: '0507777777',
          code: world.lastCode('+971507777777'),
        }),
      ),
    ).toBe('number-on-sale');
  });

  test('the operator can close the category', async () => {
    const { id } = await submit(seller, MOBILE);
    await COMMANDS['phone-numbers'](server, 'closed');
    expect([
      await outcome(submit(seller, MOBILE)),
      await outcome(judge(id)),
    ]).toEqual(['category-closed', 'category-closed']);
    await COMMANDS['phone-numbers'](server, 'open');
    expect(await outcome(judge(id))).toBe('ok');
  });

  test('a number is revealed only to a member, by a method that is on, with no block', async () => {
    const { id: listingId } = await publish(seller, {
      contact: { call: true, whatsapp: false, chat: false },
    });
    const buyer = await world.member();
    const reveal = method => buyer.call('revealPhone', { listingId, method });
    expect(
      await outcome(
        world.asGuest('revealPhone', { listingId, method: 'call' }),
      ),
    ).toBe('sign-in-required');
    expect(await reveal('call')).toEqual({ phone: seller.phone });
    expect(await outcome(reveal('whatsapp'))).toBe('contact-off');
    await world.block(seller, buyer);
    expect(await outcome(reveal('call'))).toBe('blocked');
  });
});

test('a daily limit counts each item once, and starts again the next day', async () => {
  const spend = item =>
    outcome(
      transact(server, async work =>
        (await reserve(work, 'reveals', seller.id, item))(),
      ),
    );
  for (let index = 0; index < 50; index++) {
    await spend(`seller ${index}`);
  }
  expect([await spend('seller 0'), await spend('one more')]).toEqual([
    'ok',
    'daily-limit',
  ]);
  pass(DAY);
  expect(await spend('one more')).toBe('ok');
});

test('popularity is views + 5 × saves over thirty days, never the owner’s or a repeat', async () => {
  const { id: listingId } = await publish(seller);
  const buyer = await world.member();
  const figures = async () => {
    await refreshPopularity(server);
    const { views, saves } = await read('listings', listingId);
    return [views, saves, (await readCard(listingId)).popularity];
  };
  for (const viewer of [seller, buyer, buyer]) {
    await viewer.call('recordView', { listingId, installId: randomUUID() });
    await countSave(server, await world.save(viewer, listingId));
    await world.asGuest('recordView', { listingId, installId: 'one-phone' });
  }
  expect(await figures()).toEqual([2, 1, 7]);

  pass(29 * DAY);
  await buyer.call('recordView', { listingId, installId: 'any' });
  expect(await figures()).toEqual([3, 1, 8]);
  pass(DAY);
  expect(await figures()).toEqual([3, 1, 1]);

  await server.doc('saved', joinIds(buyer.id, listingId)).delete();
  await countSave(server, joinIds(buyer.id, listingId));
  expect(await figures()).toEqual([3, 0, 1]);
});
