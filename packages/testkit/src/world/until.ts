import { setTimeout as sleep } from 'node:timers/promises';

const POLL_MS = 5;
/** It only catches a hang: a loaded machine must never reach it. */
const GIVE_UP_MS = 45_000;

type Truthy<Value> = Exclude<Value, false | null | undefined | 0 | ''>;

/** Waits in real time for a truthy value, for what `world.settle()` cannot see, such as another process. */
export async function until<Value>(condition: () => Value | Promise<Value>, what?: string): Promise<Truthy<Value>> {
  const deadline = performance.now() + GIVE_UP_MS;
  while (performance.now() < deadline) {
    const value = await condition();
    if (value) return value as Truthy<Value>;
    await sleep(POLL_MS);
  }
  throw new Error(`Gave up waiting for ${what ?? condition}`);
}
