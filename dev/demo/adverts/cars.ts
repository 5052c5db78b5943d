import {
  type Emirate,
  EMIRATE_CENTRES,
} from '../../../domain/catalog/emirates';
import type { Attrs } from '../../../domain/listing/fields';
import { uaeYear } from '../../../domain/time';
import { CAR_STOCK, type StockCar } from './carStock';
import { type CarFacts, carWording } from './carWording';
import { deckOf } from './deck';
import {
  askingPrice,
  type Author,
  type Draft,
  listedEntry,
  pinNear,
} from './draft';
import type { Weighted } from './random';

type Colours = Weighted<NonNullable<Attrs['colour']>>;

const SOBER_COLOURS: Colours = [
  ['white', 26],
  ['black', 13],
  ['silver', 10],
  ['grey', 9],
  ['blue', 11],
  ['red', 8],
  ['burgundy', 6],
  ['beige', 5],
  ['gold', 5],
  ['green', 5],
  ['brown', 2],
];
const BOLD_COLOURS: Colours = [
  ['red', 5],
  ['yellow', 4],
  ['blue', 3],
  ['orange', 3],
  ['green', 2],
  ['black', 2],
  ['white', 2],
  ['purple', 1],
];
const SELLERS: Weighted<Emirate> = [
  ['dubai', 42],
  ['abu-dhabi', 22],
  ['sharjah', 18],
  ['ajman', 8],
  ['ras-al-khaimah', 5],
  ['fujairah', 3],
  ['umm-al-quwain', 2],
];

/** So that "Patrol 2020 GCC" and "Land Cruiser under 150k" always find a car. */
const SHOWCASE_YEARS: Record<string, number> = {
  'nissan-patrol': 2020,
  'toyota-land-cruiser': 2015,
};

const POPULAR_SHARE = 6;
const USUAL_KM_A_YEAR = 18_000;

const dealCar = deckOf(CAR_STOCK);

/** Popular models keep to a few years, so that each has close comparables. */
const modelYear = (
  { share, firstYear }: StockCar,
  { random, now }: Author,
): number => {
  const age =
    share >= POPULAR_SHARE
      ? random.integer(1, 3) + random.integer(1, 4)
      : random.integer(0, 9);
  return Math.max(firstYear, uaeYear(now) - age);
};

const marketValue = (
  stock: StockCar,
  { mileage, regionalSpecs }: CarFacts,
  trim: string,
  age: number,
): number =>
  stock.newPrice *
  stock.retention ** age *
  (0.95 + 0.06 * stock.trims.indexOf(trim)) *
  (1 - (mileage - age * USUAL_KM_A_YEAR) / 700_000) *
  (regionalSpecs === 'GCC' ? 1 : 0.85);

export const carDraft = (index: number, author: Author): Draft => {
  const { random, now } = author;
  const { item: stock, turn } = dealCar(index);
  const {
    model,
    body,
    carClass,
    horsepower,
    fuel = 'petrol',
    transmission = 'auto',
  } = stock;
  const showcaseYear = turn === 0 ? SHOWCASE_YEARS[model] : undefined;
  const year = showcaseYear ?? modelYear(stock, author);
  const age = uaeYear(now) - year;
  const sporty = carClass === 'sports';
  const usage = random.between(0.6, 1.4) * (sporty ? 0.45 : 1);
  const trim = random.pick(stock.trims);
  const emirate = random.weighted(SELLERS);
  const attrs: CarFacts = {
    make: listedEntry('model', model).parent,
    model,
    year,
    mileage: Math.round((age * USUAL_KM_A_YEAR * usage) / 500) * 500,
    regionalSpecs:
      showcaseYear || random.chance(0.85)
        ? 'GCC'
        : random.pick([
            'American',
            'American',
            'European',
            'Japanese',
            'Canadian',
          ] as const),
    body,
    transmission,
    fuel,
    carClass,
    horsepower,
    colour: random.weighted(sporty ? BOLD_COLOURS : SOBER_COLOURS),
    condition: age === 0 ? 'new' : 'used',
    serviceHistory: age > 0 && random.chance(0.65),
    warranty: age <= 2 || (age <= 6 && random.chance(0.3)),
    sellerType: age === 0 || random.chance(0.5) ? 'dealer' : 'owner',
  };
  return {
    ...carWording(attrs, trim, author),
    ...pinNear(EMIRATE_CENTRES[emirate], 0.009, random),
    priceAED: askingPrice(marketValue(stock, attrs, trim, age), random),
    emirate,
    attrs,
  };
};
