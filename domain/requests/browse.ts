import { chunks, entriesOf, uniqueById } from '../collections';
import { QUERIES } from '../data/queries';
import {
  ANY_OF_LIMIT,
  type Cursor,
  type Filter,
  type Order,
  type Page,
  PAGE_SIZE,
  type Query,
  type Source,
} from '../data/query';
import { scan } from '../data/scan';
import { comparablePrice, type ListingCard } from '../listing/listing';
import { withoutIndex } from '../search/index/card';
import { matches } from '../search/matches';
import { decodeSearch } from '../search/params';
import { planSearch } from '../search/plan';
import { emptySearch, type ParsedQuery } from '../search/search';
import { bucketsOf } from '../search/watch';
import { ANYWHERE, topicsOf, type WantedRequest } from './request';

export const REQUEST_ORDERS = {
  newest: [['createdAt', 'desc']],
  budget: [['budgetMaxAED', 'desc']],
} satisfies Record<string, Order[]>;

export type RequestSort = keyof typeof REQUEST_ORDERS;

export interface RequestBrowse {
  criteria: ParsedQuery;
  sort: RequestSort;
  hiddenOwners: readonly string[];
}

/** A request must have one topic of each group. The longest tend to be the rarest. */
const topicGroups = (criteria: ParsedQuery): string[][] =>
  [
    ...entriesOf(criteria.choices).map(([key, values]) =>
      topicsOf({ ...emptySearch('car'), choices: { [key]: values } }),
    ),
    ...topicsOf({ ...criteria, choices: {} }).map(topic => [topic]),
  ]
    .filter(group => group.length > 0)
    .sort((a, b) => b.join().length - a.join().length);

export const planRequests = ({
  criteria,
  sort,
}: Omit<RequestBrowse, 'hiddenOwners'>): Query<'requests'> => {
  const where: Filter[] = [['status', '==', 'live']];
  const topic = topicGroups(criteria).find(group => group.length === 1);
  if (criteria.category) {
    where.push(['category', '==', criteria.category]);
  }
  if (criteria.choices.emirate) {
    where.push(['emirate', 'in', [ANYWHERE, ...criteria.choices.emirate]]);
  }
  if (topic) {
    where.push(['topics', 'array-contains-any', topic]);
  }
  return { collection: 'requests', where, orderBy: REQUEST_ORDERS[sort] };
};

const isVisible = (
  request: WantedRequest,
  hiddenOwners: readonly string[],
): boolean =>
  !request.ownerSuspended && !hiddenOwners.includes(request.ownerId);

const overlaps = (request: WantedRequest, { ranges }: ParsedQuery): boolean =>
  entriesOf(ranges).every(([key, { min = 0, max = Infinity }]) => {
    const wanted = decodeSearch(request.search).ranges[key];
    return (wanted?.min ?? 0) <= max && (wanted?.max ?? Infinity) >= min;
  });

export const readRequests = (
  source: Source,
  browse: RequestBrowse,
  after: Cursor | null,
): Promise<Page<WantedRequest>> => {
  const groups = topicGroups(browse.criteria);
  return scan(source, planRequests(browse), {
    after,
    keep: request =>
      isVisible(request, browse.hiddenOwners) &&
      groups.every(group =>
        group.some(topic => request.topics.includes(topic)),
      ) &&
      overlaps(request, browse.criteria),
  });
};

export const fitsRequest = (
  request: WantedRequest,
  listing: ListingCard,
): boolean =>
  request.ownerId !== listing.ownerId &&
  matches(decodeSearch(request.search), listing);

const OWN_FITS_SHOWN = 5;

/** The newest of a seller's listings that could answer this request. */
export const listingsFitting = async (
  source: Source,
  request: WantedRequest,
  sellerId: string,
): Promise<ListingCard[]> => {
  const plan = planSearch(decodeSearch(request.search), 'newest', sellerId);
  const page =
    plan &&
    (await scan(source, plan.query, {
      after: null,
      size: OWN_FITS_SHOWN,
      keep: card => fitsRequest(request, card),
    }));
  return page?.items.map(withoutIndex) ?? [];
};

/** A page of the live requests that a seller could answer with this listing. */
export const requestsFitting = async (
  source: Source,
  listing: ListingCard,
  hiddenOwners: readonly string[],
): Promise<WantedRequest[]> => {
  const pages = await Promise.all(
    chunks(bucketsOf(listing), ANY_OF_LIMIT).map(buckets =>
      scan(
        source,
        QUERIES.requestsWatching(buckets, comparablePrice(listing)),
        {
          after: null,
          size: 2 * PAGE_SIZE,
          keep: request =>
            isVisible(request, hiddenOwners) && fitsRequest(request, listing),
        },
      ),
    ),
  );
  return uniqueById(pages.flatMap(({ items }) => items)).sort(
    (a, b) => b.createdAt - a.createdAt,
  );
};
