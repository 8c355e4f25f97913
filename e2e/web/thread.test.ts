import { HOUR, limits, timings } from '@nudge/protocol';
import { expect, test } from 'vitest';
import { axeViolations, exactly, heard, openStage, phrase } from './harness/index.ts';
import {
  expectState,
  expectStatus,
  nudgeWith,
  passTime,
  received,
  samAndMaya,
  sendText,
  takeClock,
} from './harness/thread.ts';

test('a nudge goes delivered, seen and acknowledged in both directions, and can be cancelled', async () => {
  const stage = await openStage();
  const { sam, maya } = await samAndMaya(stage);
  await sam.openThread('Maya');
  await sam.text('Knock on Maya’s door').waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);

  await sendText(sam, '<b>Dinner</b> at 7?');
  const dinner = nudgeWith(sam, '<b>Dinner</b> at 7?');
  await expectStatus(dinner, 'Delivered');
  await maya.engine.nudges.markThreadSeen(sam.userId);
  await expectStatus(dinner, 'Maya saw this');
  await maya.engine.nudges.acknowledge((await received(maya, sam, 1)).id);
  await expectStatus(dinner, 'Acknowledged');
  expect(await dinner.getByRole('button').count()).toBe(0);

  await sendText(sam, 'Wrong person');
  const mistake = await received(maya, sam, 2);
  await sam.button('Cancel: Wrong person').click();
  await expectStatus(nudgeWith(sam, 'Wrong person'), 'Cancelled');
  await expectState(maya, mistake.id, 'cancelled');

  const question = await maya.nudge(sam, 'Are you close?');
  await expectState(maya, question, 'seen');
  await expect.poll(async () => (await heard(sam.page)).knocks).toBeGreaterThan(0);
  await sam.button('Acknowledge: Are you close?').click();
  await expectState(maya, question, 'acknowledged');
  await sam.button('10 minutes').waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);
  await sam.button('10 minutes').click();
  expect((await received(maya, sam, 3)).content).toEqual({ kind: 'text', text: '10 minutes', answerTo: question });
  await sam.button('On my way').waitFor({ state: 'detached' });

  await sam.button('Stickers').click();
  expect(await axeViolations(sam.page)).toEqual([]);
  await sam.button('Hug').click();
  expect((await received(maya, sam, 4)).content).toMatchObject({ kind: 'sticker', stickerId: 'hug' });
  await sam.testId('nudge').getByRole('img', { name: 'Hug' }).waitFor();

  await sam.setHidden(true);
  const unwatched = await maya.nudge(sam, 'Nobody is looking');
  await nudgeWith(sam, 'Nobody is looking').waitFor();
  await sam.page.evaluate(() => fetch('/health'));
  expect((await maya.engine.nudges.get(unwatched))?.seenAt).toBeNull();
  await sam.setHidden(false);
  await expectState(maya, unwatched, 'seen');
});

test('nothing typed is lost to leaving, a reload, the limit, being offline or a removal', async () => {
  const stage = await openStage();
  const { sam, maya } = await samAndMaya(stage);
  await sam.openThread('Maya');
  const field = sam.field('Nudge');
  await field.pressSequentially('First line');
  await field.press('Shift+Enter');
  await field.pressSequentially('second');
  await field.dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await sam.goHome();
  await sam.openThread('Maya');
  await sam.page.reload();
  expect(await field.inputValue()).toBe('First line\nsecond');
  await field.press('Enter');
  expect((await received(maya, sam, 1)).content.text).toBe('First line\nsecond');
  expect(await field.inputValue()).toBe('');

  const families = '👨‍👩‍👧'.repeat(limits.nudgeText);
  await field.fill(`${families}!`);
  await sam.text('1 character too many').waitFor();
  await field.press('Enter');
  await sam.text('A nudge can have up to 500 characters.').waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);
  await field.press('Backspace');
  await sam.text('500 of 500').waitFor();
  await field.press('Enter');
  expect((await received(maya, sam, 2)).content.text).toBe(families);

  await sam.context.setOffline(true);
  await sendText(sam, 'In the tunnel');
  await sendText(sam, 'Never mind');
  await expectStatus(nudgeWith(sam, 'In the tunnel'), 'Waiting for connection');
  await sam.button('Cancel: Never mind').click();
  await sam.context.setOffline(false);
  await expectStatus(nudgeWith(sam, 'In the tunnel'), 'Delivered');
  const open = (await maya.engine.nudges.thread(sam.userId)).filter((nudge) => nudge.open);
  expect(open.slice(2).map(({ content }) => content.text)).toEqual(['In the tunnel']);

  await field.fill('Half a thought');
  await maya.engine.circle.remove(sam.userId);
  await sam.text('This person is not in your circle').waitFor();
  await sam.text('Not sent: Half a thought').waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);
});

test('the sender learns whether an urgent nudge will ring, did not arrive, or was one too many', async () => {
  const stage = await openStage();
  const { sam, maya } = await samAndMaya(stage);
  await takeClock(sam);
  await sam.openThread('Maya');
  await sam.role('switch', 'Urgent').click();
  await maya.engine.account.updateDevice({ ringLevel: 'may_not_ring' });
  await sam.text('This may not ring if Maya’s device is silent.').waitFor();
  await maya.engine.account.updateDevice({ ringLevel: 'rings' });
  await sam.text('This will ring Maya, even on silent.').waitFor();
  await maya.engine.circle.update(sam.userId, { mayRing: false });
  await sam.text('Maya takes notes only, so this will arrive quietly.').waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);
  await sendText(sam, 'Quiet one');
  await expectStatus(nudgeWith(sam, 'Quiet one'), 'Delivered quietly');
  expect(maya.alerts.rings).toEqual([]);
  expect(await sam.role('switch', 'Urgent').isChecked()).toBe(false);

  await maya.engine.circle.update(sam.userId, { mayRing: true });
  await sam.text('Rings through silent').waitFor();
  maya.alerts.enabled = false;
  await sendText(sam, 'Call me', { urgent: true });
  const call = nudgeWith(sam, 'Call me');
  await expectStatus(call, 'Sent');
  await passTime(stage, sam, timings.unconfirmedAfter);
  await call.getByText(phrase('This has not reached Maya yet')).waitFor();
  await call.getByRole('button', { name: /^Call/ }).waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);
  maya.alerts.enabled = true;
  maya.engine.wake();
  await expectStatus(call, 'Delivered');
  expect(await sam.testId('nudge-trouble').count()).toBe(0);

  for (let count = 1; count <= limits.urgentPerPairPerHour; count++)
    await sendText(sam, `Try ${count}.`, { urgent: true });
  const last = nudgeWith(sam, 'Try 10.');
  await expectStatus(last, 'Not sent');
  await last.getByText(/You can ring again in \W*(1\W* h|5\d\W* min)/).waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);
  await last.getByRole('button', { name: 'Send as a normal nudge' }).click();
  await expectStatus(last, 'Delivered');
  expect((await maya.engine.nudges.thread(sam.userId)).at(-1)).toMatchObject({
    urgent: false,
    content: { text: 'Try 10.' },
  });

  await sam.context.setOffline(true);
  await sendText(sam, 'Written earlier');
  await expectStatus(nudgeWith(sam, 'Written earlier'), 'Waiting for connection');
  await passTime(stage, sam, HOUR);
  await sam.context.setOffline(false);
  await nudgeWith(sam, 'Written earlier')
    .getByText(/^Written .*\d\d:\d\d/)
    .waitFor();
});

test('a long thread scrolls back to its first nudge while the page holds only a few', async () => {
  const stage = await openStage();
  const { sam, maya } = await samAndMaya(stage);
  const count = 200;
  let last = '';
  for (let number = 1; number <= count; number++) last = await maya.nudge(sam, `Number ${number}.`);
  await expectState(maya, last, 'delivered');
  await sam.dismissNotices();
  await sam.openThread('Maya');
  await nudgeWith(sam, `Number ${count}.`).waitFor();

  // Each step notes the nudge at the top, then waits for older ones: it must not have moved.
  const list = sam.role('log', 'Nudges');
  while ((await nudgeWith(sam, 'Number 1.').count()) === 0) {
    const moved = await list.evaluate(async (scroller) => {
      scroller.scrollTop = -scroller.scrollHeight;
      const first = scroller.querySelector('article');
      const { top } = first.getBoundingClientRect();
      while (scroller.querySelector('article') === first) await new Promise(requestAnimationFrame);
      return Math.abs(first.getBoundingClientRect().top - top);
    });
    expect(moved).toBeLessThan(2);
    expect(await sam.testId('nudge').count()).toBeLessThanOrEqual(80);
  }

  const news = await maya.nudge(sam, 'Brand new');
  await sam.button('Go to the newest nudge, 1').click();
  await nudgeWith(sam, 'Brand new').waitFor();
  await expectState(maya, news, 'seen');
  expect(await list.evaluate((scroller) => scroller.scrollTop)).toBe(0);
});

test('the waiting list acknowledges, answers and cancels in place', async () => {
  const stage = await openStage();
  const { sam, maya } = await samAndMaya(stage);
  await sam.openThread('Maya');
  await sendText(sam, 'Bring bread');
  const bread = await received(maya, sam, 1);
  await sam.goHome();
  const keys = await maya.nudge(sam, 'Where are the keys?');
  await sam.button('Waiting list, 2').press('Enter');
  await sam.text('From Maya, just now').waitFor();
  await sam.text('From you, just now').waitFor();
  await sam.dismissNotices();
  expect(await axeViolations(sam.page)).toEqual([]);

  await sam.button('Cancel: Bring bread').click();
  await expectState(maya, bread.id, 'cancelled');
  await sam.button('Acknowledge: Where are the keys?').click();
  await expectState(maya, keys, 'acknowledged');
  await sam.button('On my way').click();
  expect((await received(maya, sam, 2)).content).toMatchObject({ text: 'On my way', answerTo: keys });
  await sam.text(exactly('Nobody is waiting')).waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);
});

test('a change of devices is told in the thread, and what it made unreadable can be sent again', async () => {
  const stage = await openStage();
  const [samsPhone, maya] = await Promise.all([stage.counterpart('Sam'), stage.counterpart('Maya')]);
  await stage.connect(samsPhone, maya);
  await expectState(maya, await maya.nudge(samsPhone, 'Before the browser'), 'delivered');
  const sam = await stage.signIn(samsPhone);
  await sam.openThread('Maya');
  await sam.text('This was sent before this device signed in').waitFor();

  maya.alerts.enabled = false;
  await sendText(sam, 'For the old phone');
  const stranded = nudgeWith(sam, 'For the old phone').first();
  await expectStatus(stranded, 'Sent');
  const newPhone = await stage.counterpart('Maya', maya.email);
  await newPhone.engine.account.revokeDevice(maya.engine.getState().me.deviceId);
  await sam.text('Maya signed in on a new device').waitFor();
  await sam.text('Maya changed devices and cannot open this.').waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);
  await sam.button('Resend').click();
  await expectStatus(stranded, 'Cancelled');
  await expectStatus(nudgeWith(sam, 'For the old phone').last(), 'Delivered');
});
