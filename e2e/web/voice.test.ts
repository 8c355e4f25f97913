import { limits } from '@nudge/protocol';
import { BufferSource, Input, MP4 } from 'mediabunny';
import { expect, test } from 'vitest';
import { axeViolations, openStage, phrase } from './harness/index.ts';
import {
  limitUploads,
  nudgeWith,
  passTime,
  received,
  reloadOnceSaved,
  samAndMaya,
  takeClock,
} from './harness/thread.ts';

function loudestSample({ page }, bytes) {
  return page.evaluate(
    async (bytes) => {
      const sound = await new OfflineAudioContext(1, 1, 48_000).decodeAudioData(new Uint8Array(bytes).buffer);
      return sound.getChannelData(0).reduce((loudest, sample) => Math.max(loudest, sample), 0);
    },
    [...bytes],
  );
}

test('a voice nudge outlasts a reload, is sent as AAC-LC in MP4 with progress, and plays', async () => {
  const stage = await openStage();
  const { sam, maya } = await samAndMaya(stage);
  await sam.openThread('Maya');
  await sam.field('Nudge').waitFor();
  expect(await sam.button('Record voice').count()).toBe(0);
  await sam.role('switch', 'Urgent').click();
  await sam.button('Record voice').click();
  const loudest = () =>
    sam.testId('level-meter').evaluate((meter) => Math.max(...[...meter.children].map((bar) => bar.clientHeight)));
  await expect.poll(loudest).toBeGreaterThan(10);
  await sam.text(/0:(0[2-9]|[1-5]\d).? of/).waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);
  const asked = sam.page.waitForEvent('dialog');
  await sam.page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await sam.page.keyboard.press('Enter');
  await sam.button('Remove recording').waitFor();
  await reloadOnceSaved(sam);
  await sam.button(/^Play voice nudge/).click();
  await sam.button('Pause').waitFor();

  await limitUploads(sam, 2000);
  await sam.button('Send').click();
  const progress = sam.role('progressbar', 'Uploading');
  await expect.poll(async () => Number(await progress.getAttribute('aria-valuenow'))).toBeGreaterThan(0);
  await limitUploads(sam, -1);
  await progress.waitFor({ state: 'detached' });

  const { id, content, urgent } = await received(maya, sam, 1);
  const bytes = await maya.engine.nudges.media(id);
  const file = new Input({ formats: [MP4], source: new BufferSource(bytes) });
  expect(urgent).toBe(true);
  expect(await file.getMimeType()).toBe('audio/mp4; codecs="mp4a.40.2"');
  expect(content.durationMs).toBeGreaterThan(1000);
  expect(await loudestSample(sam, bytes)).toBeGreaterThan(0.05);
  expect(Math.abs((await file.computeDuration()) * 1000 - content.durationMs)).toBeLessThan(100);

  await maya.engine.nudges.send(sam.userId, { kind: 'voice', bytes, durationMs: content.durationMs, text: 'Echo' });
  const echo = nudgeWith(sam, 'Echo');
  await echo.getByRole('button', { name: /^Play/ }).click();
  await echo.locator('[role=progressbar]:not([aria-valuenow="0"])').waitFor();
  await echo.getByRole('button', { name: /^Play/ }).waitFor();
  expect(await echo.getByRole('alert').count()).toBe(0);

  const noise = new TextEncoder().encode('This is no recording.');
  await maya.engine.nudges.send(sam.userId, { kind: 'voice', bytes: noise, durationMs: 3000, text: 'Broken' });
  await nudgeWith(sam, 'Broken').getByRole('button', { name: /^Play/ }).click();
  await nudgeWith(sam, 'Broken').getByText('This recording could not be played').waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);
});

test('a recording stops at 60 s and can be sent, is kept when a ring, leaving or another tab ends it, and a blocked microphone is explained', async () => {
  const stage = await openStage();
  const { sam, maya } = await samAndMaya(stage);
  await takeClock(sam);
  await sam.openThread('Maya');
  await sam.role('switch', 'Urgent').click();

  await sam.page.evaluate(() => {
    window.AudioWorkletNode = class extends AudioWorkletNode {
      constructor(...args) {
        super(...args);
        window.tap = this;
      }
    };
  });
  await sam.button('Record voice').click();
  await sam.text(/0:(0[1-9]|[1-5]\d).? of/).waitFor();
  // A further minute of sound comes at once, and then the clock catches up.
  await sam.page.evaluate(() => {
    const data = new Float32Array(tap.context.sampleRate);
    for (let second = 0; second < 60; second++) tap.port.dispatchEvent(new MessageEvent('message', { data }));
  });
  await passTime(stage, sam, limits.voiceMs);
  await sam.button('Remove recording').waitFor();
  await sam.button('Send').click();
  const { id, content } = await received(maya, sam, 1);
  const file = new Input({ formats: [MP4], source: new BufferSource(await maya.engine.nudges.media(id)) });
  expect(content.durationMs).toBe(limits.voiceMs);
  expect(await file.computeDuration()).toBeCloseTo(60, 0);
  await sam.role('switch', 'Urgent').click();

  async function ringAndAcknowledge() {
    await maya.nudge(sam, 'Interrupting', { urgent: true });
    await sam.button('Acknowledge').click();
    await sam.button('Done').click();
  }
  async function leaveAndReturn() {
    await sam.goHome();
    await sam.openThread('Maya');
  }
  async function useAnotherTab() {
    const first = sam.page;
    sam.page = await sam.context.newPage();
    await sam.page.goto(first.url());
    await sam.button('Use here').click();
    await first.getByText('Open in another tab').waitFor();
  }
  for (const end of [ringAndAcknowledge, leaveAndReturn, useAnotherTab]) {
    await sam.button('Record voice').click();
    await sam.text(/0:(0[1-9]|[1-5]\d).? of/).waitFor();
    await end();
    await sam.button('Remove recording').click();
  }

  await sam.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  });
  await sam.button('Record voice').click();
  await sam.text(phrase('The microphone is blocked for this site.')).waitFor();
  await sam.field('Nudge').waitFor();
});
