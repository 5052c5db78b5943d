import { MOBILE, newPhone } from '../__tests__/support/market';
import { DAY } from '../domain/time';
import { expect, market, newTag, test } from './support/test';

const sellerWith = async walletBalanceFils => {
  const user = await market.member({ walletBalanceFils });
  const tag = newTag();
  return {
    user,
    tag,
    id: (await market.publish(user, { title: `Camry ${tag}` })).id,
  };
};

const chargesOf = user =>
  market.server.providers.payments
    .taken()
    .filter(({ reference }) => reference.startsWith(user.id))
    .map(({ amountFils }) => amountFils);

test('acceptance 6: VIP on 50 AED says Insufficient balance, and offers the shortfall', async ({
  open,
}) => {
  const { user } = await sellerWith(5000);
  const phone = await open('/my-listings', { as: user });
  await phone.tap('Boost');
  await phone.radio(/VIP/).click();
  await expect(phone.text('Insufficient balance')).toBeVisible();
  expect(await market.balance(user)).toBe(5000);

  await phone.tap('Top up AED 199');
  await phone.tap('Pay by card');
  await phone.tap('Pay AED 249');
  await expect(phone.heading('Your listing is boosted')).toBeVisible();
  expect(await market.balance(user)).toBe(0);
});

test('acceptance 7: 300 AED and VIP leave 51, the carousel and thirty days', async ({
  open,
}) => {
  const user = await market.member();
  const digits = newPhone().replace('+971', '0');
  const { id } = await market.publish(user, {
    ...MOBILE,
    attrs: { ...MOBILE.attrs, digits },
  });
  const phone = await open('/more', { as: user });
  await phone.tap(/^Wallet/);
  await phone.tap('Top up');
  await phone.fill({ 'Amount (AED)': '9.99' });
  await phone.tap('Pay by card');
  await expect(phone.text('Enter a number from 10 to 10,000.')).toBeVisible();
  await phone.fill({ 'Amount (AED)': '300' });
  await phone.tap('Pay by card');
  await expect(phone.byId('balance')).toContainText('AED300');

  await phone.page.goto(`/boost/${id}`);
  await phone.radio(/VIP/).click();
  await phone.button('Pay AED 249').dblclick();
  await phone.tap('Done');
  const { boostUntil } = await market.read('listings', id);
  expect((boostUntil - Date.now()) / DAY).toBeCloseTo(30, 2);

  await phone.tab('Numbers').click();
  await expect(phone.byId('vip-carousel')).toContainText(digits.slice(-4));
  await phone.page.goto('/wallet');
  await expect(phone.byId('balance')).toContainText('AED51');
  await phone.tap(/^VIP boost/);
  await expect(phone.page.getByRole('dialog')).toContainText('AED 249');
  expect(chargesOf(user)).toEqual([30_000]);
  await user.call('changeListing', { id, move: 'delete' });
});

test('the free boost is used once, and replacing it shows the days lost', async ({
  open,
}) => {
  const { user, id } = await sellerWith(9900);
  const phone = await open('/my-listings', { as: user });
  await phone.tap('Boost');
  await phone.radio(/Free/).click();
  await phone.tap('Start free boost');
  await phone.tap('Done');
  await expect(phone.byId('own-listing')).toContainText('3 days left');

  await phone.tap('Boost');
  await expect(
    phone.text(/^This replaces your current boost.*3 days/),
  ).toBeVisible();
  await expect(phone.radio(/Free/)).toBeDisabled();
  await phone.tap('Pay AED 99');
  await phone.tap('Done');
  await expect(phone.byId('own-listing')).toContainText('14 days left');
  expect([
    await market.balance(user),
    (await market.read('listings', id)).boostTier,
  ]).toEqual([0, 'featured']);
});

test('a boost by card is blocked offline, declined, and then paid', async ({
  open,
}) => {
  const { user, id } = await sellerWith(0);
  const phone = await open(`/boost/${id}`, { as: user });
  await expect(phone.radio('Card')).toBeChecked();
  await phone.goOffline();
  await expect(phone.button('Pay AED 99')).toBeDisabled();
  await phone.goOnline();

  await phone.flipSwitch('card', 'decline');
  await phone.tap('Pay AED 99');
  await expect(phone.text(/^The card payment didn’t go through/)).toBeVisible();
  await phone.flipSwitch('card', 'succeed');
  await phone.tap('Pay AED 99');
  await expect(phone.heading('Your listing is boosted')).toBeVisible();
  expect([
    chargesOf(user),
    (await market.read('listings', id)).boostTier,
  ]).toEqual([[9900], 'featured']);
});

test('a lost reply shows Confirming payment, and ends in one charge and its credit', async ({
  open,
}) => {
  const user = await market.member();
  const phone = await open('/wallet', { as: user });
  let held;
  await phone.page.route('**/topUp', route => {
    held = route.request();
    return route.abort();
  });
  await phone.flipSwitch('card', 'lose-reply');
  await phone.tap('Top up');
  await phone.tap('AED 100');
  await phone.tap('Pay by card');
  await expect(phone.text('Confirming payment')).toBeVisible();

  await phone.page.request.fetch(held);
  await expect(phone.byId('balance')).toContainText('AED100');
  expect(chargesOf(user)).toEqual([10_000]);
});
