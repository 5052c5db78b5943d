import { entriesOf } from '../../collections';
import type { FieldKey } from '../../listing/fields';
import { comparablePrice } from '../../listing/listing';
import type { Bounds } from '../search';
import { type Cue, PERIOD_NOUNS } from './grammar';
import { fitsField, isYear, meaningOf, type Phrase } from './phrases';
import { type Quantity, quantityAt, valueOf } from './quantity';
import {
  addChoice,
  addRange,
  canFilter,
  EVIDENCE,
  markRead,
  type Reading,
  unreadAt,
} from './reading';

type RentPeriod = keyof typeof PERIOD_NOUNS;

/** Smaller figures with no unit are more often a trim, a floor or a distance. */
const LOWEST_PRICE = { bounded: 100, bare: 1000 };

/** A lone price is a budget and a lone size a need. Other figures are exact. */
const LONE_FIGURE_ENDS: Partial<Record<FieldKey, keyof Bounds>> = {
  priceAED: 'max',
  mileage: 'max',
  sizeSqft: 'min',
  horsepower: 'min',
};

const CUE_BOUNDS: Partial<Record<Cue, (value: number) => Bounds>> = {
  max: max => ({ max }),
  orLess: max => ({ max }),
  before: value => ({ max: Math.max(0, value - 1) }),
  min: min => ({ min }),
  orMore: min => ({ min }),
  from: min => ({ min }),
  after: value => ({ min: value + 1 }),
};

const FIELD_EVIDENCE: Partial<Record<FieldKey, number>> = {
  priceAED: EVIDENCE.none,
  year: EVIDENCE.hint,
};

const periodOf = (
  phrase: Phrase | undefined,
  type: 'choice' | 'period',
): RentPeriod | undefined =>
  entriesOf(PERIOD_NOUNS).find(
    ([period]) => period === meaningOf(phrase, type)?.value,
  )?.[0];

/** In rising order. The 50 of `50-80k` borrows the other figure's thousands. */
const valuesOf = ({ figures, factor }: Quantity): number[] => {
  const [typed = 0, second] = figures.map(valueOf);
  const borrows = typed > 0 && /[^\d,.]/.test(figures[1]?.words.join('') ?? '');
  const scale = [1e6, 1e3].find(
    each => borrows && typed < 1000 && typed * each <= (second ?? 0),
  );
  return [typed * (scale ?? 1), ...(second === undefined ? [] : [second])]
    .map(value => Math.round(value * factor))
    .sort((a, b) => a - b);
};

const impliedKey = (
  { category, choices, digits }: Reading,
  quantity: Quantity,
): FieldKey | undefined => {
  const { figures, cue } = quantity;
  if (category === 'car' && figures.every(isYear)) {
    return 'year';
  }
  const [lowest = 0] = valuesOf(quantity);
  if (cue || figures.length > 1) {
    return lowest >= LOWEST_PRICE.bounded ? 'priceAED' : undefined;
  }
  const typed = figures[0]?.words.join('') ?? '';
  const isSought =
    category === 'number' &&
    Object.keys(digits).length === 0 &&
    (choices.kind?.includes('phone') ? /^\d+$/ : /^\d{1,5}$/).test(typed);
  const isPrice =
    lowest >= LOWEST_PRICE.bare &&
    !typed.startsWith('0') &&
    !figures.some(isYear);
  return isPrice && !isSought ? 'priceAED' : undefined;
};

const boundsOf = (quantity: Quantity, key: FieldKey): Bounds => {
  const [value = 0, max] = valuesOf(quantity);
  const end = LONE_FIGURE_ENDS[key];
  if (max !== undefined) {
    return { min: value, max };
  }
  // Before a count, من is "made of" and not "from".
  const isMadeOf = quantity.cue === 'from' && !end && key !== 'year';
  const cued = quantity.cue && !isMadeOf && CUE_BOUNDS[quantity.cue]?.(value);
  return cued || (end ? { [end]: value } : { min: value, max: value });
};

const isPossible = (quantity: Quantity, key: FieldKey): boolean =>
  key === 'year'
    ? quantity.figures.every(isYear)
    : valuesOf(quantity).every(value => fitsField(key, value));

const readQuantity = (reading: Reading, quantity: Quantity): void => {
  const isProperty = reading.category === 'property';
  const [lowest = 0] = valuesOf(quantity);
  const isRent = isProperty && lowest >= LOWEST_PRICE.bounded;
  const next = isRent ? unreadAt(reading, quantity.end) : undefined;
  const ownPeriod = periodOf(next, 'choice') ?? periodOf(next, 'period');
  const key =
    quantity.key ?? (ownPeriod ? 'priceAED' : impliedKey(reading, quantity));
  if (!key || !canFilter(reading.category, key) || !isPossible(quantity, key)) {
    return;
  }
  let { factor, end } = quantity;
  let evidence = FIELD_EVIDENCE[key] ?? EVIDENCE.clear;
  if (key === 'priceAED' && isProperty) {
    const rentPeriod =
      ownPeriod ??
      reading.phrases.map(each => periodOf(each, 'choice')).find(Boolean);
    factor = comparablePrice({ priceAED: 1, attrs: { rentPeriod } });
    // `5000 monthly` is a budget, which a rent of 60,000 a year also meets.
    if (ownPeriod) {
      addChoice(reading, 'purpose', 'rent');
      evidence = EVIDENCE.clear;
      end += 1;
    }
  }
  addRange(reading, key, boundsOf({ ...quantity, factor }, key));
  markRead(reading, reading.phrases.slice(quantity.start, end), evidence);
};

/** Reads prices, years, sizes and counts. */
export const readRanges = (reading: Reading): void => {
  reading.phrases.forEach((_, at) => {
    const quantity = quantityAt(reading, at);
    if (quantity) {
      readQuantity(reading, quantity);
    }
  });
};
