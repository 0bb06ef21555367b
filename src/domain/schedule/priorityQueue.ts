import { findPartitionIndex } from '../collections';

/** A min-priority queue on a sorted array: at 500 items, `splice` costs less than a heap's swaps. */
export class PriorityQueue<Item> {
  /** In descending order, so that the minimum is last. */
  private readonly items: Item[] = [];
  private readonly compare: (left: Item, right: Item) => number;

  constructor(compare: (left: Item, right: Item) => number) {
    this.compare = compare;
  }

  push(item: Item): void {
    const index = findPartitionIndex(this.items, (other) => this.compare(other, item) > 0);
    this.items.splice(index, 0, item);
  }

  pop(): Item | undefined {
    return this.items.pop();
  }
}
