/** Counts work that is under way, so that a shutdown or a test can wait for its end. */
export class PendingWork {
  #count = 0;
  #waiting: (() => void)[] = [];

  get isIdle(): boolean {
    return this.#count === 0;
  }

  track<Result>(work: Promise<Result>): Promise<Result> {
    this.#count++;
    work.then(this.#finish, this.#finish);
    return work;
  }

  async settled(): Promise<void> {
    while (!this.isIdle) await new Promise<void>((resolve) => this.#waiting.push(resolve));
  }

  readonly #finish = (): void => {
    if (--this.#count === 0) for (const resolve of this.#waiting.splice(0)) resolve();
  };
}
