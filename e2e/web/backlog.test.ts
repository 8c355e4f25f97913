import { expect, test } from 'vitest';
import { heard, openStage } from './harness/index.ts';
import { expectState, samAndMaya } from './harness/thread.ts';

const NOTES = 120;

function countOpenedByWorkers() {
  window.openedByWorkers = 0;
  window.Worker = class extends Worker {
    constructor(...args) {
      super(...args);
      this.addEventListener('message', ({ data: { value } }) => {
        if (Array.isArray(value)) window.openedByWorkers += value.filter(({ outcome }) => outcome === 'opened').length;
      });
    }
  };
}

test('a backlog is opened in workers, shows in order, and the urgent nudge in it rings', async () => {
  const stage = await openStage();
  const { sam, maya } = await samAndMaya(stage);
  await sam.page.close();
  let newest;
  for (let count = 1; count <= NOTES; count++) newest = await maya.nudge(sam, `Note ${count}`);
  await expectState(maya, newest, 'sent');
  await expectState(maya, await maya.nudge(sam, 'Call me', { urgent: true }), 'sent');

  sam.page = await sam.context.newPage();
  await sam.page.addInitScript(countOpenedByWorkers);
  await sam.page.goto(`/thread/${maya.userId}`);
  await sam.testId('incoming-urgent').waitFor();
  await expect.poll(async () => (await heard(sam.page)).looping).toBe(true);
  expect(await sam.page.evaluate('openedByWorkers')).toBe(NOTES + 1);

  await sam.testId('incoming-urgent').getByRole('button', { name: 'Acknowledge' }).click();
  await sam.button('Done').click();
  await expect
    .poll(async () => (await sam.testId('nudge').allInnerTexts()).slice(-3).join(' '))
    .toMatch(/Note 119.*Note 120.*Call me/s);
});
