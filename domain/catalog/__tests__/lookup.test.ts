import { catalogEntries } from '..';
import { CATALOG_NAMES } from '../entries';
import { filterEntries, findEntry } from '../lookup';

describe('findEntry', () => {
  test.each([
    ['make', 'mercedes-benz', undefined, 'mercedes-benz'],
    ['make', 'شفروليه', undefined, 'chevrolet'],
    ['make', 'Citroën', undefined, 'citroen'],
    ['model', 'e-class', 'mercedes-benz', 'mercedes-benz-e-class'],
    ['model', 'S-Class Coupe', 'mercedes-benz', 'mercedes-benz-s-class'],
    ['model', 'rx-series', 'lexus', 'lexus-rx'],
    ['model', 'LX 600', 'lexus', 'lexus-lx'],
    ['model', 'MG5', 'mg', 'mg-5'],
    ['model', 'Tiggo 8 Pro Max', 'chery', 'chery-tiggo-8'],
    ['city', 'Fujeirah', undefined, 'fujairah'],
    ['emirate', ' ابو ظبى', undefined, 'abu-dhabi'],
    [
      'area',
      'Jumeirah Lake Towers (JLT)',
      'dubai',
      'dubai-jumeirah-lake-towers',
    ],
    ['area', 'Al Nahda (Sharjah)', 'sharjah', 'sharjah-al-nahda'],
    ['area', 'Corniche Ajman', 'ajman', 'ajman-corniche'],
    ['model', 'Patrol', 'toyota', undefined],
    ['model', 'CX-8', 'mazda', undefined],
    ['model', 'other', 'ford', undefined],
    ['make', '', undefined, undefined],
  ] as const)('%s "%s" under %s is %s', (catalog, text, parent, id) => {
    expect(findEntry(catalog, text, parent)?.id).toBe(id);
  });

  test.each(CATALOG_NAMES)('finds each %s by both its names', catalog => {
    const lost = catalogEntries(catalog).flatMap(entry =>
      Object.values(entry.name).filter(
        name => findEntry(catalog, name, entry.parent) !== entry,
      ),
    );
    expect(lost).toEqual([]);
  });
});

describe('filterEntries', () => {
  const areas = catalogEntries('area', 'dubai');

  test.each([
    ['jvc', 'dubai-jumeirah-village-circle'],
    ['jumeirah', 'dubai-jumeirah'],
    ['barsh', 'dubai-al-barsha'],
    ['lake tow', 'dubai-jumeirah-lake-towers'],
    ['مارين', 'dubai-dubai-marina'],
    ['buisness bay', 'dubai-business-bay'],
    ['zzz', undefined],
    ['اي '.repeat(20), undefined],
  ])('"%s" puts %s first', (text, id) => {
    expect(filterEntries(areas, text)[0]?.id).toBe(id);
  });

  test('blank text keeps the list as it is', () => {
    expect(filterEntries(areas, ' ')).toEqual(areas);
  });

  test("finds a picker's own entries, and none that it wasn't given", () => {
    const other = { id: 'other', name: { en: 'Other', ar: 'أخرى' } };
    expect(filterEntries([other], 'اخر')).toEqual([other]);
    expect(filterEntries([other], 'toyota')).toEqual([]);
  });
});
