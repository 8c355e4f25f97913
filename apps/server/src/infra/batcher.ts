export interface BatchRules<Item, Result> {
  /** One result for each item, in order. Work that is put in a function is done while the next batch runs. */
  run(items: Item[]): Promise<Result[] | (() => Result[])>;
  /** How much one batch may weigh. An item weighs 1 unless `weightOf` says otherwise. */
  most: number;
  weightOf?(item: Item): number;
  /** Items that share a key go in different batches, the earlier one first. */
  keysOf?(item: Item): string[];
  /** An item never overtakes an earlier one of its lane. */
  laneOf?(item: Item): string;
  /** When not all fit in one batch, a higher rank goes first, and takes the earlier items of its lane along. */
  rankOf?(item: Item): number;
  /** Whether a failure may be the doing of one item. The halves of the batch are then tried apart. */
  isItemFault?(error: unknown): boolean;
}

interface Waiting<Item, Result> {
  item: Item;
  weight: number;
  lane: string | undefined;
  rank: number;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/** Batches without a timer: an item runs at once when nothing is running, and what arrives meanwhile shares the next run. */
export function createBatcher<Item, Result>(rules: BatchRules<Item, Result>): (item: Item) => Promise<Result> {
  let queue: Waiting<Item, Result>[] = [];
  let isRunning = false;

  function sortByRank(): void {
    const laneRanks = new Map<string | undefined, number>();
    for (const waiting of queue.toReversed()) {
      waiting.rank = Math.max(waiting.rank, laneRanks.get(waiting.lane) ?? 0);
      laneRanks.set(waiting.lane, waiting.rank);
    }
    queue.sort((a, b) => b.rank - a.rank);
  }

  function takeBatch(): Waiting<Item, Result>[] {
    if (rules.rankOf && queue.reduce((sum, { weight }) => sum + weight, 0) > rules.most) sortByRank();
    const batch: Waiting<Item, Result>[] = [];
    const left: Waiting<Item, Result>[] = [];
    const takenKeys = new Set<string>();
    const heldLanes = new Set<string | undefined>();
    let weight = 0;
    for (const waiting of queue) {
      if (weight >= rules.most) {
        left.push(waiting);
        continue;
      }
      const keys = rules.keysOf?.(waiting.item) ?? [];
      const { lane } = waiting;
      if (heldLanes.has(lane) || keys.some((key) => takenKeys.has(key))) {
        heldLanes.add(lane);
        left.push(waiting);
      } else {
        for (const key of keys) takenKeys.add(key);
        weight += waiting.weight;
        batch.push(waiting);
      }
    }
    queue = left;
    return batch;
  }

  function answer(batch: Waiting<Item, Result>[], outcome: Result[] | (() => Result[])): void {
    try {
      const results = typeof outcome === 'function' ? outcome() : outcome;
      for (const [index, waiting] of batch.entries()) waiting.resolve(results[index] as Result);
    } catch (error) {
      for (const waiting of batch) waiting.reject(error);
    }
  }

  /** Resolves to the step that answers what is still unanswered. */
  async function store(batch: Waiting<Item, Result>[]): Promise<() => void> {
    try {
      const outcome = await rules.run(batch.map((waiting) => waiting.item));
      return () => answer(batch, outcome);
    } catch (error) {
      if (batch.length === 1 || !rules.isItemFault?.(error)) {
        return () => {
          for (const waiting of batch) waiting.reject(error);
        };
      }
      (await store(batch.slice(0, batch.length / 2)))();
      return store(batch.slice(batch.length / 2));
    }
  }

  async function runAll(): Promise<void> {
    isRunning = true;
    let finish = await store(takeBatch());
    while (queue.length > 0) {
      const storing = store(takeBatch());
      // The pool writes a statement in a tick of its own, and this one follows it.
      await new Promise((resolve) => process.nextTick(resolve));
      finish();
      finish = await storing;
    }
    isRunning = false;
    finish();
  }

  return (item) =>
    new Promise((resolve, reject) => {
      const weight = rules.weightOf?.(item) ?? 1;
      queue.push({ item, weight, lane: rules.laneOf?.(item), rank: rules.rankOf?.(item) ?? 0, resolve, reject });
      if (!isRunning) void runAll();
    });
}
