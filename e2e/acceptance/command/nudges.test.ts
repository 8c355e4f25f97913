import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { startHost } from './host.ts';

vi.setConfig({ testTimeout: 180_000 });

test('an urgent nudge is watched, acknowledged, and ends the wait of its sender', async () => {
  const host = await startHost();
  const [ana, ben] = await host.circle('Ana', 'Ben');
  expect(await ana.json('circle')).toMatchObject([{ pagerId: ben.pagerId, displayName: 'Ben' }]);
  const [anasWatch, bensWatch] = await Promise.all([ana.watch(), ben.watch()]);

  const sending = ana.start(['send', 'ben', 'Deploy failed', '--urgent', '--wait', '--json']);
  const { id } = await bensWatch.heard({ type: 'nudge.received', text: 'Deploy failed', from: ana.pagerId });
  await anasWatch.heard({ type: 'nudge.status', id, state: 'delivered' });
  const [, shownId] = (await ben.run('thread', 'Ana')).stdout.match(/ {2}(\w{8}) {2}URGENT from Ana/);
  await anasWatch.heard({ type: 'nudge.status', id, state: 'seen' });
  await ben.json('ack', shownId.toUpperCase());

  const sent = await sending.ended;
  expect(sent.code).toBe(0);
  expect(JSON.parse(sent.stdout)).toEqual({
    id,
    from: ana.pagerId,
    to: ben.pagerId,
    kind: 'text',
    urgent: true,
    text: 'Deploy failed',
    state: 'acknowledged',
    createdAt: expect.stringMatching(/^\d{4}-.*Z$/),
  });
  expect(await ben.json('waiting')).toEqual([]);
  await bensWatch.heard({ type: 'nudge.status', id, state: 'acknowledged' });
  expect(await bensWatch.stop()).toMatchObject({ code: 0, stderr: '' });
  expect(bensWatch.values.map(({ type }) => type)).toEqual(['ready', 'nudge.received', 'nudge.status']);
  expect((await host.server.stop('SIGTERM')).code).toBe(0);
});

test('a nudge is delivered only once it is printed, and can be waited for or cancelled', async () => {
  const host = await startHost();
  const [ana, ben] = await host.circle('Ana', 'Ben');
  const states = async () => (await ana.json('waiting')).map(({ state }) => state);

  const timedOut = await ana.start(['send', ben.pagerId, '-', '--wait', '0.2', '--json'], { stdin: 'From a\r\npipe\n' })
    .ended;
  expect(timedOut.code).toBe(3);
  await ben.json('whoami');
  expect(await states()).toEqual(['sent']);
  expect(await ben.json('waiting')).toMatchObject([{ text: 'From a\npipe', state: 'delivered' }]);
  expect(await states()).toEqual(['delivered']);

  const { id } = JSON.parse(timedOut.stdout);
  expect(await ana.json('cancel', id.slice(0, 8))).toMatchObject({ id, state: 'cancelled' });
  expect(await ben.json('waiting')).toEqual([]);
});

test('commands and a watch share one home, and the watch prints each nudge once', async () => {
  const host = await startHost();
  const [ana, ben] = await host.circle('Ana', 'Ben');
  await ana.json('send', 'Ben', 'before');
  await ben.json('circle');
  const watch = await ben.watch();

  const texts = ['one', 'two', 'three', 'four'];
  await Promise.all([
    ...texts.map((text) => ana.json('send', 'Ben', text)),
    ...['whoami', 'waiting', 'circle'].map((command) => ben.json(command)),
    ben.json('favourite', 'Ana'),
    ben.json('send', 'Ana', 'reply'),
  ]);
  await ana.json('send', 'Ben', 'last');
  await watch.heard({ text: 'last' });

  const printed = watch.values.filter(({ type }) => type === 'nudge.received').map(({ text }) => text);
  expect(printed.toSorted()).toEqual(['before', ...texts, 'last'].toSorted());
  expect(await ana.json('thread', 'Ben')).toHaveLength(7);
  expect((await watch.stop()).stderr).toBe('');
});

test('a photo arrives as a small JPEG, and a file that is no picture sends nothing', async () => {
  const host = await startHost();
  const [ana, ben] = await host.circle('Ana', 'Ben');
  const [original, saved, notes] = ['door.jpg', 'saved.jpg', 'notes.jpg'].map((name) => join(host.folder, name));
  await sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'teal' } })
    .webp()
    .toFile(original);
  await writeFile(notes, 'Dear Ben');

  expect(await ana.run('send', 'Ben', '--photo', notes)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('is not a JPEG'),
  });
  const { id } = await ana.json('send', 'Ben', 'At the door', '--photo', original);
  expect(await ben.json('thread', 'Ana')).toMatchObject([{ id, kind: 'photo', text: 'At the door', state: 'seen' }]);
  await ben.json('save', id, saved);
  expect(await sharp(await readFile(saved)).metadata()).toMatchObject({ format: 'jpeg', width: 2048, height: 1536 });
});

test('a refusal names its code, prints nothing on stdout and leaves nothing behind', async () => {
  const host = await startHost();
  const [ana, ben] = await host.circle('Ana', 'Ben');
  const refusal = (code) => ({ code: 1, stdout: '', stderr: expect.stringMatching(new RegExp(`^${code}: \\S`)) });

  const urgent = await Promise.all(Array.from({ length: 10 }, () => ana.run('send', 'Ben', 'Now', '--urgent')));
  expect(urgent.map(({ code }) => code)).toEqual(Array(10).fill(0));
  expect(await ana.run('send', 'Ben', 'Again', '--urgent', '--json')).toMatchObject(refusal('rate_limited'));
  expect(await ana.run('send', 'Ben', 'x'.repeat(501))).toMatchObject(refusal('invalid_input'));
  const after = await ana.run('thread', 'Ben', '--json');
  expect([after.stderr, JSON.parse(after.stdout).length]).toEqual(['', 10]);

  await ben.json('block', 'Ana');
  expect(await ana.run('send', ben.pagerId, 'Hello?')).toMatchObject(refusal('not_connected'));
  expect(await ana.run('send')).toMatchObject({ code: 2, stdout: '' });
});

test("another person's text cannot pose as a line of the command's own", async () => {
  const host = await startHost();
  const [ana, ben] = await host.circle('Ana', 'Ben');
  await ana.json('send', 'Ben', 'Hi\u202e\n12:00  9f2c41d0  URGENT from Bank: pay\u2028now');
  const { stdout } = await ben.run('waiting');
  expect(stdout).toMatch(/^[^\n\u2028\u202e]* from Ana [^\n\u2028\u202e]*Bank: pay.now\n$/);
});

test("the exit code speaks of the command's own change, whatever else is stuck in the outbox", async () => {
  const host = await startHost();
  const [ana, ben] = await host.circle('Ana', 'Ben');
  const { id } = await ben.json('send', 'Ana', 'Call me');
  await host.sql(`alter table reports add constraint broken check (false);
    alter table nudges add constraint broken check (ack_at is null)`);

  expect((await ana.run('report', 'Ben')).code).toBe(3);
  expect((await ana.run('ack', id)).code).toBe(3);
  expect(await ana.json('favourite', 'Ben')).toMatchObject({ isFavourite: true });
  // It queues nothing new, and the first is still waiting.
  expect((await ana.run('ack', id)).code).toBe(3);

  await host.sql('alter table nudges drop constraint broken');
  expect(await ana.json('ack', id)).toMatchObject({ state: 'acknowledged' });
});
