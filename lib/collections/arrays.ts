/** Returns `items` without `item` if it is present, and with it appended otherwise. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Returns the `records` whose ID is in `ids`, in the order of `ids`. */
export function selectRecordsByIds<Item extends { id: string }>(
  records: Item[],
  ids: string[],
): Item[] {
  return ids.flatMap((id) => records.filter((record) => record.id === id));
}
