import { patternsOf } from '../../listing/numberPatterns';
import { emptySearch, type Search } from '../../search/search';
import { around, sameAs, type Yardstick } from './yardstick';

/** 77700 has two groups of like digits, and reads more easily than 70707. */
const digitGroups = (digits: string): number =>
  digits.replace(/(\d)\1+/g, '$1').length;

const finalZeros = (digits: string): number =>
  digits.length - digits.replace(/0+$/, '').length;

export const PLATE_YARDSTICK: Yardstick = {
  searches: ({ plateEmirate, plateCode, plateType, vehicleType, digits }) => {
    if (!plateEmirate || !digits) {
      return [];
    }
    const narrowedBy = (choices: Search['choices']): Search => ({
      ...emptySearch('number'),
      choices: {
        ...sameAs({ plateEmirate, plateType, vehicleType }),
        ...choices,
      },
      ranges: { digitCount: around(digits.length, 0) },
    });
    const [pattern] = patternsOf(digits);
    return [
      ...(pattern ? [narrowedBy({ numberType: [pattern] })] : []),
      ...(plateCode ? [narrowedBy({ plateCode: [plateCode] })] : []),
      narrowedBy({}),
    ];
  },
  traits: [
    {
      of: ({ digits }) => Math.log(new Set(digits).size),
      distance: 8,
      premium: -0.8,
    },
    {
      of: ({ digits = '' }) => digitGroups(digits),
      distance: 1,
      premium: -0.1,
    },
    {
      of: ({ digits = '' }) => finalZeros(digits),
      distance: 0.5,
      premium: 0.1,
    },
    { of: ({ digits = '' }) => patternsOf(digits).join(), distance: 2 },
    { of: ({ plateCode = '' }) => plateCode, distance: 2 },
  ],
  // Plates that look alike can truly differ tenfold.
  absurdRatio: 50,
};
