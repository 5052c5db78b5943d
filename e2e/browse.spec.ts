import { PREVIEW_URL } from '../dev/addresses';
import { expect, market, newTag, test } from './support/test';
import { loaded } from './support/tour';

const centreOf = async locator => {
  const box = await locator.boundingBox();
  return box ? box.x + box.width / 2 : centreOf(locator);
};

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
