import { catalogEntry } from '../../domain/catalog';
import {
  ATTR_FIELDS,
  type Attrs,
  type FieldKey,
  FIELDS,
} from '../../domain/listing/fields';
import type { FieldValue } from '../../domain/listing/fields/field';
import {
  isOnMarket,
  type Listing,
  type ListingFacts,
} from '../../domain/listing/listing';
import { leftToRight } from './bidi';
import type { Wording } from './wording';

export const SEPARATOR = ' · ';

/** Every option has a translation, which a test checks since types cannot. */
export const optionText = (
  { t, locale }: Wording,
  key: FieldKey,
  option: string,
): string => {
  const field = FIELDS[key];
  switch (field.type) {
    case 'catalog':
      return (
        catalogEntry(field.catalog, option)?.name[locale] ?? t('fields.other')
      );
    case 'flag':
      return t(`fields.labels.${key}`);
    case 'code':
      return option;
    default:
      return t(`fields.options.${key}.${option}`, { defaultValue: option });
  }
};

/** A figure with its unit, as in "2 beds" or "40,000 km". */
export const quantityText = (
  { t, format }: Wording,
  key: FieldKey,
  count: number,
): string =>
  t(`fields.units.${key}`, {
    count,
    figure: format.number(count),
    defaultValue: String(count),
  });

export const valueText = (
  wording: Wording,
  key: FieldKey,
  value: FieldValue,
): string => {
  if (typeof value === 'boolean') {
    return wording.t(value ? 'common.yes' : 'common.no');
  }
  return typeof value === 'number'
    ? quantityText(wording, key, value)
    : [value]
        .flat()
        .map(option => optionText(wording, key, option))
        .join(SEPARATOR);
};

export const groupedMobile = (digits: string): string =>
  digits.replace(/^(\d{3})(\d{3})(\d{4})$/, '$1 $2 $3');

const namedIn = (
  { locale }: Wording,
  attrs: Attrs,
  key: 'make' | 'model' | 'area' | 'city',
): string => catalogEntry(key, attrs[key] ?? '')?.name[locale] ?? '';

const headlineText = (
  wording: Wording,
  { category, attrs }: Pick<ListingFacts, 'category' | 'attrs'>,
): string => {
  const { t } = wording;
  if (category === 'car') {
    const make = namedIn(wording, attrs, 'make') || t('fields.headline.anyCar');
    const model = namedIn(wording, attrs, 'model');
    return t('fields.headline.car', {
      name: model.startsWith(make) ? model : `${make} ${model}`.trim(),
      year: attrs.year ?? '',
    });
  }
  if (category === 'property') {
    const type = optionText(wording, 'propertyType', attrs.propertyType ?? '');
    return t(`fields.headline.${attrs.purpose ?? 'sale'}`, {
      home:
        attrs.bedrooms === undefined
          ? type
          : t('fields.headline.home', {
              count: attrs.bedrooms,
              type: type.toLowerCase(),
            }),
      place: namedIn(wording, attrs, 'area') || namedIn(wording, attrs, 'city'),
    });
  }
  const { plateEmirate, plateCode = '', digits = '' } = attrs;
  return plateEmirate
    ? t('fields.headline.plate', {
        emirate: optionText(wording, 'emirate', plateEmirate),
        number: leftToRight(`${plateCode}\u00A0${digits}`.trim()),
      })
    : t('fields.headline.phone', {
        number: leftToRight(groupedMobile(digits)),
      });
};

/** What is for sale, in the reader's language, whatever the seller wrote in. */
export const headline: typeof headlineText = (wording, facts) =>
  headlineText(wording, facts).replace(/ +/g, ' ').trim();

/** Why a listing is no longer for sale; undefined while it is. */
export const endedText = (
  t: Wording['t'],
  listing: Listing,
): string | undefined => {
  if (isOnMarket(listing)) {
    return undefined;
  }
  return listing.status === 'live'
    ? t('listing.unavailable')
    : t(`listing.status.${listing.status}`);
};

export const keyFacts = (
  wording: Wording,
  { category, attrs }: ListingFacts,
): string[] =>
  ATTR_FIELDS[category]
    .filter(({ keyFact }) => keyFact)
    .flatMap(({ key }) =>
      [attrs[key] ?? []].flat().map(value => valueText(wording, key, value)),
    );
