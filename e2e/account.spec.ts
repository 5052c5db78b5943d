import { randomUUID } from 'node:crypto';
import { newPhone } from '../__tests__/support/market';
import { joinIds } from '../domain/data/documents';
import { QUERIES } from '../domain/data/queries';
import { formatPhone } from '../domain/input/loginTarget';
import { findUser } from '../functions/src/accounts/account';
import { enterCode, expect, market, signIn, test } from './support/test';

test('acceptance 1: a guest who taps Save registers, and the listing is saved', async ({
  open,
}) => {
  const phone = await open('/listing/advert-0');
  const target = newPhone();
  await phone.tap('Save');
  await expect(phone.heading('Sign in')).toBeVisible();
  await signIn(phone, target);
  await phone.fill({ 'Your name': 'Salem' });
  await phone.tap('Agree and continue');

  await expect(phone.button('Remove from saved')).toBeVisible();
  const { id } = await findUser(market.server, target);
  await expect
    .poll(() => market.read('saved', joinIds(id, 'advert-0')))
    .toBeDefined();
  await phone.page.goto('/saved');
  await expect(phone.byId('listing-card')).toContainText('2020 Nissan Patrol');
});

test('a call survives errors, registration and the restart into Arabic', async ({
  open,
}) => {
  const seller = await market.member();
  const { id } = await market.publish(seller, {
    title: 'Camry & "more" #1?',
    contact: { call: true, whatsapp: true, chat: false },
  });
  const phone = await open(`/listing/${id}`);
  const target = `${randomUUID()}@example.com`;
  await expect(phone.button(/^(Call|WhatsApp|Chat)$/)).toHaveText([
    'Call',
    'WhatsApp',
  ]);
  await phone.tap('Call');

  await phone.fill({ 'Mobile number or e-mail': ` ${target.toUpperCase()}` });
  await phone.page.route('**/requestCode', route => route.abort());
  await phone.tap('Send code');
  await expect(phone.text(/We can’t reach Baraha/)).toBeVisible();
  await phone.page.unroute('**/requestCode');
  await phone.tap('Send code');
  await expect(phone.button(/^New code in \d+ s$/)).toBeDisabled();
  await phone.fill({
    '6-digit code': market.lastCode(target) === '000000' ? '111111' : '000000',
  });
  await phone.tap('Continue');
  await expect(phone.text(/That code isn’t right/)).toBeVisible();
  await phone.fill({ '6-digit code': market.lastCode(target) });
  await phone.tap('Continue');

  await phone.fill({ 'Your name': 'سالم' });
  await phone.tab('العربية').click();
  await expect(phone.field('الاسم')).toHaveValue('سالم');
  const dialled = phone.handOff('Open tel');
  await phone.tap('موافق، متابعة');
  expect(await dialled).toBe(`Open tel:${seller.phone}`);

  const opened = phone.handOff('Open https');
  await phone.tap('واتساب');
  const link = new URL((await opened).slice('Open '.length));
  expect(link.pathname).toBe(`/${seller.phone.slice(1)}`);
  expect(link.searchParams.get('text')).toMatch(
    new RegExp(`Camry & "more" #1\\?.*/listing/${id}$`),
  );
});

test('signing out warns of unsent messages, and leaves nothing for the next account', async ({
  open,
}) => {
  const [user, next] = await Promise.all([market.member(), market.member()]);
  const phone = await open('/listing/advert-0', { as: user });
  await phone.tap('Chat');
  await phone.page.route('**/startChat', route => route.abort());
  await phone.fill({ Message: 'A private word' });
  await phone.tap('Send');
  await expect.poll(phone.stored).toContain(user.email);
  await phone.page.goto('/settings');
  await phone.tap('Sign out');
  await expect(phone.text(/1 message hasn’t been sent/)).toBeVisible();
  await phone.tap('Sign out');

  await expect(phone.heading('Featured')).toBeVisible();
  await phone.page.unroute('**/startChat');
  await phone.link('Chats').click();
  await phone.tap('Sign in');
  await signIn(phone, next.email);
  await expect(phone.heading('No chats yet')).toBeVisible();
  await expect.poll(phone.stored).toContain(next.email);
  expect(await phone.stored()).not.toMatch(
    new RegExp(`${user.id}|${user.email}|A private word`),
  );
  expect(await market.all(QUERIES.everyChatOf(user.id))).toEqual([]);
});

test('a user changes their name, phone and e-mail', async ({ open }) => {
  const user = await market.member();
  const phone = await open('/account', { as: user });
  const number = newPhone();
  await phone.fill({ 'Your name': 'Renamed' });
  await phone.tap('Save name');
  await expect
    .poll(async () => (await market.read('profiles', user.id)).displayName)
    .toBe('Renamed');
  await phone.tap(/^Mobile number/);
  await phone.fill({ 'Mobile number': number });
  await enterCode(phone, number, 'Confirm');
  await expect(phone.text(formatPhone(number))).toBeVisible();
  const email = `new-${user.email}`;
  await phone.tap(/^E-mail/);
  await phone.fill({ 'E-mail': ` ${email.toUpperCase()}` });
  await enterCode(phone, email, 'Confirm');
  await expect(phone.button(/^E-mail/)).toContainText(email);
});

test('deleting an account shows the balance lost, and takes a code', async ({
  open,
}) => {
  const user = await market.member({ walletBalanceFils: 5150 });
  const phone = await open('/settings', { as: user });
  await phone.tap('Delete account');
  await expect(
    phone.text('Your wallet balance of AED 51.50 will be lost.'),
  ).toBeVisible();
  await enterCode(phone, user.email, 'Delete my account for good');
  await expect(phone.heading('Featured')).toBeVisible();
  expect(await market.read('users', user.id)).toBeUndefined();
});
