/** Like `items.map`, but returns `items` itself when `transform` changes no element. */
export function mapPreservingIdentity<Item>(
  items: Item[],
  transform: (item: Item) => Item,
): Item[] {
  const mappedItems = items.map(transform);
  return mappedItems.every((item, index) => item === items[index]) ? items : mappedItems;
}
