import { isPagerError } from '@nudge/protocol';
import type { Cancel, Clock } from './ports.ts';

/** The engine's background work and timers, so that it can be waited for and stopped. */
export class Tasks {
  closed = false;
  readonly #running = new Set<Promise<void>>();
  readonly #cancels = new Set<Cancel>();
  readonly #clock: Clock;
  readonly #onError: (error: unknown) => void;

  constructor(clock: Clock, onError: (error: unknown) => void) {
    this.#clock = clock;
    this.#onError = onError;
  }

  /** A PagerError here is an outage or a refusal that the state already shows. Anything else is a fault. */
  run(work: () => Promise<unknown>): void {
    if (this.closed) return;
    const running = work()
      .then(
        () => undefined,
        (error: unknown) => this.report(error),
      )
      .finally(() => this.#running.delete(running));
    this.#running.add(running);
  }

  report(error: unknown): void {
    if (!this.closed && !isPagerError(error)) this.#onError(error);
  }

  /** For ports and listeners: a fault in one must not stop the work that called it. */
  guard(action: () => void): void {
    try {
      action();
    } catch (error) {
      this.report(error);
    }
  }

  /** Runs `cancel` when the engine closes, unless the returned function is called first. */
  onClose(cancel: Cancel): Cancel {
    this.#cancels.add(cancel);
    return () => void this.#cancels.delete(cancel);
  }

  after(delayMs: number, callback: () => void): Cancel {
    if (this.closed) return () => undefined;
    const cancel = this.#clock.after(Math.max(0, delayMs), () => {
      forget();
      this.guard(callback);
    });
    const forget = this.onClose(cancel);
    return () => {
      forget();
      cancel();
    };
  }

  /** These timers in the shape that xstate takes. */
  get actorClock(): { setTimeout(callback: () => void, delayMs: number): Cancel; clearTimeout(cancel: Cancel): void } {
    return { setTimeout: (callback, delayMs) => this.after(delayMs, callback), clearTimeout: (cancel) => cancel() };
  }

  get isBusy(): boolean {
    return this.#running.size > 0;
  }

  async idle(): Promise<void> {
    while (this.isBusy) await Promise.all(this.#running);
  }

  close(): void {
    this.closed = true;
    for (const cancel of [...this.#cancels]) cancel();
    this.#cancels.clear();
  }
}

/** One timer that is set again and again; setting it drops the time that it had. */
export class Alarm {
  #cancel: Cancel | null = null;
  readonly #tasks: Tasks;

  constructor(tasks: Tasks) {
    this.#tasks = tasks;
  }

  get isSet(): boolean {
    return this.#cancel !== null;
  }

  set(delayMs: number, callback: () => void): void {
    this.clear();
    this.#cancel = this.#tasks.after(delayMs, () => {
      this.#cancel = null;
      callback();
    });
  }

  clear(): void {
    this.#cancel?.();
    this.#cancel = null;
  }
}

/** Callers who arrive while `work` is under way share its result. */
export function shared<T>(work: () => Promise<T>): () => Promise<T> {
  let running: Promise<T> | null = null;
  return () => {
    running ??= work().finally(() => {
      running = null;
    });
    return running;
  };
}

/** Callers who arrive while `work` is under way share one further run, which starts after all of them arrived. */
export function coalesced(work: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | null = null;
  const start = (): Promise<void> => {
    running = work().finally(() => {
      running = null;
    });
    return running;
  };
  const startOrJoin = (): Promise<void> => running ?? start();
  return () => (running ? running.then(startOrJoin, startOrJoin) : start());
}

export class Listeners<T = void> {
  readonly #listeners = new Set<(value: T) => void>();

  get isEmpty(): boolean {
    return this.#listeners.size === 0;
  }

  add(listener: (value: T) => void): Cancel {
    this.#listeners.add(listener);
    return () => void this.#listeners.delete(listener);
  }

  emit(value: T): void {
    for (const listener of [...this.#listeners]) listener(value);
  }
}
