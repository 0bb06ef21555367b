/** A min-priority queue on a sorted array: at 500 items, `splice` costs less than a heap's swaps. */
export class PriorityQueue<Item> {
  /** In descending order, so that the minimum is last. */
  private readonly items: Item[] = [];
  private readonly compare: (left: Item, right: Item) => number;

  constructor(compare: (left: Item, right: Item) => number) {
    this.compare = compare;
  }

  push(item: Item): void {
    let low = 0;
    let high = this.items.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.compare(this.items[middle] as Item, item) > 0) low = middle + 1;
      else high = middle;
    }
    this.items.splice(low, 0, item);
  }

  pop(): Item | undefined {
    return this.items.pop();
  }
}
