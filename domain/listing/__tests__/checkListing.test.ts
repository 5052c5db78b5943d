import fc from 'fast-check';
import {
  bodyFrom,
  car,
  flat,
  market,
  mobile,
  NOW,
  plate,
  SEEDED,
} from '../../__tests__/samples';
import { CATEGORIES } from '../category';
import { checkAttrs } from '../checkAttrs';
import { checkListing, ensureCanPost, mediaProblem } from '../checkListing';
import { FIELDS } from '../fields';
import { patternsOf } from '../numberPatterns';

const codesOf = input =>
  Object.fromEntries(
    Object.entries(checkListing(input, NOW).problems ?? {}).map(
      ([key, { code }]) => [key, code],
    ),
  );

test.each([
  ['priceAED', 1, 1_000_000_000, priceAED => ({ priceAED })],
  ['title', 5, 80, length => ({ title: 'x'.repeat(length) })],
  ['year', 1950, 2028, year => ({ attrs: { year } })],
  ['horsepower', 1, 2000, horsepower => ({ attrs: { horsepower } })],
])('%s runs from %d to %d', (key, min, max, setTo) => {
  const faults = [min - 1, min, max, max + 1].map(value =>
    Object.keys(codesOf(car(setTo(value)))),
  );
  expect(faults).toEqual([[key], [], [], [key]]);
});

test.each([
  ['description', 'too-long', car({ description: 'x'.repeat(4001) })],
  [
    'contact',
    'contact-required',
    car({ contact: { call: false, whatsapp: false, chat: false } }),
  ],
  ['pin', 'pin-required', car({ lat: null })],
  ['pin', 'pin-outside-uae', car({ lat: 51.5, lng: 0 })],
  ['model', 'invalid', car({ attrs: { make: 'toyota' } })],
  ['emirate', 'city-outside-emirate', flat({ emirate: 'ajman' })],
  [
    'permitNumber',
    'permit-required',
    flat({ attrs: { sellerType: 'dealer' } }),
  ],
  ['digits', 'digits-only', mobile('050ABC4567')],
  ['digits', 'too-long', mobile('05012345678')],
  ['digits', 'plate-number', plate({ attrs: { digits: '007' } })],
])('%s can be refused as %s', (key, code, input) =>
  expect(codesOf(input)).toEqual({ [key]: code }),
);

test('an agent in Ajman needs no permit', () => {
  const attrs = { sellerType: 'dealer', city: 'ajman', area: 'other' };
  expect(codesOf(flat({ emirate: 'ajman', attrs }))).toEqual({});
});

test('every numeric field takes Arabic digits', () => {
  expect(
    bodyFrom(
      car({ priceAED: '٥٥٬٠٠٠', attrs: { year: '٢٠٢١', mileage: '٤٠ ألف' } }),
    ),
  ).toMatchObject({ priceAED: 55_000, attrs: { year: 2021, mileage: 40_000 } });
  expect(
    bodyFrom(plate({ attrs: { plateCode: '٥٠', digits: '٧٧٧' } })).attrs,
  ).toMatchObject({ plateCode: '50', digits: '777' });
});

test('fields that do not fit the type are dropped', () => {
  const { attrs } = bodyFrom(
    flat({ attrs: { propertyType: 'land', purpose: 'sale', make: 'nissan' } }),
  );
  expect(Object.keys(attrs).sort()).toEqual([
    'area',
    'city',
    'propertyType',
    'purpose',
    'sellerType',
    'sizeSqft',
  ]);
});

test('the number type comes from the digits, not from the seller', () =>
  expect(
    bodyFrom(plate({ attrs: { digitCount: 1, numberType: ['allAlike'] } }))
      .attrs,
  ).toMatchObject({ digitCount: 5, numberType: ['run'] }));

test.each([
  ['77', ['allAlike']],
  ['4321', ['run']],
  ['12321', ['palindrome']],
  ['500', ['round']],
  ['1212', ['alternating']],
  ['41119', ['repeating']],
  ['0501234567', ['run']],
  ['40917', []],
])('%s has the patterns %j', (digits, patterns) =>
  expect(patternsOf(digits)).toEqual(patterns),
);

test('a stored listing passes again unchanged', () => {
  for (const { listing } of market(100)) {
    expect(listing).toMatchObject(checkListing(listing, NOW).value);
  }
});

test('junk specifications are refused without throwing', () => {
  const junk = fc.dictionary(
    fc.constantFrom(...Object.keys(FIELDS)),
    fc.jsonValue(),
  );
  fc.assert(
    fc.property(fc.constantFrom(...CATEGORIES), junk, (category, attrs) => {
      expect(checkAttrs(category, attrs, NOW).problems).not.toEqual({});
    }),
    SEEDED,
  );
});

test.each([
  [0, [], 'photo-required'],
  [1, [], undefined],
  [20, [120, 120], undefined],
  [21, [], 'too-many-photos'],
  [1, [5, 5, 5], 'too-many-videos'],
  [1, [121], 'video-too-long'],
])('%d photos with videos of %j seconds: %s', (photos, videos, code) => {
  const media = [
    ...Array(photos).fill({ type: 'image' }),
    ...videos.map(durationSec => ({ type: 'video', durationSec })),
  ];
  expect(mediaProblem(media, false)?.code).toBe(code);
});

test('a drawn plate stands as the one photo', () =>
  expect(mediaProblem([], true)).toBeUndefined());

test('calls need a confirmed phone', () =>
  expect(() => ensureCanPost(bodyFrom(car()), { phone: null })).toThrow(
    'phone-required',
  ));

test.each(['050 123 4567', '+971501234567', '501234567'])(
  'nobody sells their own sign-in number as %s',
  digits =>
    expect(() =>
      ensureCanPost(bodyFrom(mobile(digits)), { phone: '+971501234567' }),
    ).toThrow('own-login-number'),
);
