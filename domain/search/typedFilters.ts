import { entriesOf } from '../collections';
import {
  type Checked,
  checkInteger,
  isMissing,
  type Problems,
  refused,
} from '../input/checks';
import { type FieldKey, filterFields } from '../listing/fields';
import { PRICE_FIELD } from '../listing/fields/common';
import { DIGIT_RULES, readDigitRule, tidySearch } from './params';
import { canFilterBy } from './refine';
import type { Bounds, Search } from './search';

/** What is typed in the filter sheet, by `priceAED.min` or by digit rule. */
export type TypedFilters = Partial<Record<string, string>>;

export const BOUND_ENDS = ['min', 'max'] as const;

const ANY_BOUND = { min: 0, max: PRICE_FIELD.max };

export const boundName = (key: FieldKey, end: keyof Bounds): string =>
  `${key}.${end}`;

export const typedFiltersOf = ({ ranges, digits }: Search): TypedFilters => ({
  ...digits,
  ...Object.fromEntries(
    entriesOf(ranges).flatMap(([key, bounds]) =>
      entriesOf(bounds).map(([end, value]) => [
        boundName(key, end),
        String(value),
      ]),
    ),
  ),
});

/** A search with its ranges and digits as typed, leaving out and naming what can't be read. */
export const withTypedFilters = (
  chosen: Search,
  typed: TypedFilters,
): { search: Search; problems: Problems } => {
  const problems: Problems = {};
  const read = <Value>(
    name: string,
    check: (text: string) => Checked<Value>,
  ): Value | undefined => {
    const checked = isMissing(typed[name])
      ? undefined
      : check(typed[name] ?? '');
    if (checked?.problem) {
      problems[name] = checked.problem;
    }
    return checked?.value;
  };
  const search: Search = { ...chosen, ranges: {}, digits: {} };

  for (const { key } of filterFields(chosen.category).filter(
    field => field.type === 'integer' && canFilterBy(chosen, field),
  )) {
    const [min, max] = BOUND_ENDS.map(end =>
      read(boundName(key, end), text => checkInteger(text, ANY_BOUND)),
    );
    search.ranges[key] = { min, max };
    if ((min ?? 0) > (max ?? Infinity)) {
      problems[boundName(key, 'min')] = { code: 'min-above-max' };
    }
  }
  for (const rule of DIGIT_RULES) {
    search.digits[rule] = read(rule, text => {
      const value = readDigitRule(rule, text);
      return value
        ? { value }
        : refused(rule === 'mask' ? 'invalid' : 'digits-only');
    });
  }
  return { search: tidySearch(search), problems };
};

/** Presses one value in a row of chips that stand for a range. The last means "or more". */
export const toggledInRange = (
  bounds: Bounds | undefined,
  value: number,
  [first, last]: [number, number],
): Bounds => {
  const [low, high] = bounds
    ? [bounds.min ?? first, Math.min(bounds.max ?? last, last)]
    : [value + 1, value - 1];
  let [min, max] = [Math.min(low, value), Math.max(high, value)];
  if (value === low) {
    min += 1;
  } else if (value > low && value <= high) {
    max = value - 1;
  }
  return min > max ? {} : { min, max: max === last ? undefined : max };
};
