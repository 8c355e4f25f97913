import type { Clock } from './clock.ts';

/** A short-lived credential that all who need it share. */
export interface Renewing<Value> {
  get(): Promise<Value>;
  /** Has the next `get` make a new one, unless `stale` has been replaced already. */
  discard(stale: Promise<Value>): void;
}

export function renewing<Value>(clock: Clock, lifetimeMs: number, make: () => Promise<Value>): Renewing<Value> {
  let current: Promise<Value> | undefined;
  let madeAt = 0;
  function discard(stale: Promise<Value>): void {
    if (current === stale) current = undefined;
  }
  return {
    get(): Promise<Value> {
      if (current && clock.now() - madeAt < lifetimeMs) return current;
      const fresh = make();
      fresh.catch(() => discard(fresh));
      current = fresh;
      madeAt = clock.now();
      return fresh;
    },
    discard,
  };
}
