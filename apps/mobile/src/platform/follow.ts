import type { Cancel, Engine, EngineState } from '@nudge/client';
import { reportError } from './errors';

/** Runs now, and again whenever one of the selected values has changed. */
export function follow(
  engine: Engine,
  select: (state: EngineState) => unknown[],
  work: () => Promise<unknown>,
): Cancel {
  let last: unknown[] | undefined;
  function check(): void {
    const next = select(engine.getState());
    if (last?.every((value, index) => value === next[index])) return;
    last = next;
    work().catch(reportError);
  }
  check();
  return engine.subscribe(check);
}
