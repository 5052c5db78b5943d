import type { CollectionName, Documents } from './documents';
import {
  type Cursor,
  type Page,
  PAGE_SIZE,
  type Query,
  type Source,
} from './query';

export const READ_BUDGET = 200;

const SMALLEST_BATCH = 4;
const WALK_BATCH = 100;

interface ScanOptions<Item> {
  after: Cursor | null;
  keep?: (item: Item) => boolean;
  size?: number;
  /** How many more to ask for at first, where `keep` is likely to reject some. */
  spare?: number;
  budget?: number;
}

/** Reads on until the page is full, the query ends or the budget is spent. */
export const scan = async <Name extends CollectionName>(
  source: Source,
  query: Query<Name>,
  {
    after,
    keep = () => true,
    size = PAGE_SIZE,
    spare = 0,
    budget = READ_BUDGET,
  }: ScanOptions<Documents[Name]>,
): Promise<Page<Documents[Name]> & { reads: number }> => {
  const items: Documents[Name][] = [];
  let next = after;
  let reads = 0;
  let batch = size + spare;

  while (items.length < size && reads < budget) {
    const limit = Math.min(batch, budget - reads);
    const rows = await source.read(query, limit, next);
    reads += rows.length;
    for (const row of rows) {
      if (items.length === size) {
        return { items, next, reads };
      }
      next = row.cursor;
      if (keep(row.item)) {
        items.push(row.item);
      }
    }
    if (rows.length < limit) {
      return { items, next: null, reads };
    }
    // Ask for as many as the share kept so far says that it will take.
    batch = Math.max(
      SMALLEST_BATCH,
      Math.ceil(((size - items.length) * (reads + 1)) / (items.length + 1)),
    );
  }
  return { items, next, reads };
};

export const readFirst = async <Name extends CollectionName>(
  source: Source,
  query: Query<Name>,
  limit: number,
): Promise<Documents[Name][]> =>
  (await source.read(query, limit, null)).map(({ item }) => item);

/** Hands over everything that a query finds, a batch at a time. */
export const walk = async <Name extends CollectionName>(
  source: Source,
  query: Query<Name>,
  visit: (batch: Documents[Name][]) => unknown,
): Promise<void> => {
  let after: Cursor | null = null;
  do {
    const page: Page<Documents[Name]> = await scan(source, query, {
      after,
      size: WALK_BATCH,
    });
    await visit(page.items);
    after = page.next;
  } while (after);
};

export const readAll = async <Name extends CollectionName>(
  source: Source,
  query: Query<Name>,
): Promise<Documents[Name][]> => {
  const items: Documents[Name][] = [];
  await walk(source, query, batch => items.push(...batch));
  return items;
};
