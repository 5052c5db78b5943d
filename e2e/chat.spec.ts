import { randomUUID } from 'node:crypto';
import { chatId } from '../domain/chat/chat';
import { QUERIES } from '../domain/data/queries';
import { expect, market, newTag, test } from './support/test';

const setUp = async () => {
  const [owner, user] = await Promise.all([market.member(), market.member()]);
  const tag = newTag();
  const listing = await market.publish(owner, { title: `Camry ${tag}` });
  const key = { listingId: listing.id, buyerId: user.id };
  return { owner, user, tag, listing, key, chatPath: `/chat/${chatId(key)}` };
};

const say = async (phone, text) => {
  await phone.fill({ Message: text });
  await phone.tap('Send');
};

test('acceptance 5: an offer is countered, and accepting posts a system message', async ({
  open,
}) => {
  const { owner, user, listing } = await setUp();
  const [buyer, seller] = await Promise.all([
    open(`/listing/${listing.id}`, { as: user }),
    open('/more', { as: owner }),
  ]);
  await buyer.tap('Chat');
  await buyer.tap('Make an offer');
  await buyer.fill({ 'Your offer (AED)': '50,000' });
  await buyer.button('Send offer').dblclick();

  await seller.link('Chats, 1 unread').click();
  await seller.link(/Offer of AED 50,000/).click();
  await expect(buyer.byId('offer').getByRole('button')).toHaveCount(0);
  await seller.tap('Counter');
  await seller.fill({ 'Your offer (AED)': '53k' });
  await seller.tap('Send offer');

  await expect(buyer.byId('offer')).toHaveText([
    /Open.*53,000RejectCounterAccept/,
    /Countered.*50,000$/,
  ]);
  await buyer.tap('Accept');
  for (const phone of [buyer, seller]) {
    await expect(phone.text('Offer of AED 53,000 accepted')).toBeVisible();
  }
});

test('acceptance 9: a blocked user’s posts are hidden, and their chat is read-only', async ({
  open,
}) => {
  const { owner, user, tag, key, chatPath } = await setUp();
  await user.say(key, 'Hello');
  await market.request(owner, `Wanted ${tag}`);
  const [a, b] = await Promise.all([
    open(`/search?q=${tag}`, { as: user }),
    open(chatPath, { as: owner }),
  ]);
  await expect(b.field('Message')).toBeVisible();
  await a.byId('listing-card').getByRole('link').click();
  await a.tap('More actions');
  await a.tap('Block');
  await a.confirm('Block');
  await a.tap('Back');

  await expect(a.heading('No matches')).toBeVisible();
  await expect(b.text('This chat is read-only')).toBeVisible();
  await expect(b.field('Message')).toHaveCount(0);
  await a.page.goto('/requests');
  await a.fill({ 'Search requests': tag });
  await expect(a.heading('No requests found')).toBeVisible();

  await a.page.goto('/settings');
  await a.tap('Blocked users');
  await a.tap('Unblock');
  await expect(b.field('Message')).toBeVisible();
});

test('a seller rejects an offer, and blocks from the chat and from the profile', async ({
  open,
}) => {
  const { owner, user, key, chatPath } = await setUp();
  await user.call('createOffer', { ...key, id: randomUUID(), amountAED: 100 });
  const phone = await open(chatPath, { as: owner });
  await phone.tap('Reject');
  await expect(phone.byId('offer')).toHaveText(/Rejected.*100$/);
  expect(await market.inbox(user)).toMatchObject([{ code: 'offerRejected' }]);

  const block = async () => {
    await phone.tap('More actions');
    await phone.tap('Block');
    await phone.confirm('Block');
  };
  await block();
  await expect(phone.text('This chat is read-only')).toBeVisible();
  await phone.follow(`/seller/${user.id}`);
  await phone.tap('Unblock');
  await expect(phone.tab('Reviews')).toBeVisible();
  await block();
  await expect(phone.heading('You blocked this user')).toBeVisible();
});

test('acceptance 12: messages queue offline, outlast a restart, and arrive in order', async ({
  open,
}) => {
  const { owner, user, chatPath } = await setUp();
  const buyer = await open(chatPath, { as: user });
  await expect(buyer.text(/^Never send a deposit/)).toBeVisible();
  await expect.poll(buyer.stored).toContain(user.email);
  await buyer.goOffline();
  for (const text of ['One', 'Two', 'Three']) {
    await say(buyer, text);
    await expect(buyer.byId('bubble').first()).toHaveText(`${text}Queued`);
  }
  await expect.poll(buyer.stored).toContain('Three');
  await buyer.page.reload();
  await expect(buyer.byId('bubble')).toHaveText([
    'ThreeQueued',
    'TwoQueued',
    'OneQueued',
  ]);

  await buyer.goOnline();
  await expect(buyer.page.getByRole('img', { name: 'Sent' })).toHaveCount(3);
  const seller = await open('/inbox', { as: owner });
  await seller.link(/^3 new messages/).click();
  await expect(seller.byId('bubble')).toHaveText([/^Three/, /^Two/, /^One/]);
  await expect(buyer.page.getByRole('img', { name: 'Read' })).toHaveCount(3);
});

test('messages show as typed, bad ones are refused and kept, and older ones page in', async ({
  open,
}) => {
  const { user, key, chatPath } = await setUp();
  await user.say(key, 'The very first');
  for (let amountAED = 1; amountAED <= 26; amountAED++) {
    await user.call('createOffer', { ...key, id: randomUUID(), amountAED });
  }
  const phone = await open(chatPath, { as: user });
  await say(phone, ' \u200f ');
  await expect(phone.text('Write a message first.')).toBeVisible();
  await say(phone, 'x'.repeat(2001));
  await expect(phone.text('Use at most 2,000 characters.')).toBeVisible();
  await expect(phone.field('Message')).toHaveValue('x'.repeat(2001));

  const text =
    '<img src=x onerror=alert(1)> **hi** {{count}} $t(x) \u202eabc\u202c مرحبا 🚗';
  await say(phone, text);
  await expect(
    phone.byId('bubble').first().getByRole('img', { name: 'Sent' }),
  ).toBeVisible();
  expect(
    await phone.byId('bubble').first().locator('> div').first().textContent(),
  ).toBe(text);

  await expect(async () => {
    await phone
      .byId('transcript')
      .evaluate(list => (list.scrollTop = list.scrollHeight));
    await expect(phone.text('The very first')).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [100] });
});

test('with the system’s permission refused, news reaches the inbox alone', async ({
  open,
}) => {
  const { owner, user, key } = await setUp();
  await user.say(key, 'Hello');
  const phone = await open('/settings', { as: user });
  const alerts = [];
  phone.page.on(
    'console',
    line => line.text().startsWith('Alert') && alerts.push(line.text()),
  );
  await phone.flipSwitch('alerts', 'denied');
  await phone.tap('Enable');
  await expect.poll(phone.stored).toContain('denied');
  await expect(phone.text(/^Alerts are off/)).toBeVisible();

  await owner.say(key, 'Hello to you');
  await phone.tap('Back');
  await phone.tap('Notifications, 1 unread');
  await expect(phone.link(/^New message/)).toBeVisible();
  expect(alerts).toEqual([]);
});

test('alerts follow our own prompt, and a toggle silences them but not the inbox', async ({
  open,
}) => {
  const { owner, user, key, chatPath } = await setUp();
  const phone = await open(chatPath, { as: user });
  await phone.tap('Is it still available?');
  await phone.tap('Enable');
  await expect(phone.page.getByRole('img', { name: 'Sent' })).toBeVisible();
  await phone.page.goto('/settings');
  await phone.toggle('Messages').click();
  await expect
    .poll(async () => (await market.read('users', user.id)).muted)
    .toEqual(['message']);

  const alert = phone.handOff('Alert');
  await owner.say(key, 'It is');
  await owner.call('createOffer', {
    ...key,
    id: randomUUID(),
    amountAED: 54_000,
  });
  expect(await alert).toContain('New offer of AED 54,000');
  await phone.page.goto('/inbox');
  await expect(phone.link(/^New (message|offer)/)).toHaveCount(2);
  await phone.tap('Mark all read');
  await expect
    .poll(() => market.all(QUERIES.unreadNotifications(user.id)))
    .toEqual([]);
});
