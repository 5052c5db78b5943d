export const unique = <Item>(items: readonly Item[]): Item[] => [
  ...new Set(items),
];

export const uniqueById = <Item extends { id: string }>(
  items: readonly Item[],
): Item[] => [...new Map(items.map(item => [item.id, item])).values()];

export const chunks = <Item>(items: readonly Item[], size: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

/** `Object.entries`, keeping the type of the keys and skipping unset ones. */
export const entriesOf = <Key extends string, Value>(
  record: Partial<Record<Key, Value>>,
): [Key, Value][] =>
  Object.entries(record).filter(([, value]) => value !== undefined) as [
    Key,
    Value,
  ][];

export const pick = <Source, Key extends keyof Source>(
  source: Source,
  keys: readonly Key[],
): Pick<Source, Key> =>
  Object.fromEntries(keys.map(key => [key, source[key]])) as Pick<Source, Key>;

export const toggled = <Item>(items: readonly Item[], item: Item): Item[] =>
  items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
