import { type FieldKey, FIELDS } from '../../listing/fields';
import type { Meaning } from './meanings';
import { isCue, meaningOf } from './phrases';
import {
  addChoice,
  canFilter,
  EVIDENCE,
  markRead,
  type Reading,
} from './reading';

type Choice = Extract<Meaning, { type: 'choice' }>;

/** A value of any other field, such as a colour, is only a hint. */
const FIELD_EVIDENCE: Partial<Record<FieldKey, number>> = {
  propertyType: EVIDENCE.subject,
  kind: EVIDENCE.subject,
  purpose: EVIDENCE.clear,
  furnishing: EVIDENCE.clear,
  body: EVIDENCE.clear,
  regionalSpecs: EVIDENCE.clear,
  sellerType: EVIDENCE.none,
};

const evidenceOf = ({ key, needsContext }: Choice): number =>
  needsContext ? EVIDENCE.none : (FIELD_EVIDENCE[key] ?? EVIDENCE.hint);

/** `villa or townhouse` is two types; `villa with office` and `studio in a building` aren't. */
const isAside = (
  { phrases, choices, ranges }: Reading,
  { key, value }: Choice,
  at: number,
): boolean => {
  const previous = phrases[at - 1];
  if (key !== 'propertyType' || isCue(previous, 'or', 'and')) {
    return false;
  }
  const isHome = FIELDS.bedrooms.shownWhen?.[key]?.includes(value);
  return choices[key]
    ? meaningOf(previous, 'choice')?.key !== key
    : ranges.bedrooms !== undefined && !isHome;
};

/** Reads the values of the category's choice fields. */
export const readChoices = (reading: Reading): void => {
  reading.phrases.forEach((phrase, at) => {
    if (!reading.unread.has(phrase)) {
      return;
    }
    const choice = phrase.meanings.find(
      (meaning): meaning is Choice =>
        meaning.type === 'choice' && canFilter(reading.category, meaning.key),
    );
    if (choice && reading.choices[choice.key]?.includes(choice.value)) {
      markRead(reading, [phrase], EVIDENCE.none);
    } else if (choice && !isAside(reading, choice, at)) {
      addChoice(reading, choice.key, choice.value);
      markRead(reading, [phrase], evidenceOf(choice));
    }
  });
};

export const readCategoryName = (reading: Reading): void => {
  // Other things have numbers too: `كامري رقم 1` is a Camry's top trim.
  const evidence =
    EVIDENCE[reading.category === 'number' ? 'clear' : 'subject'];
  for (const phrase of reading.unread) {
    if (meaningOf(phrase, 'category')?.category === reading.category) {
      markRead(reading, [phrase], evidence);
    }
  }
};
