import { expect, test } from 'vitest';
import { axeViolations, DESKTOP, heard, openStage, phrase, withoutMarks } from './harness/index.ts';

test('two people sign up and connect, and an urgent nudge rings until it is acknowledged', async () => {
  const stage = await openStage();
  const [sam, maya] = await Promise.all([stage.signUp('Sam'), stage.signUp('Maya')]);
  await sam.text('Add someone with their pager ID').waitFor();

  const shownId = await maya.testId('pager-id').innerText();
  await sam.requestConnection(shownId);
  await maya.role('link', phrase('Sam wants to connect')).click();
  await maya.button(/^Accept/).click();
  await maya.goHome();
  await sam.role('link', phrase('Maya is in your circle')).click();

  await sam.field('Nudge').fill('Locked out, please come down');
  await sam.role('switch', 'Urgent').click();
  await sam.button('Send').click();

  const takeover = maya.testId('incoming-urgent');
  await takeover.getByText('Locked out, please come down').waitFor();
  await takeover.getByTestId('mascot-owl').waitFor();
  await expect.poll(() => heard(maya.page)).toMatchObject({ audible: true, looping: true });
  await expect.poll(async () => (await heard(maya.page)).vibrations).toBeGreaterThan(1);
  expect(withoutMarks(await maya.page.title())).toBe('Urgent nudge from Sam');
  const status = sam.testId('nudge-status');
  await status.getByText('Delivered').waitFor();

  await takeover.getByText('Locked out, please come down').click();
  await status.getByText(phrase('Maya saw this')).waitFor();
  expect(await heard(maya.page)).toMatchObject({ looping: true });

  await maya.button('Acknowledge').click();
  await status.getByText('Acknowledged').waitFor();
  await expect.poll(() => heard(maya.page)).toMatchObject({ audible: false, looping: false });
  expect(await heard(sam.page)).toMatchObject({ loopStartedAt: null });
});

test('a normal nudge knocks once, with a card unless its thread is open', async () => {
  const stage = await openStage();
  const [sam, maya] = await Promise.all([stage.counterpart('Sam'), stage.signUp('Maya')]);
  await sam.engine.account.updateProfile({ mascot: 'duck' });
  await stage.connect(sam, maya);

  await sam.nudge(maya, 'Tea is ready');
  await maya.testId('notice').getByTestId('mascot-duck').waitFor();
  await expect.poll(() => heard(maya.page)).toMatchObject({ knocks: 1, looping: false });
  expect(await maya.page.title()).toBe('(1) Urgent Nudge');
  await maya.role('link', phrase('Nudge from Sam. Tea is ready')).click();
  await expect.poll(async () => withoutMarks(await maya.page.title())).toBe('Sam · Urgent Nudge');

  await sam.nudge(maya, 'It is getting cold');
  await maya.testId('thread').getByText('It is getting cold').waitFor();
  await expect.poll(() => heard(maya.page)).toMatchObject({ knocks: 2 });
  expect(await maya.testId('notice').count()).toBe(0);
});

test('a wide window keeps the circle beside the thread', async () => {
  const stage = await openStage();
  const [sam, maya] = await Promise.all([stage.counterpart('Sam'), stage.signUp('Maya', { viewport: DESKTOP })]);
  await stage.connect(sam, maya);
  await maya.text('Choose someone to nudge').waitFor();
  expect(await axeViolations(maya.page)).toEqual([]);

  await maya.openThread('Sam');
  await maya.field('Nudge').waitFor();
  expect(await maya.face('Sam').isVisible()).toBe(true);
});
