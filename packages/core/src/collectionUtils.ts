export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Keeps the first item for each key. */
export function uniqueBy<Item>(items: readonly Item[], getKey: (item: Item) => unknown): Item[] {
  const seenKeys = new Set<unknown>();
  return items.filter((item) => !seenKeys.has(getKey(item)) && seenKeys.add(getKey(item)));
}

export function omitKey<Value>(
  record: Record<string, Value>,
  omittedKey: string,
): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}
