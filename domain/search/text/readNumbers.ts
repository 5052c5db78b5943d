import { EMIRATES } from '../../catalog/emirates';
import { isKnownPlateCode } from '../../catalog/plateCodes';
import { isCue, meaningOf, type Phrase, textOf } from './phrases';
import {
  addChoice,
  EVIDENCE,
  markRead,
  type Reading,
  unreadAt,
} from './reading';

const DIGIT_CUES = ['startsWith', 'endsWith', 'contains'] as const;

const DIGITS = /^\d{1,10}$/;
const MASK = /^(?=.*\d)(?=.*x)[\dx]{2,10}$/;
const MOBILE_NUMBER = /^05\d[\dx]{7}$/;
const MOBILE_PREFIX = /^05\d$/;
const DRIVETRAIN = /^4x[24]$/;
const CODE = /^(?:[a-z]{1,2}|\d{1,2})$/;
/** Joined to digits, an X is a mask's and not a code. */
const CODE_AND_DIGITS = /^([a-z]{1,2}(?= )|[a-wyz]{1,2}) ?(\d{1,5})$/;

const emirateOf = (phrase: Phrase | undefined): string | undefined =>
  phrase?.names.find(name => name.catalog === 'emirate')?.entry.id;

const isIssued = (code: string): boolean =>
  EMIRATES.some(emirate => isKnownPlateCode(emirate, code));

const isPhone = ({ choices }: Reading): boolean =>
  choices.kind?.join() === 'phone';

/** `code A`, the A of `dubai A 786`, or the 50 of `50 12345`. */
const isCodeAt = (reading: Reading, at: number): boolean => {
  const [previous, phrase] = [reading.phrases[at - 1], reading.phrases[at]];
  const code = textOf(phrase);
  if (isCue(previous, 'code')) {
    return CODE.test(code);
  }
  if (isPhone(reading) || isCue(previous, ...DIGIT_CUES) || !isIssued(code)) {
    return false;
  }
  if (DIGITS.test(code)) {
    return /^[\dx]{1,5}$/.test(textOf(unreadAt(reading, at + 1)));
  }
  // The words "a" and "I" are codes only where no sentence would have them.
  return (
    !isCue(phrase, 'filler') ||
    emirateOf(previous) !== undefined ||
    meaningOf(previous, 'choice')?.key === 'kind' ||
    (reading.phrases.length === 2 && DIGITS.test(textOf(reading.phrases[1])))
  );
};

const readDigitsAt = (reading: Reading, phrase: Phrase, at: number): void => {
  const [, code = '', coded] = CODE_AND_DIGITS.exec(textOf(phrase)) ?? [];
  const text = coded && isIssued(code) ? coded : textOf(phrase);
  const cue = DIGIT_CUES.find(each => isCue(reading.phrases[at - 1], each));
  const isPrefix =
    MOBILE_PREFIX.test(text) && (cue ?? 'startsWith') === 'startsWith';
  const digitsRule = isPrefix ? 'startsWith' : (cue ?? 'contains');
  const rule = MASK.test(text) ? 'mask' : DIGITS.test(text) && digitsRule;
  if (!rule || reading.digits[rule]) {
    return;
  }
  reading.digits[rule] = text.toUpperCase();
  let evidence = DRIVETRAIN.test(text) ? EVIDENCE.none : EVIDENCE.hint;
  if (isPrefix || MOBILE_NUMBER.test(text)) {
    addChoice(reading, 'kind', 'phone');
    evidence = EVIDENCE.clear;
  } else if (text === coded) {
    addChoice(reading, 'plateCode', code.toUpperCase());
    // V8 is an engine far more often than a plate.
    evidence = coded.length > 2 ? EVIDENCE.hint : EVIDENCE.none;
  }
  markRead(reading, [phrase], cue ? EVIDENCE.clear : evidence);
};

/** `dubai 786` names the issuer. In `dubai plate in ajman`, Ajman is the seller's. */
const readIssuers = (reading: Reading): void => {
  reading.phrases.forEach((phrase, at) => {
    const emirate = emirateOf(phrase);
    const isSellers =
      reading.choices.plateEmirate && isCue(reading.phrases[at - 1], 'in');
    if (emirate && !isSellers) {
      addChoice(reading, 'plateEmirate', emirate);
      markRead(reading, [phrase], EVIDENCE.none);
    }
  });
};

/** Reads a plate's emirate and code, and the digits of a plate or phone. */
export const readNumbers = (reading: Reading): void => {
  reading.phrases.forEach((phrase, at) => {
    if (!reading.unread.has(phrase)) {
      return;
    }
    if (isCodeAt(reading, at)) {
      const isCued = isCue(reading.phrases[at - 1], 'code');
      addChoice(reading, 'plateCode', textOf(phrase).toUpperCase());
      markRead(reading, [phrase], isCued ? EVIDENCE.clear : EVIDENCE.none);
    } else {
      readDigitsAt(reading, phrase, at);
    }
  });
  if (!isPhone(reading)) {
    readIssuers(reading);
  }
};
