import { expect, onTestFinished, test, vi } from 'vitest';
import { openApp } from './app.ts';
import { startHost } from './host.ts';

vi.setConfig({ testTimeout: 180_000 });

test('an SOS reaches the emergency contact, who responds, and ends with "I\'m safe"', async () => {
  const host = await startHost();
  const [ana, cleo, dev] = await host.circle('Ana', 'Cleo', 'Dev');
  await ana.json('emergency', 'Cleo');
  const watch = await cleo.watch();

  const countdown = ana.start(['sos', 'start', 'By mistake']);
  await countdown.until(() => countdown.stderr.includes('SOS in 3'));
  expect(await countdown.stop()).toMatchObject({ code: 1, stderr: expect.stringContaining('No SOS was started') });

  const { id, recipients } = await ana.json('sos', 'start', 'Fell on the stairs', '--yes');
  expect(recipients.filter(({ state }) => state === 'not_alerted')).toMatchObject([{ pagerId: dev.pagerId }]);
  await watch.heard({ type: 'sos.alert', id, from: ana.pagerId, message: 'Fell on the stairs', position: null });
  await cleo.json('sos', 'respond', 'ana', '--eta', '10m');
  expect((await ana.run('sos', 'status')).stdout).toContain('Cleo: responding, needs 10 min');

  await ana.json('sos', 'everyone');
  expect((await dev.run('sos', 'status')).stdout).toMatch(/SOS from Ana: Fell on the stairs\n {2}Location unavailable/);
  await ana.json('sos', 'safe');
  await watch.heard({ type: 'sos.resolved', id, state: 'safe' });
  expect(watch.values.map(({ type }) => type)).toEqual(['ready', 'sos.alert', 'sos.resolved']);
});

test('with nobody reading its output, a command still does its work and exits with the truth', async () => {
  const host = await startHost();
  const [ana, ben] = await host.circle('Ana', 'Ben');
  const unread = async (shell, ...args) => (await shell.start(args).closePipes().ended).code;

  expect(await unread(ana, 'send', 'Ben', 'Smoke alarm', '--wait', '0.1')).toBe(3);
  expect(await Promise.all([unread(ben, 'waiting'), unread(ben, 'watch')])).toEqual([0, 0]);
  expect(await ana.json('waiting')).toMatchObject([{ state: 'sent' }]);

  expect(await unread(ana, 'sos', 'start', 'Fell')).toBe(0);
  expect(await ben.json('sos', 'status')).toMatchObject({ incoming: [{ message: 'Fell', state: 'active' }] });
});

test('a nudge or SOS that is withdrawn before it has left never reaches anyone', async () => {
  const host = await startHost();
  const [ana, ben] = await host.circle('Ana', 'Ben');
  const watch = await ben.watch();
  const refuseNew = (table) => host.sql(`alter table ${table} add constraint broken check (false)`);
  const takeAgain = (table) => host.sql(`alter table ${table} drop constraint broken`);

  await refuseNew('nudges');
  const queued = await ana.run('send', 'Ben', 'By mistake', '--urgent', '--json');
  expect(queued.code).toBe(3);
  await takeAgain('nudges');
  expect(await ana.json('cancel', JSON.parse(queued.stdout).id)).toMatchObject({ state: 'cancelled' });

  await refuseNew('sos_events');
  const start = ana.start(['sos', 'start', '--yes']);
  await start.until(() => start.stderr.includes('nobody has been alerted'));
  expect((await start.stop()).code).toBe(3);
  await takeAgain('sos_events');
  expect(await ana.json('sos', 'safe')).toMatchObject({ state: 'safe' });

  await ana.json('send', 'Ben', 'last');
  await watch.heard({ text: 'last' });
  expect(watch.values.map(({ type }) => type)).toEqual(['ready', 'nudge.received']);
});

test('a check-in can be extended and answered', async () => {
  const host = await startHost();
  const [ana] = await host.circle('Ana', 'Cleo');
  const started = await ana.start(['check-in', 'start', '45m', '-', '--json'], { stdin: 'Walking home\n' }).ended;
  const { dueAt, message } = JSON.parse(started.stdout);
  expect(message).toBe('Walking home');
  const extended = await ana.json('check-in', 'extend', '15m');
  expect(Date.parse(extended.dueAt) - Date.parse(dueAt)).toBe(15 * 60_000);
  expect(await ana.json('check-in', 'ok')).toBeNull();
  expect(await ana.run('check-in', 'ok')).toMatchObject({ code: 1, stderr: expect.stringContaining('No check-in') });
  expect((await ana.run('check-in', 'start', '45')).code).toBe(2);
});

test("a watch that starts during a phone's SOS prints it, then follows its position", async () => {
  const host = await startHost();
  const [ana, cleo] = await host.circle('Ana', 'Cleo');
  const { engine: phone, location, close } = await openApp(ana.home, host.url);
  onTestFinished(close);
  phone.connect();
  await phone.sync();
  const id = await phone.sos.start('Lost');
  await phone.sync();

  expect((await cleo.run('whoami')).stderr).toContain('Ana has an active SOS');
  await phone.sync();
  expect(phone.getState().ownSos.recipients).toMatchObject([{ deliveredAt: null }]);
  const watch = await cleo.watch();
  await watch.heard({ type: 'sos.alert', id, message: 'Lost' });
  await expect.poll(() => phone.getState().ownSos.recipients[0].deliveredAt).not.toBeNull();

  location.report({ latitude: 51.4779, longitude: 0, accuracyM: 8, takenAt: Date.now() });
  expect(await watch.heard({ type: 'sos.location', id })).toMatchObject({
    position: { latitude: 51.4779, longitude: 0 },
  });
  expect((await cleo.run('sos', 'status')).stdout).toContain('51.47790, 0.00000 within 8 m');
});
