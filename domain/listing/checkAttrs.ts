import { catalogEntry, OTHER } from '../catalog';
import {
  type Checked,
  checkInteger,
  isMissing,
  type Problems,
  refused,
} from '../input/checks';
import { plainText, ungrouped } from '../input/text';
import type { Millis } from '../time';
import type { Category } from './category';
import {
  ATTR_FIELDS,
  type AttrKey,
  type Attrs,
  type Field,
  isRequired,
  isShown,
} from './fields';
import {
  type CatalogField,
  type CodeField,
  type FieldValue,
  upperLimit,
} from './fields/field';
import { patternsOf } from './numberPatterns';

type Values = Readonly<Record<string, unknown>>;

export const cleanCode = (text: string): string =>
  plainText(text).replace(/\s/g, '').toUpperCase();

const checkCode = (field: CodeField, code: string): Checked<string> => {
  if (code.length > field.maxLength) {
    return refused('too-long', { max: field.maxLength });
  }
  return field.pattern.test(code) ? { value: code } : refused('invalid');
};

const checkDigits = (
  field: CodeField,
  text: string,
  values: Values,
): Checked<string> => {
  const digits = ungrouped(text).replace(/^(?:\+|00)?9710?(?=5\d{8}$)/, '0');
  if (!field.pattern.test(digits)) {
    return refused('digits-only');
  }
  return values.kind === 'plate' && !/^[1-9]\d{0,4}$/.test(digits)
    ? refused('plate-number')
    : checkCode(field, digits);
};

const isListed = (field: CatalogField, id: string, values: Values): boolean => {
  if (id === OTHER) {
    return field.allowsOther === true;
  }
  const entry = catalogEntry(field.catalog, id);
  return (
    entry !== undefined &&
    (!field.parent || entry.parent === values[field.parent])
  );
};

const checkValue = (
  field: Field,
  raw: unknown,
  values: Values,
  now: Millis,
): Checked<FieldValue> => {
  if (field.type === 'integer') {
    const limits = { min: field.min, max: upperLimit(field, now) };
    const checked = checkInteger(raw, limits);
    return field.key === 'year' && checked.problem?.code === 'out-of-range'
      ? refused('year-out-of-range', limits)
      : checked;
  }
  if (field.type === 'flag') {
    return typeof raw === 'boolean' ? { value: raw } : refused('invalid');
  }
  if (typeof raw !== 'string') {
    return refused('invalid');
  }
  if (field.type === 'code') {
    return field.key === 'digits'
      ? checkDigits(field, raw, values)
      : checkCode(field, cleanCode(raw));
  }
  const known =
    field.type === 'catalog'
      ? isListed(field, raw, values)
      : field.options.includes(raw);
  return known ? { value: raw } : refused('invalid');
};

const computedAttrs = ({ digits, kind }: Attrs): Attrs =>
  digits
    ? {
        numberType: patternsOf(digits),
        ...(kind === 'plate' && { digitCount: digits.length }),
      }
    : {};

/**
 * Checks specifications against the category's table. Fields that don't apply
 * are dropped, and the good ones are returned even when others have problems.
 */
export const checkAttrs = (
  category: Category,
  raw: Values,
  now: Millis,
): { attrs: Attrs; problems: Problems<AttrKey> } => {
  const values = {
    ...raw,
    emirate: catalogEntry('city', String(raw.city))?.parent,
  };
  const attrs: Record<string, FieldValue> = {};
  const problems: Problems<AttrKey> = {};

  for (const field of ATTR_FIELDS[category]) {
    if (field.computed || !isShown(field, values)) {
      continue;
    }
    const given = raw[field.key] ?? (field.type === 'flag' ? false : null);
    if (isMissing(given)) {
      if (isRequired(field, values)) {
        problems[field.key] = {
          code: field.key === 'permitNumber' ? 'permit-required' : 'required',
        };
      }
      continue;
    }
    const checked = checkValue(field, given, values, now);
    if (checked.problem) {
      problems[field.key] = checked.problem;
    } else {
      attrs[field.key] = checked.value;
    }
  }
  return { attrs: { ...attrs, ...computedAttrs(attrs) }, problems };
};
