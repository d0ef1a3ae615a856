import { createHash } from 'node:crypto';

/** The same seed gives the same sequence. */
export class SeededRandom {
  private readonly seed: string;
  private drawCount = 0;

  constructor(seed: string) {
    this.seed = seed;
  }

  /** Returns an integer from 0 to `limit - 1`. */
  getInteger(limit: number): number {
    this.drawCount += 1;
    const digest = createHash('sha256').update(`${this.seed}:${this.drawCount}`).digest();
    return digest.readUInt32BE() % limit;
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.getInteger(items.length)];
  }

  pickWeightedKey<Key extends string>(weights: Partial<Record<Key, number>>): Key {
    const keys = Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key));
    return this.pickItem(keys) as Key;
  }
}
