import type { Engine, EngineState } from '@nudge/client';

/**
 * Resolves to the first answer of `check` that is not undefined, asking now and after each change of state.
 * Once `signal` aborts, it resolves to undefined.
 */
export async function waitFor<Answer>(
  engine: Engine,
  check: (state: EngineState) => Answer | undefined | Promise<Answer | undefined>,
  signal: AbortSignal,
): Promise<Answer | undefined> {
  let change = Promise.withResolvers<void>();
  const wake = (): void => change.resolve();
  const unsubscribe = engine.subscribe(wake);
  signal.addEventListener('abort', wake);
  try {
    for (;;) {
      const answer = await check(engine.getState());
      if (answer !== undefined || signal.aborted) return answer;
      await change.promise;
      change = Promise.withResolvers();
    }
  } finally {
    unsubscribe();
    signal.removeEventListener('abort', wake);
  }
}
