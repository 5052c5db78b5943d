import type { Category } from '../../domain/listing/category';
import { type FieldKey, FIELDS } from '../../domain/listing/fields';
import { ANYWHERE, type RequestInput } from '../../domain/requests/request';
import type { Tally } from '../../domain/search/count';
import { partsOf, type SearchPart } from '../../domain/search/refine';
import type { Bounds, Search } from '../../domain/search/search';
import { termName } from '../../domain/search/text/glossary';
import { isolate, leftToRight } from './bidi';
import { optionText, quantityText, SEPARATOR } from './describeListing';
import type { Wording } from './wording';

export const rangeText = (
  wording: Wording,
  key: FieldKey,
  { min, max }: Bounds,
): string => {
  const { t, format } = wording;
  const quantity = (value: number): string => quantityText(wording, key, value);
  if (max === undefined) {
    return t('search.from', { value: quantity(min ?? 0) });
  }
  if (min === max) {
    return quantity(max);
  }
  if (!min) {
    return t('search.upTo', { value: quantity(max) });
  }
  const figure = key === 'year' ? String : format.number;
  return key === 'priceAED'
    ? t('common.money', {
        amount: t('search.between', { min: figure(min), max: figure(max) }),
      })
    : t('search.between', { min: figure(min), max: quantity(max) });
};

export const placeText = (
  wording: Wording,
  emirate: RequestInput['emirate'],
): string =>
  emirate === ANYWHERE
    ? wording.t('requests.anywhere')
    : optionText(wording, 'emirate', emirate);

export const partText = (wording: Wording, part: SearchPart): string => {
  const { t, locale } = wording;
  switch (part.type) {
    case 'choice':
      return FIELDS[part.key].type === 'code'
        ? `${t(`fields.labels.${part.key}`)} ${part.value}`
        : optionText(wording, part.key, part.value);
    case 'range':
      return rangeText(wording, part.key, part.bounds);
    case 'digits':
      return `${t(`search.digits.${part.rule}`)} ${leftToRight(part.value)}`;
    case 'word':
      return t('search.word', {
        word: isolate(termName(part.value)?.[locale] ?? part.value),
      });
  }
};

export const searchText = (wording: Wording, search: Search): string =>
  partsOf(search)
    .map(part => partText(wording, part))
    .join(SEPARATOR) || wording.t(`fields.categories.${search.category}`);

/** "128 cars", or "20+ cars" when more is not known. */
export const tallyText = (
  { t, format }: Wording,
  category: Category,
  { value, atLeast }: Tally,
): string =>
  t(`search.tally.${category}`, {
    count: atLeast ? Math.max(value, 11) : value,
    figure: format.number(value) + (atLeast ? '+' : ''),
  });
