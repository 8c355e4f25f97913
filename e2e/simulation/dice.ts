import { createHash } from 'node:crypto';

/** Every choice of a run, from one seed. */
export class Dice {
  #rolls = 0;
  readonly #seed: string;

  constructor(seed: number | string) {
    this.#seed = String(seed);
  }

  bytes(length: number): Buffer {
    return createHash('shake256', { outputLength: length })
      .update(`${this.#seed} ${this.#rolls++}`)
      .digest();
  }

  below(limit: number): number {
    return this.bytes(4).readUInt32BE() % limit;
  }

  chance(percent: number): boolean {
    return this.below(100) < percent;
  }

  pick<Items extends readonly [unknown, ...unknown[]]>(items: Items): Items[number];
  pick<Item>(items: readonly Item[]): Item | undefined;
  pick<Item>(items: readonly Item[]): Item | undefined {
    return items[this.below(Math.max(1, items.length))];
  }
}
