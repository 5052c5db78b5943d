import { checkListing } from '../../../../domain/listing/checkListing';
import { demoAdverts } from '..';

const NOW = Date.UTC(2027, 0, 8);

test('the seed decides the adverts', () => {
  expect(demoAdverts(40, 1, NOW)).toEqual(demoAdverts(40, 1, NOW));
  expect(demoAdverts(40, 2, NOW)).not.toEqual(demoAdverts(40, 1, NOW));
});

describe.each([1, 2, 2027])('400 adverts from seed %i', seed => {
  const adverts = demoAdverts(400, seed, NOW);
  const count = matches =>
    adverts.filter(advert => matches({ ...advert, ...advert.attrs })).length;

  test('pass the listing rules unchanged', () => {
    expect(adverts.map(advert => checkListing(advert, NOW).value)).toEqual(
      adverts,
    );
  });

  test('mix the categories, languages and plate emirates', () => {
    expect(count(a => a.category === 'car')).toBe(180);
    expect(count(a => a.category === 'property')).toBe(140);
    expect(count(a => a.category === 'number' && a.drawnCover)).toBe(80);
    const arabic = count(a => /[ء-ي]/.test(a.title));
    expect(Math.abs(arabic - 160)).toBeLessThan(35);
    expect(new Set(adverts.flatMap(a => a.attrs.plateEmirate ?? [])).size).toBe(
      7,
    );
  });

  test('hold no phone number, link or unfilled phrase', () => {
    expect(
      count(a =>
        /\d{7}|http|www|undefined|NaN/.test(`${a.title} ${a.description}`),
      ),
    ).toBe(0);
  });

  test.each([
    [
      'Patrol 2020 GCC',
      1,
      a =>
        a.model === 'nissan-patrol' &&
        a.year === 2020 &&
        a.regionalSpecs === 'GCC',
    ],
    [
      'Land Cruiser under 150k',
      1,
      a => a.model === 'toyota-land-cruiser' && a.priceAED < 150_000,
    ],
    [
      'Dubai plate with 786',
      1,
      a => a.plateEmirate === 'dubai' && a.digits.includes('786'),
    ],
    ['7X7X7', 1, a => /^7.7.7$/.test(a.digits)],
    ['Toyota from 2020', 30, a => a.make === 'toyota' && a.year >= 2020],
    ...['nissan-patrol', 'toyota-land-cruiser', 'toyota-camry'].map(model => [
      model,
      10,
      a => a.model === model && a.year >= 2020,
    ]),
    ...[
      ['dubai-dubai-marina', 2],
      ['dubai-jumeirah-village-circle', 1],
      ['dubai-jumeirah-lake-towers', 0],
      ['abu-dhabi-al-reem-island', 2],
    ].map(([area, bedrooms]) => [
      `${bedrooms}-bed to rent in ${area}`,
      10,
      a => a.area === area && a.bedrooms === bedrooms && a.purpose === 'rent',
    ]),
  ])('answer "%s" with at least %i', (_, least, matches) => {
    expect(count(matches)).toBeGreaterThanOrEqual(least);
  });
});
