import { expect, test } from 'vitest';
import { axeViolations, heard, openStage, withoutMarks } from './harness/index.ts';

const rowText = async (visitor, name) => withoutMarks(await visitor.testId(`check-${name}`).innerText());

test('a browser’s pager check says what is missing and what no browser can do, and Home warns until it is fixed', async () => {
  const stage = await openStage();
  const [sam, maya] = await Promise.all([stage.counterpart('Sam'), stage.signUp('Maya')]);
  await stage.connect(sam, maya);
  await maya.testId('pager-check-banner').click();
  await maya.text('You could miss a page').first().waitFor();
  expect(await rowText(maya, 'browser_notifications')).toMatch(/Fix|Blocked/);
  expect(await rowText(maya, 'browser_silent_mode')).toContain('No browser can');
  expect(await axeViolations(maya.page)).toEqual([]);

  await maya.context.grantPermissions(['notifications']);
  await maya.text('Rings, within limits').waitFor();
  expect(await rowText(maya, 'browser_push')).toContain('Keep this tab open');
  await maya.button('Continue').click();
  await maya.testId('home').waitFor();
  expect(await maya.testId('pager-check-banner').count()).toBe(0);
  await sam.until(({ contacts }) => contacts[0]?.ringLevel === 'may_not_ring');
});

test('"Test my pager" counts down, and the server then rings this browser', async () => {
  const stage = await openStage();
  const maya = await stage.signUp('Maya', { permissions: ['notifications'] });
  await maya.page.goto('/pager-check');
  await expect.poll(() => stage.server.sql('select from devices where push is not null')).toHaveLength(1);
  await maya.button('Test my pager').click();
  await maya.text(/Rings in/).waitFor();
  await maya.testId('incoming-urgent').waitFor();
  await expect.poll(async () => (await heard(maya.page)).looping).toBeTruthy();
  await maya.button('Acknowledge').click();
  await expect.poll(async () => (await heard(maya.page)).looping).toBeFalsy();
  await maya.button('Test my pager').waitFor();
});
