export interface Interval {
  start: number;
  end: number;
}

/** Groups items in buckets of equal width, so that a lookup does not scan every item. */
export class IntervalIndex<Item> {
  private readonly buckets = new Map<number, Item[]>();

  constructor(
    private readonly bucketWidth: number,
    private readonly getInterval: (item: Item) => Interval,
  ) {}

  addItem(item: Item): void {
    for (const key of this.listKeys(item)) {
      const bucket = this.buckets.get(key) ?? [];
      bucket.push(item);
      this.buckets.set(key, bucket);
    }
  }

  /** The result includes every item whose interval overlaps that of item. */
  listCandidates(item: Item): Item[] {
    return this.listKeys(item).flatMap((key) => this.buckets.get(key) ?? []);
  }

  private listKeys(item: Item): number[] {
    const { start, end } = this.getInterval(item);
    const firstKey = Math.floor(start / this.bucketWidth);
    const lastKey = Math.floor(end / this.bucketWidth);
    return Array.from({ length: lastKey - firstKey + 1 }, (_, index) => firstKey + index);
  }
}
