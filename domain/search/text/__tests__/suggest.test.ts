import fc from 'fast-check';
import { catalogEntries } from '../../../catalog';
import { CATALOG_NAMES } from '../../../catalog/entries';
import { CATEGORIES } from '../../../listing/category';
import { parseQuery } from '../parseQuery';
import { suggest } from '../suggest';

const textsFor = (text, category) =>
  suggest(text, 'en', category).map(suggestion => suggestion.text);

test.each([
  ['land cr', 'car', 'Toyota Land Cruiser'],
  ['بات', 'car', 'نيسان باترول'],
  ['toyota c', 'car', 'toyota Camry'],
  ['camry < 50k g', 'car', 'camry < 50k GCC'],
  ['شقة في مار', 'property', 'شقة في دبي مارينا'],
  ['villa in ', 'property', 'villa in Dubai Marina'],
  ['2 bed for r', 'property', '2 bed for rent'],
  ['jvc', 'property', 'Jumeirah Village Circle'],
  ['plate sh', 'number', 'plate Sharjah'],
  ['zzz', 'car', undefined],
  ['toyota '.repeat(100), 'car', undefined],
])('completion %#', (text, category, first) => {
  expect(textsFor(text, category)[0]).toBe(first);
});

test("a make's models follow it", () => {
  expect(textsFor('niss', 'car').slice(0, 3)).toEqual([
    'Nissan',
    'Nissan Patrol',
    'Nissan Altima',
  ]);
});

test('areas of the same name are told apart by their city', () => {
  expect(textsFor('al nahd', 'property').sort()).toEqual([
    'Al Nahda Dubai',
    'Al Nahda Sharjah',
  ]);
});

test.each(['car', 'property'] as const)(
  '%s comes first when it is current',
  category => {
    expect(suggest('mar', 'en', category)[0].category).toBe(category);
  },
);

test.each(CATEGORIES)(
  'the examples for %s mean the same in both languages',
  category => {
    const meaningsIn = locale =>
      suggest('', locale, category).map(({ text }) => parseQuery(text));
    expect(meaningsIn('ar')).toEqual(meaningsIn('en'));
    expect(meaningsIn('en')).toMatchObject(
      Array(4).fill({ category, words: [] }),
    );
  },
);

test('up to eight distinct suggestions, each wholly understood', () => {
  const firstWords = CATALOG_NAMES.flatMap(catalog => catalogEntries(catalog))
    .flatMap(entry => Object.values(entry.name))
    .map(name => name.split(' ')[0]);
  fc.assert(
    fc.property(
      fc.constantFrom(...firstWords),
      fc.integer({ min: 1, max: 6 }),
      fc.constantFrom(...CATEGORIES),
      (word, length, current) => {
        const suggestions = suggest(word.slice(0, length), 'en', current);
        expect(suggestions.length).toBeLessThanOrEqual(8);
        expect(new Set(suggestions.map(({ text }) => text)).size).toBe(
          suggestions.length,
        );
        for (const { text, category } of suggestions) {
          const parsed = parseQuery(text);
          expect([parsed.category ?? current, parsed.words]).toEqual([
            category,
            [],
          ]);
        }
      },
    ),
    { seed: 971, numRuns: 200 },
  );
});
