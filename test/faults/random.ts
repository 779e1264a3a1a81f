/** A linear congruential generator: equal seeds give equal sequences. */
export class Random {
  constructor(private state: number) {}

  /** From 0 to `limit - 1`. */
  getInteger(limit: number): number {
    this.state = (this.state * 1_664_525 + 1_013_904_223) % 2 ** 32;
    return Math.floor((this.state / 2 ** 32) * limit);
  }

  selectItem<Item>(items: readonly Item[]): Item {
    const item = items[this.getInteger(items.length)];
    if (item === undefined) {
      throw new Error('items must not be empty.');
    }
    return item;
  }

  /** For a consumer whose number of draws depends on timing, so that it does not shift this sequence. */
  createChild(): Random {
    return new Random(this.getInteger(2 ** 31));
  }
}
