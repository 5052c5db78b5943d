import { patternsOf } from '../../listing/numberPatterns';
import { emptySearch, type Search } from '../../search/search';
import { around, sameAs, type Yardstick } from './yardstick';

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
      distance: 3,
      premium: -1,
    },
    {
      of: ({ digits = '' }) => digits.length - digits.replace(/0+$/, '').length,
      distance: 0.5,
      premium: 0.1,
    },
    { of: ({ digits = '' }) => patternsOf(digits).join(), distance: 1 },
    { of: ({ plateCode = '' }) => plateCode, distance: 1 },
  ],
};
