import type { NudgeView } from '@nudge/client';
import type { CDPSession, Locator, Page } from 'playwright-core';
import { expect } from 'vitest';
import type { Counterpart } from './counterpart.ts';
import type { Stage, VisitOptions } from './stage.ts';
import { phrase, withoutMarks } from './text.ts';
import type { Visitor } from './visitor.ts';

const networkSessions = new WeakMap<Page, CDPSession>();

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

/** In bytes a second, or -1 for no limit. */
export async function limitUploads({ context, page }: Visitor, uploadThroughput: number): Promise<void> {
  const session = networkSessions.get(page) ?? (await context.newCDPSession(page));
  networkSessions.set(page, session);
  const conditions = { offline: false, latency: 0, downloadThroughput: -1, uploadThroughput };
  await session.send('Network.emulateNetworkConditions', conditions);
}

/** Waits until the page would no longer ask before it is left. */
export async function reloadOnceSaved({ page }: Visitor): Promise<void> {
  await page.waitForFunction(() => dispatchEvent(new Event('beforeunload', { cancelable: true })));
  await page.reload();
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
