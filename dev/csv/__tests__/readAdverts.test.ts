import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { EMIRATE_CENTRES } from '../../../domain/catalog/emirates';
import { readAdverts } from '..';

const ROWS = {
  'cars.csv': {
    title: 'Tidy Patrol, one owner',
    price: '126,500',
    make: 'nissan',
    model: 'patrol',
    year: '2019',
    mileage: '88000',
    body: 'SUV',
    transmission: 'Automatic Transmission',
    fuel: 'Gasoline',
    specs: 'North American Specs',
    horsepower: '300 - 400 HP',
    colour: 'Tan',
    seller: 'Owner',
    city: ' Al Ain',
  },
  'rentals.csv': {
    address: 'Heron Tower, Dubai Marina, Dubai',
    price: '145000',
    type: 'Hotel Apartment',
    bedrooms: '2',
    bathrooms: '3',
    size: '1280',
    furnishing: 'Unfurnished',
    area: 'Dubai Marina',
    city: 'Dubai',
    lat: '25.081',
    lng: '55.142',
  },
  'plates.csv': {
    emirate: 'Ajman',
    code: 'k',
    number: '70707',
    price: '88000',
  },
};

const csvOf = rows =>
  [Object.keys(rows[0]), ...rows.map(Object.values)]
    .map(cells =>
      cells.map(cell => (cell.includes(',') ? `"${cell}"` : cell)).join(','),
    )
    .join('\n');

const readFiles = files => {
  const dir = mkdtempSync(join(tmpdir(), 'baraha-csv-'));
  try {
    Object.entries(files).forEach(([file, content]) =>
      writeFileSync(join(dir, file), content),
    );
    return readAdverts(dir, Date.UTC(2027, 0, 8));
  } finally {
    rmSync(dir, { recursive: true });
  }
};

const read = (file, ...changes) =>
  readFiles({
    [file]: csvOf(changes.map(change => ({ ...ROWS[file], ...change }))),
  });

test.each([
  [
    'cars.csv',
    {},
    {
      priceAED: 126_500,
      emirate: 'abu-dhabi',
      attrs: {
        model: 'nissan-patrol',
        regionalSpecs: 'American',
        horsepower: 350,
        colour: 'beige',
        carClass: 'offRoad',
        condition: 'used',
      },
    },
  ],
  [
    'cars.csv',
    { make: 'Zorblax' },
    { attrs: { make: 'other', model: 'other' } },
  ],
  ['cars.csv', { horsepower: '900+ HP' }, { attrs: { horsepower: 900 } }],
  ['cars.csv', { mileage: '0' }, { attrs: { condition: 'used' } }],
  [
    'cars.csv',
    { mileage: '0', title: 'Brand new Patrol' },
    { attrs: { condition: 'new' } },
  ],
  [
    'cars.csv',
    { title: `${'Clean '.repeat(12)}| immaculate` },
    { title: 'Clean '.repeat(12).trim() },
  ],
  [
    'rentals.csv',
    {},
    {
      title: '2-bed hotel apartment in Heron Tower, Dubai Marina',
      lat: 25.081,
      attrs: {
        propertyType: 'hotelApartment',
        area: 'dubai-dubai-marina',
        furnishing: 'unfurnished',
      },
    },
  ],
  ['rentals.csv', { lat: '', lng: '' }, EMIRATE_CENTRES.dubai],
  ['rentals.csv', { lat: '25,081' }, { lat: 25.081 }],
  [
    'rentals.csv',
    { furnishing: 'Semi-furnished' },
    { attrs: { furnishing: 'partly' } },
  ],
  [
    'plates.csv',
    {},
    {
      title: 'Ajman plate 70707, code K',
      drawnCover: true,
      attrs: { plateCode: 'K' },
    },
  ],
  ['plates.csv', { code: '0' }, { title: 'Ajman plate 70707' }],
])('reads a row of %s with %j', (file, change, expected) => {
  expect(read(file, change)).toMatchObject({
    adverts: [expected],
    skipped: [],
  });
});

test('leaves out an unknown horsepower', () => {
  expect(
    read('cars.csv', { horsepower: 'Unknown' }).adverts[0].attrs,
  ).not.toHaveProperty('horsepower');
});

test.each([
  ['cars.csv', { year: '' }, 'year is missing'],
  ['cars.csv', { fuel: 'Steam' }, 'fuel is not recognised'],
  ['cars.csv', { city: 'Muscat' }, 'city is not recognised'],
  [
    'cars.csv',
    { price: '55.000' },
    'price can be read in two ways (write 55000 or 55,000)',
  ],
  ['rentals.csv', { price: '0' }, 'price is not between 1 and 1000000000'],
  ['rentals.csv', { lat: '15.2' }, 'pin is outside the UAE'],
  ['rentals.csv', { lat: 'north' }, 'pin needs a number in both lat and lng'],
  ['plates.csv', { number: '0' }, 'number is not between 1 and 99999'],
])('skips rows of %s with %j', (file, change, reason) => {
  const { adverts, skipped } = read(file, change, {}, change);
  expect(adverts).toHaveLength(1);
  expect(skipped).toEqual([{ file, reason, count: 2 }]);
});

test('skips a row that an unquoted comma has shifted', () => {
  expect(
    readFiles({
      'plates.csv': 'emirate,code,number,price\nDubai,A,123,88,000',
    }),
  ).toMatchObject({
    adverts: [],
    skipped: [{ reason: 'row has more or fewer cells than the header' }],
  });
});

test('reads a file as a spreadsheet saves it', () => {
  const saved = `\uFEFFStock list\r\n\r\n${csvOf([ROWS['cars.csv']])}\r\n`;
  expect(readFiles({ 'cars.csv': saved })).toEqual(read('cars.csv', {}));
});

test.each([
  [{ 'plates.csv': 'emirate;code;number;price' }, /comma-separated/],
  [{}, /has none of cars.csv, rentals.csv, plates.csv\.$/],
  [
    { 'plates.csv': 'emirate,code,number\n' },
    /plates.csv lacks these comma-separated columns: price\.$/,
  ],
  [
    { 'plates.csv': Uint8Array.of(0xcf, 0xc8, 0xed) },
    /plates.csv cannot be read as comma-separated UTF-8/,
  ],
])('stops with one line for %j', (files, message) => {
  expect(() => readFiles(files)).toThrow(message);
});
