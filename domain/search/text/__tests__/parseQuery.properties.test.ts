import fc from 'fast-check';
import { catalogEntries, catalogEntry } from '../../../catalog';
import { allNames } from '../../../catalog/names';
import { CATEGORIES } from '../../../listing/category';
import { FIELDS, filterFields } from '../../../listing/fields';
import { LOCALES } from '../../../locale';
import { SEARCH_TEXT_LIMIT } from '../../search';
import { titleTerms } from '../glossary';
import { allMeanings } from '../meanings';
import { parseQuery } from '../parseQuery';

const check = (...args) =>
  fc.assert(fc.property(...args), { seed: 971, numRuns: 300 });

const texts = fc
  .array(
    fc.oneof(
      fc.constantFrom(...allMeanings().map(meaning => meaning.text)),
      fc.constantFrom(...allNames().map(name => name.words.join(' '))),
      fc.constantFrom('2', '786', '2020', '٥٠ ألف', '1.5m', '7x7', '-', '0'),
      fc.string({ unit: 'grapheme', maxLength: 4 }),
    ),
    { maxLength: 8 },
  )
  .map(parts => parts.join(' ').slice(0, SEARCH_TEXT_LIMIT));

test("every criterion is a valid filter of the result's category", () => {
  check(texts, text => {
    const { category, choices, ranges, digits } = parseQuery(text);
    for (const each of category ? [category] : CATEGORIES) {
      expect(filterFields(each).map(field => field.key)).toEqual(
        expect.arrayContaining(Object.keys({ ...choices, ...ranges })),
      );
    }
    for (const [key, values] of Object.entries(choices)) {
      const { catalog, pattern, options = ['true'] } = FIELDS[key];
      const isValid = value =>
        catalog
          ? catalogEntry(catalog, value)
          : (pattern?.test(value) ?? options.includes(value));
      expect(values.filter(isValid)).toEqual(values);
    }
    for (const { min = 0, max = min } of Object.values(ranges)) {
      expect([min, max].every(Number.isInteger) && min <= max).toBe(true);
    }
    expect(category === 'number' ? {} : digits).toEqual({});
  });
});

test('left-over words are found in a title that says the same', () => {
  check(texts, text => {
    expect(titleTerms(text)).toEqual(
      expect.arrayContaining(parseQuery(text).words),
    );
  });
});

test('the order of the parts changes nothing, even in JSON', () => {
  const parts = [
    'camry',
    'white',
    'black',
    'gcc',
    'sunroof',
    'clean',
    'under 90k',
    'over 40k',
    'in sharjah',
  ];
  check(fc.shuffledSubarray(parts, { minLength: parts.length }), shuffled => {
    expect(JSON.stringify(parseQuery(shuffled.join(' ')))).toBe(
      JSON.stringify(parseQuery(parts.join(' '))),
    );
  });
});

test('a long name survives a one-letter slip', () => {
  const names = fc.constantFrom(
    'mitsubishi',
    'lamborghini',
    'pathfinder',
    'landcruiser',
    'khorfakkan',
  );
  const slips = fc.constantFrom(
    (a, b) => b,
    (a, b) => `z${b}`,
    (a, b) => a + a + b,
    (a, b) => b + a,
  );
  check(names, fc.nat(8), slips, (name, at, slip) => {
    const typed =
      name.slice(0, at) + slip(name[at], name[at + 1]) + name.slice(at + 2);
    expect(parseQuery(typed)).toEqual(parseQuery(name));
  });
});

describe.each(LOCALES)('in %s', locale => {
  test.each([
    ['model', 'make'],
    ['area', 'city'],
  ] as const)('every %s is understood beside its %s', (catalog, parents) => {
    const lost = catalogEntries(catalog).filter(({ id, name, parent }) => {
      const names = [catalogEntry(parents, parent).name[locale], name[locale]];
      const { choices, words } = parseQuery(
        (catalog === 'area' ? names.reverse() : names).join(' '),
      );
      return (
        !choices[catalog]?.includes(id) ||
        choices[parents].join() !== parent ||
        words.length > 0
      );
    });
    expect(lost).toEqual([]);
  });
});
