import fc from 'fast-check';
import { SEEDED } from '../../__tests__/samples';
import { parseAmount, readAmount } from '../amount';
import { checkInteger, checkLine } from '../checks';
import { contactDetailsIn } from '../contactDetails';
import { regrouped } from '../grouping';
import { parseLoginTarget } from '../loginTarget';

const prices = fc.integer({ min: 1, max: 1_000_000_000 });

describe('an amount', () => {
  test.each([
    '55,000',
    'AED 55000',
    '55k',
    '55 ألف',
    '٥٥٬٠٠٠',
    '۵۵۰۰۰',
    '55 000',
    '\u200F55,000 د.إ',
    'Dhs. 55,000/-',
  ])('%s is 55000', text => expect(parseAmount(text)).toBe(55_000));

  test.each([
    ['1.1k', 1100],
    ['2.5 مليون', 2_500_000],
    ['1.500.000', 1_500_000],
    ['12,50,000', 1_250_000],
    ['١٠٫٥', 10.5],
  ])('%s is %d', (text, value) => expect(parseAmount(text)).toBe(value));

  test.each(['5,5', '55.000', '55,00'])('%s is ambiguous', text =>
    expect(readAmount(text)).toEqual({ problem: 'ambiguous-number' }),
  );

  test.each(['', 'AED', 'free', '1e5', '0x10', 'Infinity', '9'.repeat(41)])(
    '"%s" is no number',
    text => expect(readAmount(text)).toEqual({ problem: 'not-a-number' }),
  );

  test('reads back however a locale of the UAE prints it', () => {
    fc.assert(
      fc.property(
        prices,
        fc.constantFrom('en-AE', 'en-IN', 'ar-AE-u-nu-arab'),
        (price, locale) => {
          expect(parseAmount(price.toLocaleString(locale))).toBe(price);
        },
      ),
      SEEDED,
    );
  });

  test.each([
    ['-5', 'out-of-range'],
    ['2.5', 'not-whole'],
    [' \u200F', 'required'],
    [NaN, 'not-a-number'],
    [{}, 'not-a-number'],
  ])('%p in a whole-number field is %s', (raw, code) =>
    expect(checkInteger(raw, { min: 1, max: 9 }).problem.code).toBe(code),
  );
});

describe('grouping while typing', () => {
  const typed = keys =>
    [...keys].reduce((shown, key) => regrouped(shown, shown + key), '');

  test('digits typed key by key end up in thousands, from either keyboard', () => {
    fc.assert(
      fc.property(
        prices,
        fc.constantFrom('latn', 'arab'),
        (price, numberingSystem) => {
          const keys = price.toLocaleString('en', {
            numberingSystem,
            useGrouping: false,
          });
          expect(typed(keys)).toBe(price.toLocaleString('en'));
        },
      ),
      SEEDED,
    );
  });

  test('typing the commas oneself gives the same amount', () => {
    fc.assert(
      fc.property(prices, price => {
        expect(parseAmount(typed(price.toLocaleString('en')))).toBe(price);
      }),
      SEEDED,
    );
  });

  test('a backspace regroups what is left', () =>
    expect(regrouped('55,000', '55,00')).toBe('5,500'));

  test.each(['5,5', '1500,5'])('%s typed key by key stays ambiguous', keys =>
    expect(readAmount(typed(keys))).toEqual({ problem: 'ambiguous-number' }),
  );

  test.each([
    ['55k', 55_000],
    ['1500.50', 1500.5],
    ['٥٥٬٠٠٠', 55_000],
  ])('%s typed key by key is %d', (keys, value) =>
    expect(parseAmount(typed(keys))).toBe(value),
  );
});

describe('a sign-in address', () => {
  test.each([
    '٠٥٨١٢٣٤٥٦٧',
    '058 123 4567',
    '00971581234567',
    '+971 (58) 123-4567',
    '\u202A+971 58 123 4567\u202C',
  ])('%s is +971581234567', text =>
    expect(parseLoginTarget(text)).toBe('+971581234567'),
  );

  test('an e-mail loses its spaces and capitals', () =>
    expect(parseLoginTarget(' Name@Example.com')).toBe('name@example.com'));

  test.each(['', '058 123', 'call 0581234567', 'name@', 'a@b.com, c@d.com'])(
    '"%s" is refused',
    text => expect(parseLoginTarget(text)).toBeNull(),
  );
});

test('a line of invisible marks counts as empty', () =>
  expect(checkLine('\u200F'.repeat(9), { min: 5, max: 80 }).problem.code).toBe(
    'required',
  ));

test.each([
  'اتصل ٠٥٠ ١٢٣ ٤٥٦٧',
  'call +971-50-1234567',
  'see cars.ae',
  'me@example.com',
])('"%s" holds a contact detail', text =>
  expect(contactDetailsIn(text)).toHaveLength(1),
);

test('prices, years and distances are not contact details', () =>
  expect(
    contactDetailsIn('2020 model, 150,000 km, AED 1,250,000. 5.6L V8'),
  ).toEqual([]));

test.each([
  '050/123/4567',
  '050–123–4567',
  '050‑123‑4567',
  '050_123_4567',
  'mycars.store',
])('%s counts as a contact detail', text => {
  expect(contactDetailsIn(`Reach me at ${text} today`)).toHaveLength(1);
});
