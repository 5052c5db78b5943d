import type { Problem, ProblemCode, Problems } from '../../domain/input/checks';
import type { ListingProblemKey } from '../../domain/listing/checkListing';
import type { Source } from './source';
import type { Row } from './table';

const FAULTS: Partial<Record<ProblemCode, string>> = {
  'too-short': 'is too short',
  'too-long': 'is too long',
  'not-a-number': 'is not a number',
  'ambiguous-number': 'can be read in two ways (write 55000 or 55,000)',
  'not-whole': 'is not a whole number',
  'digits-only': 'holds more than digits',
  'plate-number': 'is not between 1 and 99999',
  'pin-required': 'needs a number in both lat and lng',
  'pin-outside-uae': 'is outside the UAE',
};

const faultOf = ({ code, min, max }: Problem): string =>
  min !== undefined && max !== undefined
    ? `is not between ${min} and ${max}`
    : (FAULTS[code] ?? 'is not recognised');

/** A row's first problem, in the words of its file: "year is missing". */
export const reasonFor = (
  problems: Problems<ListingProblemKey>,
  row: Row<string>,
  { columnOf }: Source,
): string => {
  const [reason = ''] = Object.entries(problems).map(([key, problem]) => {
    const column = columnOf[key as ListingProblemKey] ?? key;
    return `${column} ${row[column] === '' ? 'is missing' : faultOf(problem)}`;
  });
  return reason;
};
