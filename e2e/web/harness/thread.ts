import type { NudgeView } from '@nudge/client';
import type { Locator } from 'playwright-core';
import { expect } from 'vitest';
import type { Counterpart } from './counterpart.ts';
import type { Stage, VisitOptions } from './stage.ts';
import { phrase, withoutMarks } from './text.ts';
import type { Visitor } from './visitor.ts';

export interface Pair {
  /** In the browser, on Home. */
  sam: Visitor;
  maya: Counterpart;
}

export async function samAndMaya(stage: Stage, options?: VisitOptions, mayasName = 'Maya'): Promise<Pair> {
  const [sam, maya] = await Promise.all([stage.signUp('Sam', options), stage.counterpart(mayasName)]);
  await stage.connect(sam, maya);
  return { sam, maya };
}

/** The nudge in the open thread that holds these words. */
export function nudgeWith(visitor: Visitor, words: string): Locator {
  return visitor.testId('nudge').filter({ hasText: phrase(words) });
}

export async function expectStatus(nudge: Locator, status: string): Promise<void> {
  const read = async (): Promise<string[]> =>
    (await nudge.getByTestId('nudge-status').allTextContents()).map(withoutMarks);
  await expect.poll(read).toEqual([status]);
}

/** From the open thread. */
export async function sendText(visitor: Visitor, text: string, { urgent = false } = {}): Promise<void> {
  if (urgent) await visitor.role('switch', 'Urgent').click();
  await visitor.field('Nudge').fill(text);
  await visitor.button('Send').click();
}

/** Waits until the counterpart has received this many nudges from someone, and gives the last. */
export async function received(person: Counterpart, from: { userId: string }, count: number): Promise<NudgeView> {
  const read = async (): Promise<NudgeView[]> =>
    (await person.engine.nudges.thread(from.userId)).filter(({ direction }) => direction === 'received');
  await expect.poll(read).toHaveLength(count);
  return (await read()).at(-1) as NudgeView;
}

export async function expectState(person: Counterpart, nudgeId: string, state: NudgeView['state']): Promise<void> {
  await expect.poll(async () => (await person.engine.nudges.get(nudgeId))?.state).toBe(state);
}

/** Gives the page a clock that `passTime` can move. It reloads the page. */
export async function takeClock(visitor: Visitor): Promise<void> {
  await visitor.context.clock.install();
  await visitor.page.reload();
}

export async function passTime(stage: Stage, visitor: Visitor, ms: number): Promise<void> {
  await stage.server.advance(ms);
  await visitor.context.clock.fastForward(ms);
}
