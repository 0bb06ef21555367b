/** `Map.groupBy`, which Hermes lacks. Each group keeps the order of `items`. */
export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key) {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Like `items.map`, but returns `items` itself when `transform` changes no element. */
export function mapPreservingIdentity<Item>(
  items: Item[],
  transform: (item: Item) => Item,
): Item[] {
  const mappedItems = items.map(transform);
  return mappedItems.every((item, index) => item === items[index]) ? items : mappedItems;
}

/** `items` without `item` when it is present, otherwise with `item` appended. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Binary search for the index of the first item of which `precedes` is false. */
export function findPartitionIndex<Item>(
  sortedItems: readonly Item[],
  precedes: (item: Item) => boolean,
): number {
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (precedes(sortedItems[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}
