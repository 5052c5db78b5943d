import { QUERIES } from '../../domain/data/queries';
import { DAY, MINUTE } from '../../domain/time';
import { findUser } from '../../functions/src/accounts/account';
import { mirrorName } from '../../functions/src/accounts/profile';
import { retryTasks } from '../../functions/src/tasks';
import { GROUNDS, newPhone } from '../support/market';
import { newWorld, outcome } from '../support/world';

const world = newWorld();
const { server, read } = world;

const proofOf = async target => {
  world.pass(MINUTE);
  await world.asGuest('requestCode', { target, locale: 'en' });
  return { target, code: world.lastCode(target) };
};

const everyDocument = async () => {
  const collections = [
    ...(await server.db.listCollections()),
    server.db.collectionGroup('messages'),
  ];
  const snapshots = await Promise.all(
    collections.map(collection => collection.get()),
  );
  return snapshots.flatMap(({ docs }) =>
    docs.map(doc => `${doc.ref.path} ${JSON.stringify(doc.data())}`),
  );
};

test('a new phone takes a code, and cannot be someone else’s', async () => {
  const [user, other, phone] = [
    await world.member(),
    await world.member(),
    newPhone(),
  ];
  expect(
    await outcome(user.call('changeContact', await proofOf(other.phone))),
  ).toBe('target-taken');
  await user.call('changeContact', await proofOf(phone));
  expect(await read('users', user.id)).toMatchObject({
    phone,
    email: user.email,
  });
});

test('a new name becomes public', async () => {
  const { id } = await world.member();
  await server.doc('users', id).update({ displayName: 'New name' });
  await mirrorName(server, id);
  expect((await read('profiles', id)).displayName).toBe('New name');
});

test('deletion takes a code sent to the account itself, and waits for a pending payment', async () => {
  const user = await world.member();
  expect(
    await outcome(user.call('deleteAccount', await proofOf(newPhone()))),
  ).toBe('not-allowed');
  await user.call('topUp', {
    key: 'a',
    amountAED: 50,
    cardToken: 'lose-reply',
  });
  expect(
    await outcome(user.call('deleteAccount', await proofOf(user.email))),
  ).toBe('payment-pending');
});

test('a suspension outlasts deleting the account and registering again', async () => {
  const user = await world.member({ suspension: GROUNDS });
  await user.call('deleteAccount', await proofOf(user.email));
  await world.asGuest('verifyCode', await proofOf(user.phone));
  expect((await findUser(server, user.phone)).suspension).not.toBeNull();
});

test('an erasure that its trigger gave up on is finished by the job', async () => {
  const user = await world.member();
  const { id } = await world.publish(user);
  await user.call('deleteAccount', await proofOf(user.email));
  world.pass(DAY);
  await retryTasks(server);
  expect(await read('listings', id)).toBeUndefined();
});

test('after deletion, no document holds the person’s name, phone, e-mail or ID images', async () => {
  const [user, other, moderator] = await Promise.all([
    world.member({ displayName: 'Zubaida' }),
    world.member(),
    world.moderator(),
  ]);
  const signed = text => `${text} Zubaida ${user.phone}`;
  const [own, theirs] = [
    await world.publish(user, {
      title: signed('Camry'),
      description: user.email,
    }),
    await world.publish(other),
  ];
  const gone = await world.publish(user, { title: signed('Old Camry') });
  const images = world.identityImages(user);

  for (const { id } of [own, gone]) {
    await world.save(other, id);
    await world.edit(user, id, { priceAED: 40_000 });
    await world.judge(id);
    await world.runTasks();
  }
  await user.call('changeListing', { id: gone.id, move: 'delete' });
  await world.edit(user, own.id, { priceAED: 30_000 });
  await world.request(user, signed('Patrol'));
  await user.call('submitIdentity', images);
  await moderator.call('judgeIdentity', {
    ...(await world.all(QUERIES.identityQueue()))[0],
    grounds: null,
  });
  await user.call('buyBoost', {
    key: 'a',
    listingId: own.id,
    tier: 'vip',
    cardToken: 'succeed',
    shown: { priceAED: 249, boostUntil: null },
  });
  await user.say({ listingId: theirs.id, buyerId: user.id }, signed('Hello'));
  await other.say({ listingId: own.id, buyerId: other.id }, signed('Dear'));
  await user.call('postReview', {
    sellerId: other.id,
    stars: 1,
    text: signed('Bad'),
  });
  await other.call('postReview', {
    sellerId: user.id,
    stars: 5,
    text: signed('Thanks'),
  });

  const traces = new RegExp(
    [
      'Zubaida',
      user.phone.slice(4),
      user.email,
      images.front,
      images.back,
      images.selfie,
    ].join('|'),
    'i',
  );
  expect(
    (await everyDocument()).filter(text => traces.test(text)).length,
  ).toBeGreaterThan(20);
  await user.call('deleteAccount', await proofOf(user.phone));
  expect(await outcome(world.submit(user))).toBe('sign-in-required');
  await world.runTasks();

  expect((await everyDocument()).filter(text => traces.test(text))).toEqual([]);
  await expect(
    server.providers.media.briefLink(images.front),
  ).rejects.toThrow();
  expect(
    (await world.all(QUERIES.ledger(user.id)))
      .map(({ amountFils }) => amountFils)
      .sort(),
  ).toEqual([-24_900, 24_900]);
  expect((await read('profiles', other.id)).ratingCount).toBe(0);
});
