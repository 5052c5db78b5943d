import { Refusal } from '../../../domain/calls/errors';

// As on Hermes. It has to be gone before the app's modules load.
delete Intl.PluralRules;
const { createWording } = require('../wording');

const [en, ar] = ['en', 'ar'].map(createWording);

test.each([
  [0, 'استوديو'],
  [1, 'غرفة واحدة'],
  [2, 'غرفتين'],
  [3, '3 غرف'],
  [11, '11 غرفة'],
])('%d bedrooms read "%s"', (count, text) =>
  expect(ar.t('fields.units.bedrooms', { count })).toBe(text),
);

test('Arabic takes all six plural forms without a native Intl.PluralRules', () =>
  expect(
    [0, 1, 2, 3, 11, 100].map(count => ar.t('fields.units.cheques', { count })),
  ).toEqual([
    'بلا شيكات',
    'شيك واحد',
    'شيكين',
    '3 شيكات',
    '11 شيكاً',
    '100 شيك',
  ]));

test('money is in dirhams, with fils only when there are some', () => {
  expect(en.format.money(55_000)).toBe('AED 55,000');
  expect(ar.format.money(55_000)).toBe('55,000 د.إ');
  expect([5100, 5150].map(en.format.fils)).toEqual(['AED 51', 'AED 51.50']);
});

test('a price limit is grouped, and a year is not', () => {
  expect(
    en.problemText({ code: 'out-of-range', min: 10, max: 10_000 }),
  ).toContain('10 to 10,000');
  expect(
    en.problemText({ code: 'year-out-of-range', min: 1950, max: 2028 }),
  ).toContain('1950 to 2028');
});

test('a refusal is put into words', () =>
  expect(en.errorText(new Refusal('insufficient-balance'))).toBe(
    'Insufficient balance',
  ));

test.each([new Refusal('from-a-newer-server'), new TypeError('a bug')])(
  '%s gets the general apology',
  error => expect(en.errorText(error)).toMatch(/^Something went wrong/),
);
