import { marketFigures } from '../marketFigures';
import { car, FOR_SALE, home, mobile, plate, several } from './cards';

test('gives the quartiles, whatever the extremes ask', () => {
  const cards = [1, 40_000, 50_000, 65_000, 900_000_000].map(price =>
    car(price),
  );
  expect(marketFigures(cards)).toEqual({
    low: 40_000,
    typical: 50_000,
    high: 65_000,
    count: 5,
    yearlyRent: false,
  });
});

test('counts every rent as its yearly figure', () => {
  const monthly = several(4, () => home(5000, { rentPeriod: 'monthly' }));
  expect(marketFigures([...monthly, home(70_000)])).toMatchObject({
    typical: 60_000,
    yearlyRent: true,
  });
});

test.each([
  ['four cards', several(4, price => car(price))],
  [
    'rents mixed with sales',
    [...several(5, price => home(price)), home(2_000_000, FOR_SALE)],
  ],
  [
    'plates mixed with mobile numbers',
    [...several(5, price => plate(price, '123')), mobile(900, '0501234567')],
  ],
])('gives nothing for %s', (_, cards) => {
  expect(marketFigures(cards)).toBeNull();
});
