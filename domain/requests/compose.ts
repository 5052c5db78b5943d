import { EMIRATES } from '../catalog/emirates';
import { entriesOf } from '../collections';
import { encodeSearch } from '../search/params';
import { searchForText, withChoices, withRange } from '../search/refine';
import type { Search } from '../search/search';
import { ANYWHERE, type RequestInput } from './request';

const NO_TERMS = {
  budgetMinAED: '',
  budgetMaxAED: '',
  emirate: ANYWHERE,
} as const;

/** A search without the budget and the emirate, which a request shows as its own fields. */
export const withoutTerms = (search: Search): Search =>
  withRange(withChoices(search, 'emirate', []), 'priceAED', {});

/** Takes over a search. Its price and its one emirate, if it has them, fill those fields. */
export const withSearch = (
  input: RequestInput,
  search: Search,
): RequestInput => {
  const { min = input.budgetMinAED, max = input.budgetMaxAED } =
    search.ranges.priceAED ?? {};
  return {
    ...input,
    category: search.category,
    search: encodeSearch(search),
    budgetMinAED: min,
    budgetMaxAED: max,
    emirate:
      EMIRATES.find(emirate => emirate === search.choices.emirate?.join()) ??
      input.emirate,
  };
};

/** Left-over words are dropped: they would tie a request to titles that use the same ones. */
export const withTitleUnderstood = (
  input: RequestInput,
  mayChooseCategory: boolean,
): RequestInput => {
  const search = searchForText(input.title, input.category);
  return withSearch(input, {
    ...search,
    words: [],
    category: mayChooseCategory ? search.category : input.category,
  });
};

/**
 * Reads a changed title afresh. What the old title filled in is taken back, since half
 * a word can read as a budget; what the author set by hand is left alone.
 */
export const retitled = (
  input: RequestInput,
  changes: Partial<Pick<RequestInput, 'title' | 'category'>>,
): RequestInput => {
  const before = withTitleUnderstood({ ...input, ...NO_TERMS }, false);
  const after = withTitleUnderstood(
    { ...input, ...NO_TERMS, ...changes },
    !changes.category,
  );
  const byHand = entriesOf<keyof typeof NO_TERMS, string>(NO_TERMS).filter(
    ([key]) => input[key] !== before[key],
  );
  return {
    ...after,
    ...Object.fromEntries(byHand.map(([key]) => [key, input[key]])),
  };
};

export const requestFor = (search: Search, title: string): RequestInput =>
  withSearch(
    {
      category: search.category,
      title,
      requirements: '',
      ...NO_TERMS,
      search: '',
    },
    search,
  );
