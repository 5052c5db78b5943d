import { newPhone } from '../__tests__/support/market';
import { LOGINS } from '../dev/logins';
import { QUERIES } from '../domain/data/queries';
import { PHOTOS } from './support/phone';
import {
  enterCode,
  expect,
  market,
  newTag,
  queueItem,
  test,
} from './support/test';

const choose = async (phone, label, typed, name = typed) => {
  await phone.tap(`${label}: Choose`);
  await phone.fill({ 'Type a name': typed });
  await phone.radio(name).click();
};

const placeAndPrice = async (phone, price) => {
  await phone.radio('Dubai').click();
  await phone.page.getByRole('img', { name: 'Map of the location' }).click();
  await phone.tap('Next');
  await phone.field('Price (AED)').pressSequentially(price);
};

const submit = async phone => {
  await phone.tap('Next');
  await phone.tap('Submit for review');
  await expect(phone.heading('Sent for review')).toBeVisible();
};

test('acceptance 4: a flat is pending, then approved, found and announced', async ({
  open,
}) => {
  const tag = newTag();
  const seller = await open('/', { as: await market.member() });
  await seller.tap('Post a listing');
  await seller.tap(/^A property/);
  for (const option of ['For rent', 'Apartment', 'Furnished']) {
    await seller.radio(option).click();
  }
  await choose(seller, 'City', 'Dubai');
  await choose(seller, 'Area', 'القوز', 'Al Quoz');
  await seller.fill({
    Bedrooms: '٢',
    Bathrooms: '2',
    'Size (sq ft)': '1,200',
    Title: `Bright flat ${tag}`,
  });
  await seller.tap('Next');
  await seller.pickFiles('Add photos', PHOTOS);
  await expect(seller.byId('media-tile')).toHaveCount(3);
  await seller.tap('Next');
  await placeAndPrice(seller, '120000');
  await expect(seller.field('Price (AED)')).toHaveValue('120,000');
  await submit(seller);
  await seller.tap('My listings');
  await expect(seller.tab('Pending')).toHaveAttribute('aria-selected', 'true');
  await expect(seller.byId('own-listing')).toContainText(tag);

  const guest = await open(`/search?category=property&q=${tag}`);
  await expect(guest.heading('No matches')).toBeVisible();
  const moderator = await open('/moderation', { as: LOGINS.moderator });
  await (
    await queueItem(moderator, tag)
  )
    .getByRole('button', { name: 'Approve' })
    .click();

  await seller.tap('Back');
  await seller.tap('Notifications, 1 unread');
  await seller.link(/^Your listing is live/).click();
  await expect(seller.text('90 days left')).toBeVisible();
  await guest.page.reload();
  await expect(guest.byId('listing-card')).toContainText(
    '2-bed apartment for rent in Al Quoz',
  );
});

test('a car: bad fields, refusals, a failed upload and a restart lose nothing', async ({
  open,
}) => {
  const user = await market.member();
  const phone = await open('/post', { as: user });
  await phone.tap(/^A car/);
  await choose(phone, 'Make', 'honda', 'Honda');
  await choose(phone, 'Model', 'Accord');
  for (const option of ['GCC', 'Sedan', 'Family', 'White']) {
    await phone.radio(option).click();
  }
  await phone.fill({
    Year: '1900',
    Kilometres: '5,5',
    Title: 'Accord in fine shape',
  });
  await phone.tap('Next');
  await expect(phone.page.getByRole('alert')).toHaveText([
    /^Enter a year from 1950/,
    /could mean two things/,
    'Some fields need your attention.',
  ]);
  await phone.fill({ Year: '2019', Kilometres: '55k' });
  await phone.tap('Next');

  await phone.flipSwitch('photos', 'denied');
  await phone.tap('Add photos');
  const settings = phone.handOff('Open the system settings');
  await phone.tap('Open Settings');
  await settings;
  await phone.flipSwitch('photos', 'allowed');
  await phone.pickFiles('Add a video', 'dev/pictures/drive.webm');
  await expect.poll(phone.stored).toMatch(/"video","url":"[^"]*\/media\//);
  await phone.flipSwitch('upload', 'fail');
  await phone.pickFiles('Add photos', PHOTOS[0]);
  await expect(phone.button('Retry')).toBeVisible();
  await phone.tap('Next');

  await phone.flipSwitch('location', 'denied');
  await phone.tap('Use my location');
  await expect(phone.text(/^Location access is off/)).toBeVisible();
  await placeAndPrice(phone, '٥٥٠٠٠');
  await phone.tap('Next');
  await expect.poll(phone.stored).toContain('"step":"review"');
  await phone.page.reload();
  await expect(phone.button('Submit for review')).toBeDisabled();
  await phone.tap('An upload failed. Retry it');
  await phone.flipSwitch('upload', 'work');
  await phone.tap('Retry');
  await phone.tap('Move Photo 2 earlier');
  await phone.tap('Next');
  await expect(phone.heading('Where is it?')).toBeVisible();
  await phone.tap('Next');
  await expect(phone.heading('Price and contact')).toBeVisible();
  await submit(phone);
  expect(await market.all(QUERIES.listingsOf(user.id))).toMatchObject([
    {
      title: 'Accord in fine shape',
      priceAED: 55_000,
      attrs: { mileage: 55_000 },
      media: [{ type: 'image' }, { type: 'video', durationSec: 5 }],
    },
  ]);
});

test('a plate: an Arabic phone switches to English in mid-draft, and adds a number', async ({
  open,
}) => {
  const user = await market.member({ phone: null });
  const phone = await open('/post', { as: user, lang: 'ar' });
  await phone.tap(/^رقم مميز/);
  await phone.fill({
    الرمز: 'k',
    الرقم: '١٢٣٢١',
    'عنوان الإعلان': 'لوحة مميزة للبيع',
  });
  let restarts = 0;
  phone.page.on('load', () => restarts++);
  await phone.tap('English (EN)');

  await expect(phone.field('Number')).toHaveValue('١٢٣٢١');
  expect((await phone.button('Back').boundingBox()).x).toBeLessThan(50);
  await choose(phone, 'Issuing emirate', 'Ajman');
  await phone.tap('Next');
  await expect(phone.toggle('Use this as the first photo')).toBeChecked();
  await phone.tap('Next');
  await placeAndPrice(phone, '9000');
  await phone.toggle('Call').click();
  const number = newPhone();
  await phone.fill({ 'Mobile number': number });
  await enterCode(phone, number, 'Confirm');
  await expect(phone.field('6-digit code')).toBeHidden();
  await submit(phone);
  expect(restarts).toBe(1);
  expect(await market.all(QUERIES.listingsOf(user.id))).toMatchObject([
    { attrs: { plateCode: 'K', digits: '12321', numberType: ['palindrome'] } },
  ]);
});
