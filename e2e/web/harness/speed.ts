import { setTimeout } from 'node:timers/promises';
import type { RawDevice } from '@nudge/testkit/server';
import { evaluateUntouched, heard } from './speaker.ts';
import type { Stage } from './stage.ts';
import type { Visitor } from './visitor.ts';

// Timings for the benchmark, in milliseconds. Each is taken inside the page, so none includes the driver's delays.

const SENDS_AT_ONCE = 50;
const POLL_MS = 100;

/** Notes in `marks`, by the wall clock, the last click and when each awaited thing was first in the document. */
function markTimes(): void {
  const marks: Record<string, number> = {};
  const now = (): number => performance.timeOrigin + performance.now();
  const awaited = {
    home: '[data-testid=contact-tile]',
    ring: '[data-testid=incoming-urgent]',
    nudge: '[data-testid=nudge]',
  };
  let title = '';
  for (const type of ['pointerup', 'keyup']) addEventListener(type, () => Object.assign(marks, { click: now() }), true);
  new MutationObserver(() => {
    for (const [name, selector] of Object.entries(awaited)) {
      if (document.querySelector(selector)) marks[name] ??= now();
      else delete marks[name];
    }
    if (document.title !== title) marks.title = now();
    title = document.title;
  }).observe(document, { childList: true, subtree: true });
  Object.assign(window, { marks: Object.assign(marks, { start: performance.timeOrigin }) });
}

type Marks = Record<'start' | 'click' | 'home' | 'ring' | 'nudge' | 'title', number>;

const marksOf = ({ page }: Visitor): Promise<Marks> => evaluateUntouched(page, 'marks');

/** Waits without a locator, whose search would compete with the page that is being timed. */
async function untilTrue({ page }: Visitor, expression: string): Promise<void> {
  await evaluateUntouched(
    page,
    `new Promise((resolve, reject) => {
      const timer = setInterval(() => (${expression}) && resolve(clearInterval(timer)), ${POLL_MS});
      setTimeout(() => reject(new Error(${JSON.stringify(`It never came true: ${expression}`)})), 120_000);
    })`,
  );
}

async function reopen(visitor: Visitor): Promise<void> {
  await visitor.page.close();
  visitor.page = await visitor.context.newPage();
  await visitor.page.addInitScript(markTimes);
  await visitor.page.goto('/');
  await untilTrue(visitor, 'marks.home');
}

/** From Send tapped until the other browser both sounds and shows the ring. An hour allows 10. */
export async function timeSendToRing(stage: Stage, samples = 10): Promise<number[]> {
  const [sam, maya] = await Promise.all([stage.signUp('Sam'), stage.signUp('Maya')]);
  await stage.connect(sam, maya);
  for (const person of [sam, maya]) await reopen(person);
  await sam.openThread('Maya');
  const times: number[] = [];
  while (times.length < samples) {
    await sam.field('Nudge').fill('Call me');
    await sam.role('switch', 'Urgent').setChecked(true);
    await sam.button('Send').click();
    await untilTrue(maya, 'marks.ring && heard().looping');
    const [{ click }, { ring }, { loopStartedAt }] = await Promise.all([marksOf(sam), marksOf(maya), heard(maya.page)]);
    times.push(Math.max(ring, loopStartedAt ?? 0) - click);
    await maya.button('Acknowledge').click();
    await maya.button('Done').click();
  }
  return times;
}

async function sendMany(contacts: RawDevice[], to: RawDevice, count: number): Promise<void> {
  await Promise.all(
    contacts.map(async (contact) => {
      const [readers, socket] = await Promise.all([
        contact.readers([to]),
        contact.sync().then(() => contact.openSocket()),
      ]);
      for (let left = count / contacts.length; left > 0; left -= SENDS_AT_ONCE) {
        const send = (): Promise<unknown> =>
          socket.call('send_nudge', contact.nudgeFor(to, { text: 'Are you on your way?', readers }));
        await Promise.all(Array.from({ length: Math.min(left, SENDS_AT_ONCE) }, send));
      }
      await socket.close();
    }),
  );
}

export interface FullPagerTimes {
  startToHome: number[];
  openThread: number[];
  /** From Home being shown until the last of 1,000 new nudges is counted on it. */
  catchUp: number[];
}

/** With 50 contacts and 10,000 nudges stored. */
export async function timeFullPager(stage: Stage, samples = 5): Promise<FullPagerTimes> {
  const owner = await stage.server.signUp('Maya');
  const contacts: RawDevice[] = [];
  while (contacts.length < 50) {
    const contact = await stage.server.signUp(`Friend ${contacts.length + 10}`);
    await contact.call('send_request', { pagerId: owner.pagerId });
    await owner.call('respond_request', { userId: contact.userId, accept: true });
    contacts.push(contact);
  }
  const maya = await stage.signIn(owner);
  let missed = 0;
  async function receiveWhileClosed(count: number): Promise<void> {
    await maya.page.close();
    await sendMany(contacts, owner, count);
    missed += count;
    await reopen(maya);
    await untilTrue(maya, `document.title.startsWith('(${missed})')`);
  }
  async function receiptsSent(): Promise<void> {
    const undelivered = 'select from nudges where delivered_at is null limit 1';
    while ((await stage.server.sql(undelivered)).length > 0) await setTimeout(POLL_MS);
  }
  await maya.page.evaluate(() => navigator.serviceWorker.ready);
  await receiveWhileClosed(10_000);
  await receiptsSent();

  const times: FullPagerTimes = { startToHome: [], openThread: [], catchUp: [] };
  while (times.startToHome.length < samples) {
    await reopen(maya);
    const { start, home } = await marksOf(maya);
    times.startToHome.push(home - start);
  }
  while (times.catchUp.length < samples) {
    await receiveWhileClosed(1000);
    const { home, title } = await marksOf(maya);
    times.catchUp.push(title - home);
    await receiptsSent();
  }
  while (times.openThread.length < samples) {
    await maya.dismissNotices();
    await maya.face(`Friend ${times.openThread.length + 10}`).press('Enter');
    await untilTrue(maya, 'marks.nudge');
    const { click, nudge } = await marksOf(maya);
    times.openThread.push(nudge - click);
    await maya.goHome();
  }
  return times;
}
