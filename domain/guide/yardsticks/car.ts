import { OTHER } from '../../catalog';
import { emptySearch } from '../../search/search';
import { around, sameAs, type Yardstick } from './yardstick';

export const CAR_YARDSTICK: Yardstick = {
  searches: ({ make, model, year }) =>
    !model || model === OTHER || year === undefined
      ? []
      : [0, 1, 4].map(years => ({
          ...emptySearch('car'),
          choices: sameAs({ make, model }),
          ranges: { year: around(year, years) },
        })),
  traits: [
    { of: ({ year }) => year, distance: 0.5, premium: 0.09 },
    {
      of: ({ mileage }) => mileage && mileage / 100_000,
      distance: 1,
      premium: -0.15,
    },
    {
      of: ({ horsepower }) => horsepower && Math.log(horsepower),
      distance: 1,
      premium: 0,
    },
    {
      of: ({ regionalSpecs }) =>
        regionalSpecs && Number(regionalSpecs === 'GCC'),
      distance: 0.5,
      premium: 0.1,
    },
    { of: ({ body }) => body, distance: 0.5 },
    { of: ({ fuel }) => fuel, distance: 0.5 },
    { of: ({ transmission }) => transmission, distance: 0.5 },
    { of: ({ sellerType }) => sellerType, distance: 0.2 },
  ],
};
