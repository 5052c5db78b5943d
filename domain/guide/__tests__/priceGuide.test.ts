import fc from 'fast-check';
import { priceGuide } from '../priceGuide';
import { car, FOR_SALE, home, mobile, plate, several } from './cards';
import { memorySource } from './memorySource';

const guideFor = (subject, cards, hidden = []) =>
  priceGuide(memorySource(cards), subject, hidden);
const cars = (count, attrs, rest) =>
  several(count, price => car(price, attrs, rest));
const homes = (count, attrs) => several(count, price => home(price, attrs));
const idsOf = cards => cards.map(({ id }) => id).sort();

describe('comparables', () => {
  test('five make a guide, and four do not', async () => {
    expect(await guideFor(car(1), cars(4))).toBeNull();
    expect(await guideFor(car(1), cars(5))).toMatchObject({
      low: 96_900,
      typical: 102_000,
      high: 107_000,
      agrees: true,
    });
  });

  test('a draft needs no id, seller or price', async () => {
    const { category, emirate, attrs } = car(1);
    const guide = await guideFor({ category, emirate, attrs }, cars(5));
    expect(guide.typical).toBe(102_000);
  });

  test('leave out the listing, its seller and hidden sellers', async () => {
    const others = cars(5);
    const subject = car(500_000);
    const own = car(510_000, {}, { ownerId: subject.ownerId });
    const hidden = car(520_000);
    const guide = await guideFor(
      subject,
      [...others, subject, own, hidden],
      [hidden.ownerId],
    );
    expect(idsOf(guide.comparables)).toEqual(idsOf(others));
    expect(
      await guideFor({ ...subject, ownerId: undefined }, [subject, ...cars(4)]),
    ).toBeNull();
  });

  test.each([
    ['by one seller', car(1), cars(5, {}, { ownerId: 'dealer' })],
    ['with one odometer reading', car(1), cars(5, { mileage: 81_342 })],
    ['by several agents', home(1), several(5, () => home(90_000))],
    ['under one permit', home(1), homes(5, { permitNumber: '71234' })],
  ])('an advert repeated %s counts once', async (_, subject, cards) => {
    expect(await guideFor(subject, cards)).toBeNull();
  });

  test('the same plate from another seller is not its own comparable', async () => {
    const others = several(5, (price, index) => plate(price, `3859${index}`));
    const guide = await guideFor(plate(1, '48213'), [
      ...others,
      plate(9000, '48213'),
    ]);
    expect(idsOf(guide.comparables)).toEqual(idsOf(others));
  });

  test("are found behind a batch of the seller's own adverts", async () => {
    const dealer = { ownerId: 'dealer' };
    const guide = await guideFor(car(1, {}, dealer), [
      ...cars(5),
      ...cars(24, {}, dealer),
    ]);
    expect(guide.comparables).toHaveLength(5);
  });

  test('come nearest first, without their index', async () => {
    const cards = [2016, 2021, 2020, 2023, 2018, 2015].map(year =>
      car(100_000, { year }),
    );
    const { comparables } = await guideFor(car(1), cards);
    expect(comparables.map(({ attrs }) => attrs.year)).toEqual([
      2020, 2021, 2018, 2023, 2016,
    ]);
    expect(comparables.filter(card => 'index' in card)).toEqual([]);
  });

  test.each([
    ['another model', car(1), cars(5, { model: 'nissan-sunny' })],
    [
      'a far year in the same index step',
      car(1, { year: 1970 }),
      cars(5, { year: 1995 }),
    ],
    ['another area', home(1), homes(5, { area: 'dubai-deira' })],
    ['sales, for a rent', home(1), homes(5, FOR_SALE)],
    ['short stays, for a tenancy', home(1), homes(5, { rentPeriod: 'daily' })],
    [
      'longer plates',
      plate(1, '482'),
      several(5, (price, index) => plate(price, `385${index}`)),
    ],
  ])('do not include %s', async (_, subject, cards) => {
    expect(await guideFor(subject, cards)).toBeNull();
  });
});

describe('the estimate', () => {
  const plates = several(5, (price, index) => plate(price, `5869${index}`));

  test.each([
    ['a newer car', car(1, { year: 2022 }), car(1), cars(5)],
    ['fewer kilometres', car(1, { mileage: 0 }), car(1), cars(5)],
    ['GCC specs', car(1), car(1, { regionalSpecs: 'American' }), cars(5)],
    ['a larger home', home(1, { sizeSqft: 1400 }), home(1), homes(5)],
    ['fewer different digits', plate(1, '77177'), plate(1, '72164'), plates],
  ])('is higher for %s', async (_, better, worse, cards) => {
    const { typical } = await guideFor(worse, cards);
    expect((await guideFor(better, cards)).typical).toBeGreaterThan(typical);
  });

  test('follows size more closely for a sale than for a rent', async () => {
    const rent = await guideFor(home(1, { sizeSqft: 1650 }), homes(5));
    const sale = await guideFor(
      home(1, { ...FOR_SALE, sizeSqft: 1650 }),
      homes(5, FOR_SALE),
    );
    expect(sale.typical).toBeGreaterThan(rent.typical * 1.2);
  });

  test('takes nothing off a classic for its age', async () => {
    const guide = await guideFor(
      car(1, { year: 1980 }),
      cars(5, { year: 1983 }),
    );
    expect(guide.typical).toBe(102_000);
  });

  test("is in the subject's rent period", async () => {
    const monthly = { rentPeriod: 'monthly' };
    expect((await guideFor(home(1, monthly), homes(5))).typical).toBe(8500);
    expect((await guideFor(home(1), homes(5, monthly))).typical).toBe(
      1_220_000,
    );
  });

  test('ignores absurd prices', async () => {
    const guide = await guideFor(car(1), [...cars(5), car(1), car(1_020_000)]);
    expect(guide).toMatchObject({ typical: 102_000, agrees: true });
    expect(guide.comparables).toHaveLength(5);
  });

  test.each([
    ['scattered', several(5, (price, index) => car(price * (index + 1)))],
    ['all unlike the subject', cars(5, { year: 2016, mileage: 250_000 })],
  ])('supports no verdict when the comparables are %s', async (_, cards) => {
    expect((await guideFor(car(1), cards)).agrees).toBe(false);
  });
});

describe('the cost', () => {
  test('is one round trip in a busy market', async () => {
    const source = memorySource(cars(200));
    await priceGuide(source, car(1), []);
    expect(source.cost).toEqual({ reads: 15, trips: 1 });
  });

  test.each([
    ['a mobile number', mobile(1, '0501234567')],
    ['an unlisted model', car(1, { model: 'other' })],
    ['an unlisted area', home(1, { area: 'other' })],
    ['a car with no year yet', car(1, { year: undefined })],
  ])('is nothing for %s, which has no guide', async (_, subject) => {
    const source = memorySource(cars(5));
    expect(await priceGuide(source, subject, [])).toBeNull();
    expect(source.cost.reads).toBe(0);
  });
});

test('any market gives a sound guide or none, within 30 reads', async () => {
  const anyPrice = fc.integer({ min: 1, max: 1_000_000_000 });
  const anyCar = fc
    .tuple(
      anyPrice,
      fc.record({
        year: fc.integer({ min: 2015, max: 2024 }),
        mileage: fc.nat(2_000_000),
      }),
      fc.record({ ownerId: fc.constantFrom('a', 'b', 'c') }),
    )
    .map(parts => car(...parts));
  const anyHome = fc
    .tuple(
      anyPrice,
      fc.record({
        bedrooms: fc.nat(3),
        sizeSqft: fc.integer({ min: 50, max: 3000 }),
        rentPeriod: fc.constantFrom('yearly', 'monthly', 'daily'),
      }),
    )
    .map(parts => home(...parts));
  const anyPlate = fc
    .tuple(anyPrice, fc.integer({ min: 1, max: 999 }).map(String))
    .map(parts => plate(...parts));
  const anyMarket = fc.oneof(
    ...[anyCar, anyHome, anyPlate].map(anyCard =>
      fc.array(anyCard, { minLength: 1, maxLength: 80, size: 'max' }),
    ),
  );
  let guides = 0;

  await fc.assert(
    fc.asyncProperty(anyMarket, async cards => {
      const source = memorySource(cards);
      const guide = await priceGuide(source, cards[0], []);
      expect(source.cost.reads).toBeLessThanOrEqual(30);
      expect(source.cost.trips).toBeLessThanOrEqual(3);
      if (guide) {
        const { low, typical, high, comparables } = guide;
        guides += 1;
        expect([low, typical, high].every(Number.isInteger)).toBe(true);
        expect(low >= 1 && low <= typical && typical <= high).toBe(true);
        expect(new Set(idsOf(comparables)).size).toBe(comparables.length);
        expect(comparables.map(card => card.ownerId)).not.toContain(
          cards[0].ownerId,
        );
      }
    }),
    { seed: 7, numRuns: 100 },
  );
  expect(guides).toBeGreaterThan(30);
});
