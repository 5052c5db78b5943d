import { GROUNDS } from '../__tests__/support/market';
import { LOGINS } from '../dev/logins';
import { joinIds } from '../domain/data/documents';
import { expect, market, newTag, queueItem, test } from './support/test';

const goOnToPrice = async phone => {
  for (const step of ['The details', 'Photos and video', 'Where is it?']) {
    await expect(phone.heading(step)).toBeVisible();
    await phone.tap('Next');
  }
  await expect(phone.heading('Price and contact')).toBeVisible();
};

test('a listing is fixed after a rejection, renewed after it expires, copied and deleted', async ({
  open,
}) => {
  const user = await market.member();
  const { id } = await market.submit(user);
  await market.judge(id, GROUNDS);
  const phone = await open('/my-listings', { as: user });
  await phone.tab('Rejected').click();
  await expect(phone.byId('own-listing')).toContainText(GROUNDS.note);
  await phone.tap('Fix and resubmit');
  await phone.fill({ Title: 'An honest Camry' });
  await goOnToPrice(phone);
  await phone.tap('Next');
  await phone.tap('Save changes');
  await phone.tap('My listings');
  await expect(phone.byId('own-listing')).toContainText(
    /An honest Camry.*Waiting for a moderator/,
  );

  await market.judge(id);
  await market.server.doc('listings', id).update({ expiresAt: Date.now() });
  await phone.tab('Sold/Expired').click();
  await phone.tap('Renew');
  await expect(phone.heading('Nothing here')).toBeVisible();
  await phone.tab('Live').click();
  await expect(phone.byId('own-listing')).toContainText('90 days left');

  await phone.tap('More actions');
  await phone.tap('Post similar');
  await expect(phone.button('Model: Camry')).toBeVisible();
  await phone.follow('/my-listings');
  await phone.tap('More actions');
  await phone.tap('Delete');
  await phone.confirm('Delete');
  await expect(phone.heading('Nothing here')).toBeVisible();
  expect(await market.readCard(id)).toBeUndefined();
});

test('an edit of a live listing is rejected, fixed and approved while the old price shows', async ({
  open,
}) => {
  const [user, tag] = [await market.member(), newTag()];
  const { id } = await market.publish(user, { title: `Camry ${tag}` });
  const seller = await open('/my-listings', { as: user });
  const editPrice = async (from, to) => {
    await seller.tap('Edit');
    await goOnToPrice(seller);
    await expect(seller.field('Price (AED)')).toHaveValue(from);
    await seller.fill({ 'Price (AED)': to });
    await seller.tap('Next');
    await seller.tap('Save changes');
    await seller.tap('My listings');
    await expect(seller.byId('own-listing')).toContainText(
      /55,000.*Your edit is in review/,
    );
  };
  await editPrice('55,000', '5');

  const moderator = await open('/moderation', { as: LOGINS.moderator });
  const item = await queueItem(moderator, tag);
  await expect(item).toContainText(/BeforeAED 55,000AfterAED 5/);
  await item.getByRole('button', { name: 'Reject' }).click();
  await moderator.radio('The price isn’t realistic').click();
  await moderator.tap('Reject');

  await seller.tab('Rejected').click();
  await expect(seller.text('The price isn’t realistic')).toBeVisible();
  await editPrice('5', '50000');
  await market.judge(id);
  await seller.tab('Live').click();
  await expect(seller.byId('own-listing')).toContainText('50,000');
});

test('acceptance 8: a sold listing leaves search, greys out in Saved and takes no offers', async ({
  open,
}) => {
  const [owner, user, tag] = [
    await market.member(),
    await market.member(),
    newTag(),
  ];
  const { id } = await market.publish(owner, { title: `Camry ${tag}` });
  const { conversationId } = await user.say(
    { listingId: id, buyerId: user.id },
    'Hello',
  );
  const buyer = await open(`/search?q=${tag}`, { as: user });
  await buyer.tap('Save');
  await expect
    .poll(() => market.read('saved', joinIds(user.id, id)))
    .toBeDefined();
  await buyer.page.goto(`/chat/${conversationId}`);
  await buyer.tap('Make an offer');
  await buyer.fill({ 'Your offer (AED)': '50000' });

  const seller = await open('/my-listings', { as: owner });
  await seller.tap('More actions');
  await seller.tap('Mark sold');
  await seller.confirm('Mark sold');
  await expect(seller.heading('Nothing here')).toBeVisible();
  await seller.tab('Sold/Expired').click();
  await expect(seller.byId('own-listing')).toContainText(tag);

  await buyer.tap('Send offer');
  await expect(
    buyer.text('This listing is no longer available.'),
  ).toBeVisible();
  await buyer.page.goto('/saved');
  await expect(buyer.byId('listing-card')).toContainText('Sold');
  await expect(
    buyer.byId('listing-card').getByRole('link').locator('> div').first(),
  ).toHaveCSS('opacity', '0.3');
  await buyer.page.goto(`/search?q=${tag}`);
  await expect(buyer.heading('No matches')).toBeVisible();
});
