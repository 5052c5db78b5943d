import { CAR } from '../__tests__/support/market';
import { LOGINS } from '../dev/logins';
import { announceListing } from '../functions/src/alerts/announce';
import { expect, market, queueItem, test } from './support/test';

const carOf = (make, model) => ({
  title: `${make} ${model} for sale`,
  attrs: { ...CAR.attrs, make, model: `${make}-${model}`, year: 1999 },
});

test('acceptance 11: a reversed budget is refused, and corrected it goes to pending', async ({
  open,
}) => {
  const phone = await open('/requests', { as: await market.member() });
  await phone.tap('Post a wanted request');
  await phone.fill({
    'What are you looking for?': 'Villa for sale in Sharjah',
    'Minimum budget': '2,000,000',
    'Maximum budget': '1,000,000',
  });
  await phone.tap('Submit for review');
  await expect(
    phone.text('The minimum can’t be more than the maximum.'),
  ).toBeVisible();
  await phone.fill({ 'Maximum budget': '3m' });
  await phone.tap('Submit for review');
  await expect(
    phone.link(/^Pending Property Sharjah.*AED 2,000,000 – 3,000,000/),
  ).toBeVisible();
});

test('a request is edited, closed and deleted by its owner', async ({
  open,
}) => {
  const user = await market.member();
  const { id } = await market.request(user, 'Wanted Peugeot 508');
  const phone = await open('/requests', { as: user });
  await phone.tab('My requests').click();
  await phone.link(/Peugeot 508/).click();
  await phone.tap('Edit');
  await expect(phone.field('Maximum budget')).toHaveValue('500,000');
  await phone.fill({ 'Maximum budget': '40k' });
  await phone.tap('Submit for review');
  await expect(phone.text('Pending')).toBeVisible();

  await market.judgeRequest(id);
  await phone.link(/^Live.*40,000/).click();
  await phone.tap('Close request');
  await expect(phone.text('Closed')).toBeVisible();
  await phone.tap('Delete');
  await phone.confirm('Delete');
  await expect(phone.heading('You have no requests')).toBeVisible();
});

test('a request in Arabic is matched once by a later listing in English, and answered', async ({
  open,
}) => {
  const [user, owner] = await Promise.all([market.member(), market.member()]);
  const buyer = await open('/requests', { as: user, lang: 'ar' });
  await buyer.tap('أضف طلب شراء');
  await buyer.fill({
    'عمّ تبحث؟': 'مطلوب سوزوكي جيمني ١٩٩٩ احمر',
    'أعلى ميزانية': '٦٠ ألف',
  });
  await buyer.tap('إزالة أحمر');
  await buyer.tap('إرسال للمراجعة');
  await expect(buyer.link(/^قيد المراجعة/)).toBeVisible();

  const moderator = await open('/moderation', { as: LOGINS.moderator });
  await moderator.tab(/^Requests/).click();
  await (
    await queueItem(moderator, user.displayName)
  )
    .getByRole('button', { name: 'Approve' })
    .click();
  await expect(buyer.link(/^منشور/)).toBeVisible();

  const { id } = await market.publish(owner, carOf('suzuki', 'jimny'));
  await buyer.page.goto('/inbox');
  await buyer.link(/^إعلان جديد يطابق طلبك/).click();
  await expect(buyer.byId('listing-card').first()).toContainText(
    'suzuki jimny for sale',
  );
  await announceListing(market.server, id);
  expect(
    (await market.inbox(user)).filter(({ code }) => code === 'requestMatched'),
  ).toMatchObject([{ count: 1 }]);

  const seller = await open('/my-listings', { as: owner });
  await seller.tap('More actions');
  await seller.tap('Buyers who want this');
  await seller.button('Answer with my listing').first().click();
  await expect(seller.text('Sent to the buyer')).toBeVisible();
  await expect(buyer.heading('ردود البائعين')).toBeVisible();
});

test('a lower price reaches those who saved the listing, once it is approved', async ({
  open,
}) => {
  const [user, owner] = await Promise.all([market.member(), market.member()]);
  const { id } = await market.publish(owner);
  await market.save(user, id);
  const phone = await open('/saved', { as: user });
  await expect(phone.byId('listing-card')).toContainText('55,000');
  await market.edit(owner, id, { priceAED: 49_000 });
  await market.judge(id);

  await expect(phone.byId('listing-card')).toContainText('49,000');
  await phone.follow('/inbox');
  await phone.link(/^Price dropped to AED 49,000/).click();
  await expect(phone.heading('2016 Toyota Camry')).toBeVisible();
});

test('a saved search alerts its owner, and opens its results', async ({
  open,
}) => {
  const phone = await open('/search?q=subaru forester 1999', {
    as: await market.member(),
  });
  await phone.tap('Save this search');
  await expect(phone.button('Remove saved search')).toBeVisible();
  await market.publish(await market.member(), carOf('subaru', 'forester'));
  await phone.tap('Back');
  await phone.tap('Notifications, 1 unread');
  await phone.link(/^A new match for your search/).click();
  await expect(phone.byId('listing-card').first()).toContainText(
    '1999 Subaru Forester',
  );

  await phone.page.goto('/saved');
  await phone.tab('Searches').click();
  await phone.toggle('Tell me about new matches').click();
  await expect(phone.toggle('Tell me about new matches')).not.toBeChecked();
  await phone.tap('Remove saved search');
  await expect(phone.heading('No saved searches')).toBeVisible();
});
