import { planSearch } from '../domain/search/plan';
import { emptySearch } from '../domain/search/search';
import { expect, market, newTag, test } from './support/test';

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

for (const [category, group, parent, child, other] of [
  ['car', 'Make', 'Toyota', 'Camry', 'Nissan'],
  ['property', 'City', 'Dubai', 'Dubai Marina', 'Sharjah'],
]) {
  test(`in the filters, ${child} follows ${parent}, and Reset clears all`, async ({
    open,
  }) => {
    const phone = await open(`/search?category=${category}&filters=open`);
    const ticked = phone.page.getByRole('checkbox', { checked: true });
    const [first, second] = [parent, other].map(name =>
      phone.page
        .getByRole('group', { name: group, exact: true })
        .getByRole('checkbox', { name, exact: true }),
    );

    await first.click();
    await phone.checkbox(child).click();
    await second.click();
    await expect(ticked).toHaveCount(3);

    await first.click();
    await expect(phone.checkbox(child)).toHaveCount(0);
    await expect(ticked).toHaveText([other]);
    await phone.tap('Reset');
    await expect(ticked).toHaveCount(0);
  });
}
