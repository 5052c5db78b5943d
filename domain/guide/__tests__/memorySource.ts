import {
  COUNT_LIMIT,
  type Cursor,
  type Filter,
  type Order,
  type Query,
  type Row,
  type Source,
  totalOrder,
} from '../../data/query';

export interface MemorySource extends Source {
  /** Running totals. Reads are as Firestore bills them: at least one a query. */
  cost: { reads: number; trips: number };
}

type Stored = { id: string };

const valueAt = (item: Stored, path: string): unknown =>
  path === '__name__'
    ? item.id
    : path.split('.').reduce<unknown>((value, key) => Object(value)[key], item);

const isAmong = (value: unknown, wanted: unknown): boolean =>
  Array.isArray(wanted) ? wanted.includes(value) : wanted === value;

const passes = (value: unknown, [, operator, wanted]: Filter): boolean =>
  operator === '==' || operator === 'in'
    ? isAmong(value, wanted)
    : Array.isArray(value) && value.some(held => isAmong(held, wanted));

/** Null sorts before every number. */
const rankOf = (value: unknown): number =>
  value === null ? -Infinity : (value as number);

/** Compares as far as the shorter cursor goes, so a bound can stand as one. */
const compare = (order: Order[], a: Cursor, b: Cursor): number => {
  for (const [index, [, direction]] of order.entries()) {
    const [left, right] = [rankOf(a[index]), rankOf(b[index])];
    if (left < right || left > right) {
      return left < right === (direction === 'asc') ? -1 : 1;
    }
  }
  return 0;
};

const remembered = <Input, Output>(
  compute: (input: Input) => Output,
): ((input: Input) => Output) => {
  const outputs = new Map<string, Output>();
  return input => {
    const key = JSON.stringify(input);
    const output = outputs.get(key) ?? compute(input);
    outputs.set(key, output);
    return output;
  };
};

/** One collection in memory that answers queries as Firestore does. */
export const memorySource = (items: readonly Stored[]): MemorySource => {
  const cost = { reads: 0, trips: 0 };
  const columnAt = remembered((path: string) =>
    items.map(item => valueAt(item, path)),
  );
  const indexFor = remembered((filter: Filter) => {
    const column = columnAt(filter[0]);
    return new Set(items.filter((_, place) => passes(column[place], filter)));
  });

  const select = (query: Query, after: Cursor | null): Row<Stored>[] => {
    const order = totalOrder(query);
    const parent: Filter[] =
      query.collection === 'listingCards' && !query.group
        ? [['category', '==', query.parentId]]
        : [];
    const [smallest = items, ...others] = [...parent, ...query.where]
      .map(indexFor)
      .sort((a, b) => a.size - b.size);
    return [...smallest]
      .filter(item => others.every(index => index.has(item)))
      .map(item => ({
        item,
        cursor: order.map(([path]) => valueAt(item, path)),
      }))
      .filter(
        ({ cursor }) =>
          (query.from === undefined ||
            compare(order, cursor, [query.from]) >= 0) &&
          (query.to === undefined || compare(order, cursor, [query.to]) <= 0) &&
          (!after || compare(order, cursor, after) > 0),
      )
      .sort((a, b) => compare(order, a.cursor, b.cursor));
  };

  const charge = (reads: number): void => {
    cost.reads += Math.max(1, reads);
    cost.trips += 1;
  };

  return {
    cost,
    read: async (query, limit, after) => {
      const rows = select(query, after).slice(0, limit);
      charge(rows.length);
      return rows as Row<never>[];
    },
    count: async query => {
      const count = Math.min(select(query, null).length, COUNT_LIMIT + 1);
      charge(Math.ceil(count / 1000));
      return count;
    },
  };
};
