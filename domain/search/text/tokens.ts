import { exactNames } from '../../catalog/names';
import { remembering } from '../../catalog/tables';
import { SEARCH_TEXT_LIMIT } from '../search';
import { fold, partNumbers } from './fold';
import { CLAUSE_BREAK, withPhrasesJoined } from './glossary';
import { meaningsOf } from './meanings';

const STARRED_DIGITS = /\d[\d*×]+\d/g;
const MOBILE_NUMBER = /\b(?:(?:00)?971[ -]?0?|0)(5\d(?:[ -]?[\dx]){7})\b/g;
const SPACED_THOUSANDS =
  /\b([1-9]\d{0,2}) (000|[1-9]\d0 000|000 000)\b(?! \d)/g;
const RANGE_DASH = /(\d ?(?:k|m|الف|مليون)?) ?[-–—~] ?(?=\d)/g;

const TOKEN =
  /\d{1,3}(?:,\d{2,3})*,\d{3}(?:\.\d+)?\b|\d+(?:\.\d+)+[a-z0-9]*|[a-z0-9]+|[ء-ي]+|[+<>~]/;

const TOKEN_OR_BREAK = new RegExp(
  `${TOKEN.source}|${CLAUSE_BREAK.source}`,
  'g',
);
const BREAK = new RegExp(`^(?:${CLAUSE_BREAK.source})$`);

/** Parts a make from the model that is joined to it: `mazda3`, `bmwx5`. */
const partMake = remembering((token): string[] => {
  const isWord = meaningsOf([token]).length + exactNames([token]).length > 0;
  for (let at = 2; !isWord && at < token.length; at += 1) {
    const [head, tail] = [token.slice(0, at), token.slice(at)];
    const make = exactNames([head]).find(name => name.catalog === 'make');
    if (
      make &&
      exactNames([tail]).some(name => name.entry.parent === make.entry.id)
    ) {
      return [head, tail];
    }
  }
  return [token];
});

/** Folded words, whole figures, the signs + < >, and ~ for a range's dash. */
export const tokensOf = (text: string): string[] => {
  // Folding can lengthen text, by spelling out a ligature.
  const folded = fold(text.slice(0, SEARCH_TEXT_LIMIT)).slice(
    0,
    SEARCH_TEXT_LIMIT,
  );
  const tokens = partNumbers(folded)
    .replace(/\s+/g, ' ')
    .replace(/[٬،]/g, ',')
    .replace(/٫/g, '.')
    .replace(STARRED_DIGITS, mask => mask.replace(/\D/g, 'x'))
    .replace(MOBILE_NUMBER, (_, rest: string) => `0${rest.replace(/\W/g, '')}`)
    .replace(SPACED_THOUSANDS, figure => figure.replace(/ /g, ''))
    .replace(RANGE_DASH, '$1~')
    .match(TOKEN_OR_BREAK);
  return withPhrasesJoined(tokens ?? [])
    .filter(token => !BREAK.test(token))
    .flatMap(partMake);
};
