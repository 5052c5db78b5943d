import fc from 'fast-check';
import { market, SEEDED } from '../../__tests__/samples';
import { FIELDS } from '../../listing/fields';
import {
  decodeSearch,
  encodeSearch,
  searchFromParams,
  searchToParams,
} from '../params';
import { partsOf, searchForText, withChoices, withoutPart } from '../refine';
import { emptySearch } from '../search';
import {
  toggledInRange,
  typedFiltersOf,
  withTypedFilters,
} from '../typedFilters';
import { cardAndSearch } from './searches';

const searches = cardAndSearch(market(60).map(({ listing }) => listing)).map(
  ({ search }) => search,
);

test('a search survives route params, storage and the filter sheet', () => {
  fc.assert(
    fc.property(searches, search => {
      expect(searchFromParams(searchToParams(search))).toEqual(search);
      expect(decodeSearch(encodeSearch(search))).toEqual(search);
      expect(withTypedFilters(search, typedFiltersOf(search))).toEqual({
        search,
        problems: {},
      });
    }),
    SEEDED,
  );
});

test('any link gives a search that can be stored', () => {
  const params = fc.dictionary(
    fc.constantFrom('words', 'mask', ...Object.keys(FIELDS)),
    fc.string(),
  );
  fc.assert(
    fc.property(
      fc.constantFrom('property', 'number', 'boat'),
      params,
      (category, rest) => {
        const search = searchFromParams({ category, ...rest });
        expect(decodeSearch(encodeSearch(search))).toEqual(search);
      },
    ),
    SEEDED,
  );
});

test('unknown values and another category’s filters are dropped', () =>
  expect(
    decodeSearch(
      'category=car&make=toyota,nope&year=2020-&bedrooms=2&fuel=coal',
    ),
  ).toEqual({
    ...emptySearch('car'),
    choices: { make: ['toyota'] },
    ranges: { year: { min: 2020 } },
  }));

test('everyday Arabic spelling is the same search', () => {
  const search = searchForText('شقه للايجار في ابو ظبى', 'car');
  expect(search).toEqual(searchForText('شقة للإيجار في أبوظبي', 'car'));
  expect(search).toMatchObject({
    category: 'property',
    choices: { purpose: ['rent'] },
    words: [],
  });
});

test('removing every chip clears the search', () => {
  fc.assert(
    fc.property(searches, search => {
      expect(partsOf(search).reduce(withoutPart, search)).toEqual(
        emptySearch(search.category),
      );
    }),
    SEEDED,
  );
});

test('dropping a make drops its models only', () => {
  const search = decodeSearch(
    'category=car&make=nissan,toyota&model=nissan-patrol,toyota-camry',
  );
  expect(withChoices(search, 'make', ['toyota']).choices).toEqual({
    make: ['toyota'],
    model: ['toyota-camry'],
  });
});

test('changing from rent to sale drops the cheques', () => {
  const search = decodeSearch('category=property&purpose=rent&cheques=4-');
  expect(withChoices(search, 'purpose', ['sale']).ranges).toEqual({});
});

test('typed filters take Arabic digits and short amounts', () => {
  const typed = {
    'priceAED.min': '٥٥٬٠٠٠',
    'priceAED.max': '80k',
    mask: '٧x٧؟٧',
  };
  expect(withTypedFilters(emptySearch('number'), typed).search).toMatchObject({
    ranges: { priceAED: { min: 55_000, max: 80_000 } },
    digits: { mask: '7X7X7' },
  });
});

test.each([
  [
    { 'priceAED.min': '9', 'priceAED.max': '8' },
    'priceAED.min',
    'min-above-max',
  ],
  [{ 'priceAED.max': '5,5' }, 'priceAED.max', 'ambiguous-number'],
  [{ endsWith: '7a' }, 'endsWith', 'digits-only'],
])('%j marks %s as %s', (typed, name, code) =>
  expect(withTypedFilters(emptySearch('number'), typed).problems).toEqual({
    [name]: { code },
  }),
);

test.each([
  [[0], { min: 0, max: 0 }],
  [[2, 4], { min: 2, max: 4 }],
  [[2, 4, 2], { min: 3, max: 4 }],
  [[7], { min: 7 }],
  [[2, 2], {}],
])('pressing the bedroom chips %j gives %j', (presses, bounds) =>
  expect(
    presses.reduce(
      (held, value) => toggledInRange(held, value, [0, 7]),
      undefined,
    ),
  ).toEqual(bounds),
);
