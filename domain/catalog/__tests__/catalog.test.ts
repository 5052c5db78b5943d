import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { catalogEntries, catalogEntry, OTHER } from '..';
import { EMIRATES } from '../emirates';
import { CATALOG_NAMES } from '../entries';
import { isKnownPlateCode } from '../plateCodes';
import { nameOf, slugOf } from '../row';

const idsOf = (catalog, parent?) =>
  catalogEntries(catalog, parent).map(entry => entry.id);

// Listings store these ids. Add new ones to ids.txt, and never change or remove one.
test('ids stay as they were issued', () => {
  const issued = readFileSync(join(__dirname, 'ids.txt'), 'utf8')
    .trim()
    .split(/\r?\n/);
  const current = CATALOG_NAMES.flatMap(catalog =>
    idsOf(catalog).map(id => `${catalog} ${id}`),
  );
  expect(current.sort()).toEqual(issued.sort());
});

test.each(CATALOG_NAMES)('each %s has a slug and two clean names', catalog => {
  for (const { id, name } of catalogEntries(catalog)) {
    expect(id).toMatch(/^[a-z0-9]+(-[a-z0-9]+)*$/);
    expect(name.en).toMatch(/^[\w .:'&/-]+$/);
    expect(name.ar).toMatch(/^[^?#|=]+$/);
  }
  expect(catalogEntry(catalog, OTHER)).toBeUndefined();
});

test.each([
  ['city', 'emirate'],
  ['area', 'city'],
  ['model', 'make'],
] as const)('each %s is under one listed %s', (child, parent) => {
  expect(
    idsOf(parent)
      .flatMap(id => idsOf(child, id))
      .sort(),
  ).toEqual(idsOf(child).sort());
});

test.each(EMIRATES)('%s has a main city of the same id, with areas', id => {
  expect(idsOf('city', id)[0]).toBe(id);
  expect(idsOf('area', id).length).toBeGreaterThan(5);
});

test('the best known come first, also across parents', () => {
  const models = idsOf('model');
  expect(models[0]).toBe('toyota-land-cruiser');
  expect(models.indexOf('nissan-patrol')).toBeLessThan(
    models.indexOf('toyota-avalon'),
  );
});

test('unknown ids and parents find nothing', () => {
  expect(catalogEntry('make', 'constructor')).toBeUndefined();
  expect(catalogEntries('model', OTHER)).toEqual([]);
});

test('a renamed row keeps its id', () => {
  const row = 'Tourist Club=Al Zahiyah?|الزاهية';
  expect(slugOf(row)).toBe('tourist-club');
  expect(nameOf(row)).toEqual({ en: 'Al Zahiyah', ar: 'الزاهية' });
});

test.each([
  ['dubai', 'AA', true],
  ['ajman', 'k', true],
  ['abu-dhabi', '50', true],
  ['abu-dhabi', '3', false],
  ['sharjah', 'A', false],
] as const)('%s has plate code %s: %s', (emirate, code, known) => {
  expect(isKnownPlateCode(emirate, code)).toBe(known);
});
