import { EMIRATES } from '../catalog/emirates';
import { encodeSearch } from '../search/params';
import { searchForText, withChoices, withRange } from '../search/refine';
import type { Search } from '../search/search';
import { ANYWHERE, type RequestInput } from './request';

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

/** Left-over words are dropped: they would tie a request to titles in its own language. */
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

export const requestFor = (search: Search, title: string): RequestInput =>
  withSearch(
    {
      category: search.category,
      title,
      requirements: '',
      budgetMinAED: '',
      budgetMaxAED: '',
      emirate: ANYWHERE,
      search: '',
    },
    search,
  );
