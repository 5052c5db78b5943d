import { FIELDS } from '../../../domain/listing/fields';
import { drawPicture, picturesFor } from '..';

const facts = (category, attrs) => ({
  category,
  attrs,
  title: 'For sale',
  priceAED: 1000,
  emirate: 'dubai',
});

const SUBJECTS = [
  ...FIELDS.body.options.map(body => ['car', { body }]),
  ...FIELDS.colour.options.map(colour => ['car', { colour }]),
  ['car', { body: 'suv', carClass: 'offRoad' }],
  ['car', { body: 'suv', model: 'jeep-wrangler' }],
  ['car', { body: 'coupe', make: 'ferrari' }],
  ...FIELDS.propertyType.options.flatMap(propertyType =>
    ['furnished', 'unfurnished'].map(furnishing => [
      'property',
      { propertyType, furnishing },
    ]),
  ),
];

test.each(SUBJECTS)(
  'a %s with %j gets three to five small, whole pictures',
  (category, attrs) => {
    for (let seed = 0; seed < 8; seed++) {
      const names = picturesFor(facts(category, attrs), seed);
      expect([3, 4, 5]).toContain(new Set(names).size);
      for (const name of names) {
        const svg = drawPicture(name);
        expect(name).toMatch(/^[a-z0-9-]+$/);
        expect(svg).not.toMatch(/NaN|undefined|<filter|<text/);
        expect(svg.length).toBeLessThan(25_000);
      }
    }
  },
);

test('a number has no pictures', () => {
  expect(picturesFor(facts('number', { digits: '786' }), 1)).toEqual([]);
});

test('a name gives the same picture whatever was drawn before', () => {
  const first = drawPicture('villa-bare-7');
  drawPicture('left-sedan-red-8');
  expect(drawPicture('villa-bare-7')).toBe(first);
  expect(drawPicture('villa-bare-8')).not.toBe(first);
});

test.each([
  '',
  'villa',
  'castle-bare-1',
  'left-sedan-pink-1',
  'left-bare-1',
  'villa-sedan-red-1',
  'constructor-bare-1',
])('"%s" is not a picture', name => {
  expect(drawPicture(name)).toBeNull();
});
