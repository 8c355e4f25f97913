import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * All real input and output of the world's devices. An engine reaches the outside only through its ports, so when
 * nothing is under way here, every engine is idle or waits for a timer or for something that a test holds back.
 */
export class Activity {
  /** Grows whenever anything happens, so that two equal readings prove that nothing did. */
  changes = 0;
  private readonly underWay = new Set<Promise<unknown>>();

  touch(): void {
    this.changes++;
  }

  track<Result>(work: Promise<Result>): Promise<Result> {
    const finish = (): void => {
      this.underWay.delete(finished);
      this.touch();
    };
    const finished = work.then(finish, finish);
    this.underWay.add(finished);
    this.touch();
    return work;
  }

  /** Counts as under way until the returned function is called. */
  begin(): () => void {
    const { promise, resolve } = Promise.withResolvers<void>();
    this.track(promise);
    return resolve;
  }

  async quiet(): Promise<void> {
    do {
      await Promise.all(this.underWay);
      await nextTurn();
    } while (this.underWay.size > 0);
  }
}
