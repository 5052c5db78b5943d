import type { FieldKey } from '../../listing/fields';
import type { Cue } from './grammar';
import { isCue, isYear, meaningOf, type Phrase, textOf } from './phrases';
import { type Reading, unreadAt } from './reading';

/** A figure or two, with the words around them: `from 50k to 80k km`. */
export interface Quantity {
  figures: Phrase[];
  /** The field that a unit or label names. */
  key?: FieldKey;
  /** Turns the unit that was typed into the field's own. */
  factor: number;
  cue?: Cue;
  /** Its phrases run from `start` up to, but not including, `end`. */
  start: number;
  end: number;
}

const LEADING: Cue[] = ['max', 'min', 'before', 'after', 'from', 'between'];
const TRAILING: Cue[] = ['orLess', 'orMore'];

export const valueOf = (phrase: Phrase | undefined): number | undefined =>
  phrase?.figure ?? meaningOf(phrase, 'count')?.value;

/** Takes a unit or label, unless it names another field than the one known. */
const takeKey = (
  quantity: Quantity,
  meaning: { key: FieldKey; factor?: number } | undefined,
): boolean => {
  if (!meaning || (quantity.key ?? meaning.key) !== meaning.key) {
    return false;
  }
  quantity.key = meaning.key;
  quantity.factor = meaning.factor ?? quantity.factor;
  return true;
};

const takeCue = (
  quantity: Quantity,
  phrase: Phrase | undefined,
  cues: readonly Cue[],
): boolean => {
  if (quantity.cue) {
    return false;
  }
  quantity.cue = cues.find(cue => isCue(phrase, cue));
  return quantity.cue !== undefined;
};

const figureAt = (reading: Reading, at: number): Quantity | undefined => {
  const figure = unreadAt(reading, at);
  if (!figure || valueOf(figure) === undefined) {
    return undefined;
  }
  const key = meaningOf(figure, 'count')?.key;
  const quantity = {
    figures: [figure],
    key,
    factor: 1,
    start: at,
    end: at + 1,
  };
  // In `2020 aed 50000`, the unit belongs to the figure after it.
  const unitLeads =
    reading.category === 'car' &&
    isYear(figure) &&
    unreadAt(reading, at + 2)?.figure !== undefined;
  const unit = meaningOf(unreadAt(reading, at + 1), 'unit');
  if (!unitLeads && takeKey(quantity, unit)) {
    quantity.end += 1;
  }
  return quantity;
};

/** The glossary's term names the figure in `low mileage 45000`, but not in `low mileage 2020`. */
const lowMileageLabel = (
  phrase: Phrase | undefined,
  { figures: [figure] }: Quantity,
): { key: FieldKey } | undefined =>
  textOf(phrase) === 'lowmileage' &&
  !isYear(figure) &&
  (valueOf(figure) ?? 0) >= 1000
    ? { key: 'mileage' }
    : undefined;

const takeLeadingWords = (reading: Reading, quantity: Quantity): void => {
  const phrase = unreadAt(reading, quantity.start - 1);
  const named =
    meaningOf(phrase, 'unit') ??
    meaningOf(phrase, 'label') ??
    lowMileageLabel(phrase, quantity);
  const fits = named?.key !== 'year' || quantity.figures.every(isYear);
  if (
    takeCue(quantity, phrase, LEADING) ||
    (fits && takeKey(quantity, named))
  ) {
    quantity.start -= 1;
    takeLeadingWords(reading, quantity);
  }
};

const takeSecondFigure = (reading: Reading, quantity: Quantity): void => {
  const link = unreadAt(reading, quantity.end);
  const unit = meaningOf(unreadAt(reading, quantity.end + 1), 'unit');
  const second = figureAt(reading, quantity.end + (unit ? 2 : 1));
  const isLinked =
    isCue(link, 'to', 'or') ||
    (quantity.cue === 'between' && isCue(link, 'and'));
  if (!second || !isLinked) {
    return;
  }
  // `2014 - 80,000 km` is a year and a mileage.
  const isMismatch =
    reading.category === 'car' &&
    quantity.figures.some(isYear) !== second.figures.some(isYear);
  const { key = unit?.key, factor } = second;
  if (!isMismatch && (!key || takeKey(quantity, { key, factor }))) {
    quantity.figures.push(...second.figures);
    quantity.end = second.end;
  }
};

const takeTrailingWords = (reading: Reading, quantity: Quantity): void => {
  const phrase = unreadAt(reading, quantity.end);
  const label = meaningOf(phrase, 'label');
  // `150k max` ends with a word that would otherwise lead the next figure.
  const isLast = reading.phrases
    .slice(quantity.end)
    .every(later => valueOf(later) === undefined);
  const endsText = quantity.end === reading.phrases.length - 1;
  if (
    takeCue(quantity, phrase, TRAILING) ||
    (endsText && takeCue(quantity, phrase, ['max', 'min'])) ||
    (isLast && label?.key !== 'year' && takeKey(quantity, label))
  ) {
    quantity.end += 1;
  }
};

/** The quantity whose first figure is at this place, if one is. */
export const quantityAt = (
  reading: Reading,
  at: number,
): Quantity | undefined => {
  const quantity = figureAt(reading, at);
  if (quantity) {
    takeLeadingWords(reading, quantity);
    takeSecondFigure(reading, quantity);
    takeTrailingWords(reading, quantity);
    // `3+ bedrooms`
    const unit = meaningOf(unreadAt(reading, quantity.end), 'unit');
    if (quantity.end > at + 1 && !quantity.key && takeKey(quantity, unit)) {
      quantity.end += 1;
    }
  }
  return quantity;
};
