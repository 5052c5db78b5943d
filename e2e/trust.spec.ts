import { LOGINS } from '../dev/logins';
import { PHOTOS } from './support/phone';
import { expect, market, newTag, queueItem, test } from './support/test';

const consoleAt = async (open, view) => {
  const phone = await open('/moderation', { as: LOGINS.moderator });
  await phone.tab(new RegExp(`^${view}`)).click();
  return phone;
};

test('a buyer reviews a seller after a chat, once', async ({ open }) => {
  const [seller, user] = await Promise.all([market.member(), market.member()]);
  await user.say(
    { listingId: (await market.publish(seller)).id, buyerId: user.id },
    'Hello',
  );
  const phone = await open(`/seller/${seller.id}`, { as: user });
  await phone.tap('Write a review');
  await phone.radio('4 out of 5').click();
  await phone.fill({ 'How did it go?': 'Honest and quick' });
  await phone.tap('Post review');
  await phone.tab('Reviews').click();
  await expect(phone.text('Honest and quick')).toBeVisible();
  await expect(phone.text('4.0')).toBeVisible();
  await expect(phone.button('Write a review')).toHaveCount(0);
});

test('an identity check is rejected with a reason, and a second try earns the badge', async ({
  open,
}) => {
  const user = await market.member();
  await user.call('submitIdentity', market.identityImages(user));
  const [phone, moderator] = await Promise.all([
    open('/verify', { as: user }),
    consoleAt(open, 'Identity'),
  ]);
  await (
    await queueItem(moderator, user.displayName)
  )
    .getByRole('button', { name: 'Reject' })
    .click();
  await moderator.radio(/selfie/i).click();
  await moderator.tap('Reject');
  await expect(phone.text('Not approved. You can try again')).toBeVisible();
  for (const [index, part] of [/front/, /back/, /^Selfie/].entries()) {
    await phone.pickFiles(part, PHOTOS[index]);
  }
  await expect(phone.text('Added. Tap to retake')).toHaveCount(3);
  await expect(phone.button('Submit for review')).toBeDisabled();
  await phone.checkbox(/^I agree/).click();
  await phone.tap('Submit for review');
  await expect(phone.heading('In review')).toBeVisible();

  await moderator.tab('History').click();
  await moderator.tab(/^Identity/).click();
  const item = await queueItem(moderator, user.displayName);
  await expect
    .poll(() =>
      item
        .getByRole('img', { name: 'Selfie' })
        .evaluate(image => image.naturalWidth),
    )
    .toBeGreaterThan(0);
  await item.getByRole('button', { name: 'Approve' }).click();
  await expect(phone.heading('Verified')).toBeVisible();
  await phone.page.goto(`/seller/${user.id}`);
  await expect(phone.text('Verified')).toBeVisible();
});

test('a report ends in removal, which the owner and the history show', async ({
  open,
}) => {
  const [owner, tag] = [await market.member(), newTag()];
  const { id } = await market.publish(owner, { title: `Camry ${tag}` });
  const reporter = await open(`/listing/${id}`, { as: await market.member() });
  await reporter.tap('More actions');
  await reporter.tap('Report listing');
  await reporter.radio('Scam or fraud').click();
  await reporter.fill({ Note: 'Wants a deposit first' });
  await reporter.tap('Send report');
  await expect(reporter.text(/^Thank you/)).toBeVisible();

  const moderator = await consoleAt(open, 'Reports');
  await (
    await queueItem(moderator, tag)
  )
    .getByRole('button', { name: 'Remove listing' })
    .click();
  await moderator.radio('Scam or fraud').click();
  await moderator.tap('Remove listing');

  const seller = await open('/inbox', { as: owner });
  await seller.link(/^Your listing was removed/).click();
  await expect(seller.byId('own-listing')).toContainText(
    'Removed by a moderatorScam or fraud',
  );
  await moderator.tab('History').click();
  await expect(
    moderator.link(new RegExp(`^Removed.*${tag}.*Demo Moderator`)),
  ).toBeVisible();
  await reporter.page.reload();
  await expect(reporter.heading('No longer here')).toBeVisible();
});

test('a moderator is shown hints, and suspends and restores a user, who sees why', async ({
  open,
}) => {
  const [user, tag] = [await market.member(), newTag()];
  await market.publish(user);
  await market.submit(user, {
    title: `Camry ${tag}`,
    description: 'Call ٠٥٠ ١٢٣ ٤٥٦٧',
  });
  const [moderator, phone] = await Promise.all([
    consoleAt(open, 'Listings'),
    open('/more', { as: user }),
  ]);
  const item = await queueItem(moderator, tag);
  await expect(item).toContainText(
    /repeat of the seller’s own advert.*link or a phone number/,
  );
  await item.getByRole('link').first().click();
  await moderator.tap('More actions');
  await moderator.tap('Suspend user');
  await moderator.radio('Spam').click();
  await moderator.tap('Suspend user');
  await expect(phone.text('Spam')).toBeVisible();

  await moderator.tap('More actions');
  await moderator.tap('Restore user');
  await expect(phone.text('Your account is suspended')).toHaveCount(0);
});
