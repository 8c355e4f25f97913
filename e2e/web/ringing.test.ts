import { timings } from '@nudge/protocol';
import { expect, test } from 'vitest';
import { axeViolations, heard, openStage, phrase } from './harness/index.ts';
import { expectState, expectStatus, nudgeWith, passTime, received, samAndMaya, takeClock } from './harness/thread.ts';

test('an urgent nudge takes over the screen until Acknowledge, whatever was being typed', async () => {
  const stage = await openStage();
  const { sam, maya } = await samAndMaya(stage);
  await maya.engine.account.updateProfile({ mascot: 'duck' });
  await sam.openThread('Maya');
  await sam.testId('mascot-duck').waitFor();
  await sam.field('Nudge').pressSequentially('I was typ');
  const id = await maya.nudge(sam, 'Open the door', { urgent: true });
  const ring = sam.testId('incoming-urgent');
  await ring.getByText('Open the door').waitFor();
  await ring.getByTestId('mascot-duck').waitFor();
  for (const key of ['Space', 'Enter', 'Escape', 'Enter']) await sam.page.keyboard.press(key);
  await expectState(maya, id, 'delivered');
  expect((await sam.button('Acknowledge').boundingBox())?.height).toBe(72);
  expect(await axeViolations(sam.page)).toEqual([]);
  expect((await maya.engine.nudges.get(id))?.state).toBe('delivered');

  await ring.getByText('Open the door').click();
  await expectState(maya, id, 'seen');
  expect((await heard(sam.page)).looping).toBe(true);

  await sam.button('Acknowledge').press('Enter');
  await expectState(maya, id, 'acknowledged');
  expect((await heard(sam.page)).looping).toBe(false);
  expect(await axeViolations(sam.page)).toEqual([]);
  await sam.testId('ring-acknowledged').getByRole('button', { name: 'On my way' }).click();
  expect((await received(maya, sam, 1)).content).toEqual({ kind: 'text', text: 'On my way', answerTo: id });
  await sam.testId('ring-acknowledged').waitFor({ state: 'detached' });
  expect(await sam.field('Nudge').inputValue()).toBe('I was typ');
});

test('rings queue, stop when cancelled, and go on after Open in app', async () => {
  const stage = await openStage();
  const { sam, maya } = await samAndMaya(stage);
  const ring = sam.testId('incoming-urgent');
  const first = await maya.nudge(sam, 'First', { urgent: true });
  const second = await maya.nudge(sam, 'Second', { urgent: true });
  const third = await maya.nudge(sam, 'Third', { urgent: true });
  await ring.getByText(phrase('2 more are ringing')).waitFor();
  await maya.engine.nudges.cancel(first);
  await ring.getByText('Second').waitFor();

  await sam.button('Acknowledge').dblclick();
  await expectState(maya, second, 'acknowledged');
  await ring.getByText('Third').waitFor();
  await sam.button('Open in app').click();
  await expectStatus(nudgeWith(sam, 'First'), 'Cancelled by Maya');
  await expectState(maya, third, 'seen');
  expect((await heard(sam.page)).looping).toBe(true);
  expect(await axeViolations(sam.page)).toEqual([]);

  await sam.role('region', 'Still ringing').getByRole('button', { name: 'Acknowledge' }).click();
  await expectState(maya, third, 'acknowledged');
  expect((await heard(sam.page)).looping).toBe(false);
  await nudgeWith(sam, 'Third').getByRole('button', { name: 'Can’t talk' }).waitFor();
});

test('a ring that runs out over an open thread is missed until someone touches the thread', async () => {
  const stage = await openStage();
  const { sam, maya } = await samAndMaya(stage, { viewport: { width: 1280, height: 800 } });
  await takeClock(sam);
  await sam.openThread('Maya');
  const id = await maya.nudge(sam, 'Wake up', { urgent: true });
  await sam.testId('incoming-urgent').waitFor();
  await expectState(maya, id, 'delivered');

  await passTime(stage, sam, timings.ring);
  await sam.testId('incoming-urgent').waitFor({ state: 'detached' });
  await expectStatus(nudgeWith(sam, 'Wake up'), 'Rang out');
  expect((await heard(sam.page)).looping).toBe(false);
  await sam.face('Maya').getByTestId('missed-dot').waitFor();
  await sam.dismissNotices();
  expect(await axeViolations(sam.page)).toEqual([]);
  await maya.engine.sync();
  expect((await maya.engine.nudges.get(id))?.seenAt).toBeNull();

  await nudgeWith(sam, 'Wake up').getByText('Wake up').click();
  await sam.face('Maya').getByTestId('missed-dot').waitFor({ state: 'detached' });
  await expect.poll(async () => (await maya.engine.nudges.get(id))?.progress).toBe('seen');
});

/** Where each piece of an element's text is drawn, from the left. */
function leftEdges(locator, pieces) {
  return locator.evaluate((element, wanted) => {
    const text = element.firstChild;
    return wanted.map((piece) => {
      const range = new Range();
      const start = text.textContent.indexOf(piece);
      range.setStart(text, start);
      range.setEnd(text, start + piece.length);
      return range.getBoundingClientRect().left;
    });
  }, pieces);
}

async function expectLeftToRight(locator, pieces) {
  const edges = await leftEdges(locator, pieces);
  expect(edges).toEqual(edges.toSorted((a, b) => a - b));
}

test('a right-to-left name does not turn the sentence around, and each note takes its own direction', async () => {
  const stage = await openStage();
  const { sam, maya: layla } = await samAndMaya(stage, {}, 'ليلى (Layla)');
  await layla.nudge(sam, 'Gate 4, now!', { urgent: true });
  const ring = sam.testId('incoming-urgent');
  await expectLeftToRight(ring.getByText('Gate 4, now!'), ['Gate', '4', 'now', '!']);
  await expectLeftToRight(ring.getByRole('heading'), ['Layla', 'ليلى']);
  await sam.button('Acknowledge').click();
  await sam.button('Done').click();

  await takeClock(sam);
  await layla.nudge(sam, 'שלום עולם!');
  await sam.button('Waiting list, 1').press('Enter');
  await passTime(stage, sam, timings.ring + 20_000);
  await expectLeftToRight(sam.text('3 min ago'), ['From', 'Layla', 'ليلى', ',', '3', 'min']);
  await expectLeftToRight(sam.testId('waiting-nudge').getByText('שלום עולם!'), ['!', 'עולם', 'שלום']);
});
