import type { CatalogName } from '../../catalog';
import type { Millis } from '../../time';

export type FieldValue = string | number | boolean | string[];

/** Holds when every named field has one of the listed values. */
export type Condition = Readonly<Record<string, readonly string[]>>;

interface BaseField {
  readonly key: string;
  /** The field exists only while this holds. */
  readonly shownWhen?: Condition;
  /** A shown field is required, unless it is optional or says when it is. */
  readonly optional?: true;
  readonly requiredWhen?: Condition;
  /** Worked out from other fields, so no form asks for it. */
  readonly computed?: true;
  /** Says what is for sale, so a change waits for a moderator. */
  readonly identity?: true;
  /** Shown on cards and at the top of the detail. */
  readonly keyFact?: true;
  /** Buyers can filter by it: a range for an integer, any-of for the rest. */
  readonly filter?: true;
}

export interface ChoiceField extends BaseField {
  readonly type: 'choice';
  readonly options: readonly string[];
}

/** Any number of the options at once. */
export interface TagsField extends BaseField {
  readonly type: 'tags';
  readonly options: readonly string[];
}

export interface CatalogField extends BaseField {
  readonly type: 'catalog';
  readonly catalog: CatalogName;
  /** The field whose value narrows this one's entries. */
  readonly parent?: string;
  readonly allowsOther?: true;
}

export interface IntegerField extends BaseField {
  readonly type: 'integer';
  readonly min: number;
  readonly max: number | ((now: Millis) => number);
  /**
   * Where the search index divides the values, in rising order. Stored cards
   * depend on these: after a change, run the operator's `reindex`.
   */
  readonly steps?: readonly number[];
}

export interface FlagField extends BaseField {
  readonly type: 'flag';
}

/** A short identifier, kept in upper case with Latin digits and no spaces. */
export interface CodeField extends BaseField {
  readonly type: 'code';
  readonly pattern: RegExp;
  readonly maxLength: number;
}

export type FieldShape =
  ChoiceField | TagsField | CatalogField | IntegerField | FlagField | CodeField;

export const isAlwaysGiven = (field: FieldShape): boolean =>
  !field.optional && !field.shownWhen && !field.requiredWhen;

/** Steps that make "up to" exact at each of these thousands. */
export const upToThousands = (thousands: number[]): number[] =>
  thousands.map(count => count * 1000 + 1);

export const upperLimit = ({ max }: IntegerField, now: Millis): number =>
  typeof max === 'number' ? max : max(now);
