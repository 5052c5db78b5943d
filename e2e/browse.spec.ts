import { PREVIEW_URL } from '../dev/addresses';
import { planSearch } from '../domain/search/plan';
import { emptySearch } from '../domain/search/search';
import { expect, market, newTag, test } from './support/test';
import { loaded } from './support/tour';

const centreOf = async locator => {
  const box = await locator.boundingBox();
  return box ? box.x + box.width / 2 : centreOf(locator);
};

test('acceptance 2: filters, count and scroll position are kept', async ({
  open,
}) => {
  const phone = await open('/');
  await phone.tap('Filters');
  await phone.checkbox('Toyota').click();
  await phone.fill({ 'Year from': '٢٠٢٠' });
  const cards = await market.all(
    planSearch(emptySearch('car'), 'newest').query,
  );
  const tally = `${cards.filter(({ attrs }) => attrs.make === 'toyota' && attrs.year >= 2020).length} cars`;
  await phone.tap(`Show ${tally}`);

  const list = phone.byId('results');
  await expect(phone.text(/^Asking prices/)).toBeVisible();
  await list.evaluate(element => (element.scrollTop = 900));
  await expect
    .poll(() =>
      phone.page.evaluate(
        () =>
          document.elementFromPoint(120, 420).closest('[role=link]') ??
          document.elementFromPoint(120, 440).closest('[role=link]'),
      ),
    )
    .toBeTruthy();
  await phone.page.evaluate(() =>
    (
      document.elementFromPoint(120, 420).closest('[role=link]') ??
      document.elementFromPoint(120, 440)
    ).click(),
  );
  await expect(phone.heading('Specifications')).toBeVisible();
  await phone.tap('Back');

  await expect(phone.byId('tally')).toHaveText(tally);
  expect(await list.evaluate(element => element.scrollTop)).toBe(900);
  await expect(phone.button(/^Remove (Toyota|From 2020)$/)).toHaveCount(2);
  await expect(phone.page).toHaveURL(/make=toyota&year=2020-/);
});

test('acceptance 3: no matches offers to clear the filters or post a request', async ({
  open,
}) => {
  const phone = await open('/search?category=car&make=ferrari&priceAED=-100');
  await expect(phone.heading('No matches')).toBeVisible();
  await expect(phone.button('Post a wanted request')).toBeVisible();
  await phone.tap('Clear filters');
  await expect(phone.byId('listing-card').first()).toBeVisible();
});

test('acceptance 10: Arabic mirrors the layout, and names emirates and dirhams', async ({
  open,
}) => {
  const phone = await open('/');
  const places = async (home, search, heart) =>
    Promise.all(
      [
        phone.link(home),
        phone.button(search),
        phone.byId('vip-carousel').getByRole('button', { name: heart }).first(),
      ].map(centreOf),
    );
  const english = await places('Home', 'Filters', 'Save');
  await phone.tap('العربية');
  await expect(phone.heading('إعلانات مميزة')).toBeVisible();
  const arabic = await places('الرئيسية', 'تصفية', 'حفظ');
  english.forEach((x, index) => expect(arabic[index]).toBeCloseTo(390 - x, -1));

  const tag = newTag();
  await market.publish(await market.member(), {
    title: `Camry ${tag}`,
    emirate: 'sharjah',
  });
  await phone.page.goto(`/search?q=${tag}`);
  const card = phone.byId('listing-card');
  await expect(card).toContainText('تويوتا كامري');
  const [photo, amount, currency, emirate] = await Promise.all(
    [
      card.locator('img'),
      ...['55,000', 'د.إ', 'الشارقة'].map(text => card.getByText(text)),
    ].map(centreOf),
  );
  expect([emirate, currency, amount, photo]).toEqual(
    [emirate, currency, amount, photo].sort((a, b) => a - b),
  );
});

test('typed text becomes the same chips and results in both languages', async ({
  open,
}) => {
  const phone = await open('/');
  const tallies = [];
  for (const text of [
    'شقه غرفتين للايجار في مارينا',
    '2 bed flat for rent in marina',
  ]) {
    await phone.tap(/^Search( cars)?$/);
    await phone.fill({ Search: text });
    await phone.field('Search').press('Enter');
    await expect(
      phone.button(/^Remove (For rent|Apartment|Dubai Marina|2 beds)$/),
    ).toHaveCount(4);
    await expect(phone.byId('listing-card').first()).toContainText(
      '2-bed apartment for rent in Dubai Marina',
    );
    tallies.push(await phone.byId('tally').innerText());
  }
  expect(tallies[0]).toBe(tallies[1]);
  await phone.tap('Remove 2 beds');
  await expect(phone.byId('tally')).not.toHaveText(tallies[0]);

  await phone.goOffline();
  await phone.tap(/^Search( cars)?$/);
  await expect(phone.button(/2 bed flat for rent in marina/)).toBeVisible();
  await phone.fill({ Search: 'land cr' });
  await expect(
    phone.button(/^.?(Toyota )?Land Cruiser/i).first(),
  ).toBeVisible();
  await phone.fill({ Search: 'x'.repeat(201) });
  await expect(phone.text('Use at most 200 characters.')).toBeVisible();
});

test('a title is found in the other language, and its chips read in the reader’s', async ({
  open,
}) => {
  const [tag, seller] = [newTag(), await market.member()];
  for (const title of [
    'Limited, accident free',
    'ليمتد بدون حوادث',
    'Limited',
  ]) {
    await market.publish(seller, { title: `${title} ${tag}` });
  }
  const phone = await open(`/search?q=limited no accidents ${tag}`, {
    lang: 'ar',
  });
  await expect(phone.byId('listing-card')).toHaveCount(2);
  await expect(phone.button(/ليمتد/)).toBeVisible();
  await phone.tap(/«.?بدون حوادث.?»/);
  await expect(phone.byId('listing-card')).toHaveCount(3);
});

test('a short list is sorted again without the network', async ({ open }) => {
  const [tag, seller] = [newTag(), await market.member()];
  for (const priceAED of [20_000, 30_000, 10_000]) {
    await market.publish(seller, { title: `Camry ${tag}`, priceAED });
  }
  const phone = await open(`/search?q=${tag}`);
  const cards = phone.byId('listing-card');
  await expect(cards).toContainText(['10,000', '30,000', '20,000']);

  await phone.goOffline();
  await phone.tap('Newest');
  await phone.radio('Highest price').click();
  await expect(cards).toContainText(['30,000', '20,000', '10,000']);
  await expect(phone.byId('tally')).toHaveText('3 cars');
});

test('empty, emoji, over-long, contradictory and broken links give a sensible screen', async ({
  open,
}) => {
  const phone = await open('/search?q=🚗🔥');
  await expect(phone.byId('listing-card').first()).toBeVisible();
  for (const [path, heading] of [
    ['/search?category=boat&sort=up&year=x&q=', 'Cars'],
    [`/search?q=${'qwerty '.repeat(500)}`, 'No matches'],
    ['/search?priceAED=200000-50000', 'No matches'],
    ['/search?q=electric diesel manual ferrari 1950', 'No matches'],
    ['/listing/a%2Fb', 'No longer here'],
    ['/listing/demo-pending-home', 'No longer here'],
  ]) {
    await phone.page.goto(path);
    await expect(phone.heading(heading)).toBeVisible();
  }
});

test('a collector filters plates by a mask, and a bad bound is named', async ({
  open,
}) => {
  const phone = await open('/search?category=number&filters=open');
  await phone.fill({ 'Shape, X for any': '٧x٧x٧', 'Price (AED) to': '5,5' });
  await expect(phone.text(/could mean two things/).first()).toBeVisible();
  await phone.fill({ 'Price (AED) to': '' });
  await phone.tap(/^Show \d+ numbers?$/);
  await expect(phone.byId('listing-card').first()).toContainText(/7\d7\d7/);
  await expect(
    phone.byId('listing-card').filter({ hasNotText: /7\d7\d7/ }),
  ).toHaveCount(0);
});

test('in Arabic the gallery goes forward from its first photo, and zooms the one shown', async ({
  open,
}) => {
  const seller = await market.member();
  const { id, media } = await market.publish(seller, {
    mediaIds: [1, 2, 3].map(() => market.upload(seller)),
    description: 'للتواصل +971 50 123 4567 مساءً',
  });
  const phone = await open(`/listing/${id}`, { lang: 'ar' });
  const photoAt = y =>
    phone.page.evaluate(top => document.elementFromPoint(195, top).src, y);
  await expect(phone.text('1 من 3')).toBeVisible();
  await loaded(phone.page);
  expect(await photoAt(220)).toBe(media[0].url);

  const restingOn = ({ url }) =>
    expect
      .poll(() => centreOf(phone.byId('gallery').locator(`img[src="${url}"]`)))
      .toBe(195);
  const { mouse } = phone.page;

  const [forward, back] = ['الصورة التالية', 'الصورة السابقة'].map(
    phone.button,
  );
  expect(await centreOf(forward)).toBeLessThan(await centreOf(back));
  await forward.click();
  await restingOn(media[1]);
  await phone.drag([60, 220], [330, 220]);
  await restingOn(media[2]);
  await phone.drag([330, 220], [60, 220]);
  await restingOn(media[1]);
  await expect(phone.text('2 من 3')).toBeVisible();
  await expect(phone.byId('viewer')).toHaveCount(0);
  await expect(async () => {
    await mouse.click(195, 220);
    await expect(phone.byId('viewer')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await expect.poll(() => photoAt(450)).toBe(media[1].url);
  const shown = phone.byId('viewer').locator(`img[src="${media[1].url}"]`);
  await expect(async () => {
    await mouse.dblclick(195, 450);
    await expect
      .poll(async () => (await shown.boundingBox()).width, { timeout: 3000 })
      .toBeGreaterThan(700);
  }).toPass();

  await phone.tap('رجوع');
  const lefts = await phone.text(/للتواصل/).evaluate(({ firstChild: text }) =>
    ['+971', '50', '123', '4567'].map(group => {
      const range = new Range();
      range.setStart(text, text.data.indexOf(group));
      range.setEnd(text, text.data.indexOf(group) + 1);
      return range.getBoundingClientRect().left;
    }),
  );
  expect(lefts).toEqual([...lefts].sort((a, b) => a - b));
});

test('in Arabic the featured strip draws every card, to the end and back', async ({
  open,
}) => {
  const tiles = (await open('/', { lang: 'ar' }))
    .byId('featured-strip')
    .getByRole('link');
  await expect(tiles).toHaveCount(8);
  expect(await centreOf(tiles.nth(0))).toBeGreaterThan(
    await centreOf(tiles.nth(1)),
  );
  for (const tile of [...(await tiles.all()), tiles.first()]) {
    await tile.scrollIntoViewIfNeeded();
    await expect(tile).toBeInViewport();
  }
});

test('a detail plays its video, guides on price, shares, and opens its seller', async ({
  open,
}) => {
  const phone = await open('/listing/advert-0');
  await expect(
    phone.text(/similar listings\. These are asking prices/),
  ).toBeVisible();
  const { media } = await market.read('listings', 'advert-0');
  for (let page = 2; page <= media.length; page++) {
    await phone.tap('Following picture');
    await expect(phone.text(`${page} of ${media.length}`)).toBeVisible();
  }
  await phone.tap('Play video tour');
  await expect
    .poll(() =>
      phone.page.locator('video').evaluate(video => video.currentTime),
    )
    .toBeGreaterThan(0);

  await phone.heading('Similar listings').scrollIntoViewIfNeeded();
  await expect(phone.link(/^(VIP |Featured )?AED/).nth(4)).toBeVisible();
  await expect(
    phone.page.getByRole('img', { name: 'Map of the location' }),
  ).toBeVisible();

  const shared = phone.handOff('Share');
  await phone.tap('Share');
  expect(await shared).toContain(`${PREVIEW_URL}/listing/advert-0`);
  await phone.link(/Demo Motors/).click();
  await expect(phone.heading('Demo Motors')).toBeVisible();
  await expect
    .poll(async () => (await market.read('listings', 'advert-0')).views)
    .toBeGreaterThan(0);
});

test('offline, and after a restart, what was seen is there and the rest says so', async ({
  open,
}) => {
  const phone = await open('/');
  await phone.byId('featured-strip').getByRole('link').first().click();
  await expect(phone.heading('Specifications')).toBeVisible();
  await expect.poll(phone.stored).toContain('"description"');
  await phone.goOffline();
  await phone.page.reload();

  await expect(phone.text('Offline')).toBeVisible();
  await expect(phone.heading('Specifications')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.byId('featured-strip').getByRole('link')).toHaveCount(8);
  await phone.page.goto('/search?category=property');
  await expect(phone.heading('You’re offline')).toBeVisible();
  await phone.goOnline();
  await expect(phone.byId('listing-card').first()).toBeVisible();
});
