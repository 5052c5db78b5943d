import { NOW } from '../../__tests__/samples';
import { DAY, uaeDay } from '../../time';
import { noInterest, tallied, withInterest } from '../popularity';

const interestFrom = (...events) =>
  events.reduce(
    (interest, [kind, daysAgo, change = 1]) =>
      withInterest(interest, { kind, change, day: uaeDay(NOW) - daysAgo }, NOW),
    noInterest('listing'),
  );

test('popularity is views + 5 × saves over the last 30 days', () => {
  const interest = interestFrom(
    ['views', 0],
    ['views', 29],
    ['saves', 3],
    ['saves', 30],
  );
  expect(tallied(interest, NOW)).toMatchObject({
    popularity: 7,
    interest: { views: 2, saves: 2 },
  });
});

test('undoing a save takes its points back', () =>
  expect(
    tallied(interestFrom(['saves', 3], ['saves', 3, -1]), NOW).popularity,
  ).toBe(0));

test('it is counted again at the UAE midnight when its oldest day drops out', () => {
  const interest = interestFrom(['views', 29]);
  expect(tallied(interest, NOW).interest.dueAt).toBe(
    Date.parse('2027-03-02T00:00:00+04:00'),
  );
  expect(tallied(interest, NOW + DAY)).toMatchObject({
    popularity: 0,
    interest: { dueAt: null },
  });
});
