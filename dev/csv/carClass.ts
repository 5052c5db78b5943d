import type { Attrs } from '../../domain/listing/fields';

const LAST_CLASSIC_YEAR = 1990;
const LUXURY_MAKES =
  /^(mercedes|bmw|audi|lexus|porsche|land-rover|bentley|rolls|maserati|jaguar|cadillac|lincoln|infiniti|genesis|lamborghini|ferrari|aston)/;
const OFF_ROAD_MODELS =
  /patrol|cruiser|prado|fortuner|pajero|wrangler|bronco|jimny|xterra|tahoe|yukon/;
const ECONOMY_MODELS =
  /corolla|yaris|sunny|sentra|accent|elantra|lancer|attrage|civic|cerato|kia-rio|pegas/;

/** The files have no class, so this judges it from what they do say. */
export const carClassOf = (
  make: string,
  model: string,
  body: string,
  year: number | null,
): Attrs['carClass'] => {
  const tests: [Attrs['carClass'], boolean][] = [
    ['classic', year !== null && year <= LAST_CLASSIC_YEAR],
    ['commercial', body === 'van'],
    ['offRoad', OFF_ROAD_MODELS.test(model) || body === 'pickup'],
    ['sports', body === 'coupe' || body === 'convertible'],
    ['luxury', LUXURY_MAKES.test(make)],
    ['economy', ECONOMY_MODELS.test(model) || body === 'hatchback'],
  ];
  return tests.find(([, holds]) => holds)?.[0] ?? 'family';
};
