import { OTHER } from '../../domain/catalog';
import { findEntry } from '../../domain/catalog/lookup';
import { parseAmount } from '../../domain/input/amount';
import { plainText } from '../../domain/input/text';
import { carClassOf } from './carClass';
import { optionIn, placeIn, shortTitle } from './cells';
import type { Source } from './source';

const COLUMNS = [
  'title',
  'price',
  'make',
  'model',
  'year',
  'mileage',
  'body',
  'transmission',
  'fuel',
  'specs',
  'horsepower',
  'colour',
  'seller',
  'city',
] as const;

const BODIES = { crossover: 'suv', truck: 'pickup', 'sports car': 'coupe' };

const DELIVERY_KM = 100;

/** Mileage alone won't do: sellers of old cars type 0 to leave it unsaid. */
const isNew = (title: string, mileage: string): boolean =>
  /brand new|\b(0|zero) ?km/i.test(title) &&
  (parseAmount(mileage) ?? Infinity) <= DELIVERY_KM;

const POWER_BAND =
  /^(?:less than )?(\d+)(?: ?(?:[-–]|to) ?(\d+))?\+? ?(?:hp)?$/i;

/** The middle of "400 - 500 HP", or the one limit of "900+ HP". */
const horsepowerIn = (cell: string): number | string => {
  const [, low, high = low] = POWER_BAND.exec(plainText(cell)) ?? [];
  return low
    ? Math.round((Number(low) + Number(high)) / 2)
    : cell.replace(/^unknown$/i, '');
};

export const CARS: Source<(typeof COLUMNS)[number]> = {
  file: 'cars.csv',
  columns: COLUMNS,
  columnOf: {
    priceAED: 'price',
    regionalSpecs: 'specs',
    sellerType: 'seller',
    emirate: 'city',
  },
  listingOf: row => {
    const make = findEntry('make', row.make)?.id ?? OTHER;
    const model = findEntry('model', row.model, make)?.id ?? OTHER;
    const body = optionIn('body', row.body, BODIES);
    const title = shortTitle(row.title);
    return {
      ...placeIn(row.city),
      category: 'car',
      title,
      description: title === row.title ? '' : row.title,
      priceAED: row.price,
      attrs: {
        make,
        model,
        body,
        year: row.year,
        mileage: row.mileage,
        regionalSpecs: optionIn('regionalSpecs', row.specs),
        transmission: optionIn('transmission', row.transmission, {
          automatic: 'auto',
        }),
        fuel: optionIn('fuel', row.fuel, { gasoline: 'petrol' }),
        colour: optionIn('colour', row.colour, {
          gray: 'grey',
          tan: 'beige',
          teal: 'green',
        }),
        sellerType: optionIn('sellerType', row.seller, {
          dealership: 'dealer',
        }),
        horsepower: horsepowerIn(row.horsepower),
        carClass: carClassOf(make, model, body, parseAmount(row.year)),
        condition: isNew(row.title, row.mileage) ? 'new' : 'used',
      },
    };
  },
};
