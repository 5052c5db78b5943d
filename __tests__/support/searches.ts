import { catalogEntries } from '../../domain/catalog';
import { filterFields } from '../../domain/listing/fields';
import { comparablePrice } from '../../domain/listing/listing';
import { choiceValues, rangeValue } from '../../domain/search/matches';
import { tidySearch } from '../../domain/search/params';
import { searchForText } from '../../domain/search/refine';
import { emptySearch } from '../../domain/search/search';
import { titleTerms } from '../../domain/search/text/glossary';

const NEAR = [0.6, 0.7, 0.8, 0.9];

const optionsOf = (field, advert) =>
  field.options ??
  (field.catalog
    ? catalogEntries(field.catalog, advert.attrs[field.parent]).map(
        ({ id }) => id,
      )
    : []);

/** Bounds around a value, rounded as people type them and with no regard to the index. */
const boundsAround = (random, key, value) => {
  const isCount = key === 'year' || value < 25;
  const typed = amount => Number(amount.toPrecision(2));
  const min = isCount
    ? Math.max(0, value - random.integer(0, 2))
    : typed(value * random.pick(NEAR));
  const max = isCount
    ? value + random.integer(0, 2)
    : typed(value / random.pick(NEAR));
  return random.pick([{ min }, { max }, { min, max }]);
};

const digitRule = (random, digits) =>
  random.pick([
    { startsWith: digits.slice(0, random.integer(1, 2)) },
    { endsWith: digits.slice(-random.integer(1, 2)) },
    { contains: digits.slice(1, random.integer(2, 4)) },
    {
      mask: [...digits]
        .map(digit => (random.chance(0.6) ? 'X' : digit))
        .join(''),
    },
  ]);

/** A search that someone who wanted one of these adverts might make. */
export const likelySearch = (
  random,
  adverts,
  { filters = 4, extraChoices = 2, words = 2 } = {},
) => {
  const advert = random.pick(adverts);
  const search = emptySearch(advert.category);
  for (const field of random.sample(
    filterFields(advert.category),
    random.integer(0, filters),
  )) {
    const value = rangeValue(advert, field.key);
    const own = choiceValues(advert, field.key);
    if (value !== undefined) {
      search.ranges[field.key] = boundsAround(random, field.key, value);
    } else if (own.length > 0) {
      const others = random.chance(0.3)
        ? random.sample(
            optionsOf(field, advert),
            random.integer(1, extraChoices),
          )
        : [];
      search.choices[field.key] = [...own, ...others];
    }
  }
  if (random.chance(0.4)) {
    search.ranges.priceAED = boundsAround(
      random,
      'priceAED',
      comparablePrice(advert),
    );
  }
  if (random.chance(0.2)) {
    search.words = random.sample(
      titleTerms(advert.title),
      random.integer(1, words),
    );
  }
  while (advert.attrs.digits && random.chance(0.35)) {
    Object.assign(search.digits, digitRule(random, advert.attrs.digits));
  }
  return tidySearch(search);
};

/** Also the unlikely ones: typed text, a dozen filters, wide multi-selects, many words. */
export const anySearch = (random, adverts) => {
  const { title, category } = random.pick(adverts);
  if (random.chance(0.15)) {
    return searchForText(
      title.split(' ').slice(0, random.integer(1, 5)).join(' '),
      category,
    );
  }
  return likelySearch(
    random,
    adverts,
    random.chance(0.3)
      ? { filters: 12, extraChoices: 12, words: 4 }
      : { filters: 2 },
  );
};
