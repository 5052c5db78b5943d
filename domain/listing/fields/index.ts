import type { Emirate } from '../../catalog/emirates';
import type { Category } from '../category';
import { CAR_FIELDS } from './car';
import { EMIRATE_FIELD, PRICE_FIELD } from './common';
import type { Condition, FieldShape } from './field';
import { NUMBER_FIELDS } from './number';
import { PROPERTY_FIELDS } from './property';

type AttrRow = (
  typeof CAR_FIELDS | typeof PROPERTY_FIELDS | typeof NUMBER_FIELDS
)[number];

type ValueOf<Row extends AttrRow> = Row extends {
  options: readonly (infer Option)[];
}
  ? Row['type'] extends 'tags'
    ? Option[]
    : Option
  : Row['type'] extends 'integer'
    ? number
    : Row['type'] extends 'flag'
      ? boolean
      : string;

/** A listing's specifications. It holds only the fields that apply to it. */
export type Attrs = { [Row in AttrRow as Row['key']]?: ValueOf<Row> };

export type AttrKey = keyof Attrs;

export type FieldValues = Attrs & { priceAED: number; emirate: Emirate };

export type FieldKey = keyof FieldValues;

export type Field<Key extends FieldKey = FieldKey> = FieldShape & {
  readonly key: Key;
};

/** The tables from which forms, filters, specifications and indexes derive. */
export const ATTR_FIELDS: Record<Category, readonly Field<AttrKey>[]> = {
  property: PROPERTY_FIELDS,
  car: CAR_FIELDS,
  number: NUMBER_FIELDS,
};

export const FIELDS = Object.fromEntries(
  [PRICE_FIELD, EMIRATE_FIELD, ...Object.values(ATTR_FIELDS).flat()].map(
    field => [field.key, field],
  ),
) as Record<FieldKey, Field>;

export const filterFields = (category: Category): Field[] => [
  PRICE_FIELD,
  EMIRATE_FIELD,
  ...ATTR_FIELDS[category].filter(field => field.filter),
];

type Values = Readonly<Record<string, unknown>>;

const holds = (condition: Condition | undefined, values: Values): boolean =>
  Object.entries(condition ?? {}).every(([key, allowed]) =>
    allowed.some(value => value === values[key]),
  );

export const isShown = (field: Field, values: Values): boolean =>
  holds(field.shownWhen, values);

export const isRequired = (field: Field, values: Values): boolean =>
  !field.optional && holds(field.requiredWhen, values);
