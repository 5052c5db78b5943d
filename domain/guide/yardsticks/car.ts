import { OTHER } from '../../catalog';
import { emptySearch } from '../../search/search';
import { around, sameAs, type Yardstick } from './yardstick';

const YEARS_EITHER_SIDE = [0, 1, 4];

/** Before this model year, an older car is no cheaper for its age. */
const FULLY_DEPRECIATED = 2005;

export const CAR_YARDSTICK: Yardstick = {
  searches: ({ make, model, year }) =>
    !model || model === OTHER || year === undefined
      ? []
      : YEARS_EITHER_SIDE.map(years => ({
          ...emptySearch('car'),
          choices: sameAs({ make, model }),
          ranges: { year: around(year, years) },
        })),
  traits: [
    { of: ({ year }) => year, distance: 1 },
    { of: ({ year = 0 }) => Math.max(year, FULLY_DEPRECIATED), premium: 0.14 },
    // The first kilometres cost a car more than later ones do.
    {
      of: ({ mileage }) => mileage && Math.log1p(mileage / 50_000),
      distance: 2,
      premium: -0.25,
    },
    {
      of: ({ horsepower }) => horsepower && Math.log(horsepower),
      distance: 4,
      premium: 0.05,
    },
    {
      of: ({ regionalSpecs }) =>
        regionalSpecs && Number(regionalSpecs === 'GCC'),
      distance: 4,
      premium: 0.15,
    },
    { of: ({ body }) => body, distance: 2 },
    { of: ({ fuel }) => fuel, distance: 0.5 },
    { of: ({ transmission }) => transmission, distance: 0.5 },
  ],
  absurdRatio: 8,
};
