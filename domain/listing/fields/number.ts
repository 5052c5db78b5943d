import { NUMBER_PATTERNS } from '../numberPatterns';
import { SELLER_TYPE_FIELD } from './common';
import type { FieldShape } from './field';

const PLATE = { kind: ['plate'] } as const;

export const NUMBER_FIELDS = [
  {
    key: 'kind',
    type: 'choice',
    options: ['plate', 'phone'],
    identity: true,
    filter: true,
  },
  {
    key: 'plateEmirate',
    type: 'catalog',
    catalog: 'emirate',
    shownWhen: PLATE,
    identity: true,
    filter: true,
  },
  {
    key: 'plateCode',
    type: 'code',
    pattern: /^([A-Z]+|[0-9]+)$/,
    maxLength: 2,
    shownWhen: PLATE,
    optional: true,
    identity: true,
    filter: true,
  },
  {
    key: 'digits',
    type: 'code',
    pattern: /^[0-9]+$/,
    maxLength: 10,
    identity: true,
  },
  {
    key: 'digitCount',
    type: 'integer',
    min: 1,
    max: 5,
    steps: [1, 2, 3, 4, 5, 6],
    shownWhen: PLATE,
    computed: true,
    keyFact: true,
    filter: true,
  },
  {
    key: 'numberType',
    type: 'tags',
    options: NUMBER_PATTERNS,
    computed: true,
    keyFact: true,
    filter: true,
  },
  {
    key: 'vehicleType',
    type: 'choice',
    options: ['car', 'motorcycle'],
    shownWhen: PLATE,
    filter: true,
  },
  {
    key: 'plateType',
    type: 'choice',
    options: ['private', 'classic', 'commercial'],
    shownWhen: PLATE,
    filter: true,
  },
  SELLER_TYPE_FIELD,
] as const satisfies readonly FieldShape[];
