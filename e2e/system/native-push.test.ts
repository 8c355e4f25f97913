import type { Alerts, Ports } from '@nudge/client';
import { pushPayload, pushWireNames, SECOND, timings } from '@nudge/protocol';
import { type Device, startWorld } from '@nudge/testkit';
import { createFakeClock } from '@nudge/testkit/server';
import { startFakeApns, startFakeFcm, startFakeRollbar } from '@nudge/testkit/services';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { importFromApp } from './native/app.ts';
import { type Ledgers, plain, startLedgers } from './native/ledger.ts';

const PHOTO = { kind: 'photo', bytes: new Uint8Array([0xff, 0xd8, 1, 2, 3]), width: 4, height: 3 } as const;

let ledgers: Ledgers;
let fields;

beforeAll(async () => {
  [ledgers, fields] = await Promise.all([startLedgers(), importFromApp('src/platform/phone/fields.ts')]);
  return () => ledgers.close();
});

async function worldWith<Service extends { env: Record<string, string>; close(): Promise<void> }>(
  startService: (options: { clock: { now(): number } }) => Promise<Service>,
) {
  const clock = createFakeClock();
  const service = await startService({ clock });
  onTestFinished(() => service.close());
  // With no override, the server uses its real gateways.
  const world = await startWorld({ clock, env: service.env, overrides: { pushGateway: undefined } });
  return { world, service, maya: await world.person('Maya') };
}

/** Sam's phone: a real engine and the compiled ledger, joined by the app's own field mappings. The app is killed. */
async function android() {
  const { world, service: fcm, maya } = await worldWith(startFakeFcm);
  const bootedAt = world.clock.now();
  const ledger = ledgers.phone(() => world.clock.now() - bootedAt);
  const alerts: Alerts = {
    canAlert: () => true,
    ring: (queue) => void queue.map((ring) => ledger.run('ring', fields.ringFields(ring, world.clock.now()))),
    silence: (id, round) => void ledger.run('silence', { id, round }),
    notify: (notice) => void ledger.run('notify', fields.noticeFields(notice)).then(({ shown }) => told.push(...shown)),
    scheduleSosReminders: () => {},
  };
  const told: Record<string, string>[] = [];
  // A date that is a day out changes nothing.
  const sam = await world.person('Sam', {
    clockSkewMs: 86_400_000,
    adaptPorts: (ports: Ports) => ({ ...ports, alerts }),
  });
  await world.connect(maya, sam);
  await sam.engine.account.updateDevice({ push: fcm.newAddress() });
  await world.settle();
  await ledger.run('setWords', fields.wordFields());
  await ledger.run('setAccount', fields.accountFields(sam.engine));
  await ledger.run('setServerTime', { time: sam.engine.now() });
  await sam.stop();
  told.length = 0;

  /** What the messaging service does with the newest push. */
  async function deliver() {
    await world.settle();
    const message = fcm.pushes.splice(0).at(-1);
    expect(message?.android?.priority).toMatch(/^(high|normal)$/i);
    const outcome = await ledger.run('receive', JSON.parse(message?.data[pushWireNames.payloadKey] ?? ''));
    await sendReceipts();
    return { ...outcome, message };
  }
  async function sendReceipts() {
    const { receipts } = await ledger.run('sendReceipts');
    await world.settle();
    return receipts;
  }
  return { world, maya, sam, fcm, ledger, told, deliver, sendReceipts };
}

const stateOf = async (sender: Device, id: string) => (await sender.nudge(id))?.state;

describe('Android, from the send through FCM to the ledger', () => {
  test('check 4: an urgent nudge rings a killed app for 180 s, then is missed and waiting', async () => {
    const { world, maya, sam, ledger, deliver } = await android();
    const id = await maya.send(sam, 'The boiler is leaking', { urgent: true });
    const { rings, message } = await deliver();
    expect(message?.android?.priority).toMatch(/^high$/i);
    expect(JSON.stringify(message)).not.toMatch(/boiler|Maya/);
    expect(rings).toMatchObject([{ id, remainingMs: String(timings.ring) }]);
    expect(plain(rings[0]?.title)).toBe('Urgent nudge from Maya');
    expect(await stateOf(maya, id)).toBe('delivered');

    await world.advance(2 * SECOND);
    await sam.restart();
    expect((await ledger.run('look')).rings).toMatchObject([{ body: 'The boiler is leaking', remainingMs: '178000' }]);
    await world.advance(177 * SECOND);
    expect((await ledger.run('look')).rings).toHaveLength(1);
    await world.advance(SECOND);
    expect((await ledger.run('look')).rings).toEqual([]);
    expect(sam.contact(maya)?.missedCount).toBe(1);
    expect(await sam.engine.nudges.waiting()).toMatchObject([{ contactId: maya.userId, nudges: [{ id }] }]);
  });

  test('check 5: a photo on a locked phone is words and Acknowledge, which works with no app', async () => {
    const { maya, sam, ledger, told, deliver, sendReceipts } = await android();
    const id = await maya.engine.nudges.send(sam.userId, PHOTO);
    const { rings, shown } = await deliver();
    expect(rings).toEqual([]);
    expect(shown).toMatchObject([{ tag: id, acknowledges: id, quiet: 'false' }]);

    await sam.restart();
    await ledger.run('look');
    expect(told).toMatchObject([{ tag: id, body: 'Photo', acknowledges: id, quiet: 'true' }]);
    await sam.stop();
    await ledger.run('acknowledge', { subject: 'nudge', id, round: 0 });
    await sendReceipts();
    expect(await stateOf(maya, id)).toBe('acknowledged');
  });

  test('an acknowledgement outlives an outage and a restart of the phone', async () => {
    const { world, maya, sam, ledger, deliver, sendReceipts } = await android();
    const id = await maya.send(sam, 'Call me', { urgent: true });
    await deliver();
    await world.stopServer();
    expect((await ledger.run('acknowledge', { subject: 'nudge', id, round: 0 })).rings).toEqual([]);
    expect(await sendReceipts()).toHaveLength(1);
    ledger.boot += 1;
    await world.startServer();
    expect(await sendReceipts()).toEqual([]);
    await maya.engine.sync();
    expect(await stateOf(maya, id)).toBe('acknowledged');
  });

  test('the sender’s cancel stops the ring', async () => {
    const { maya, sam, deliver } = await android();
    const id = await maya.send(sam, 'Wrong person', { urgent: true });
    await deliver();
    await maya.engine.nudges.cancel(id);
    expect(await deliver()).toMatchObject({ rings: [], hidden: [{ tag: id }] });
  });

  test('an SOS rings, is confirmed, rings again after Acknowledge, and ends with "I’m safe"', async () => {
    const { world, maya, ledger, deliver, sendReceipts } = await android();
    const id = await maya.engine.sos.start('I fell');
    const [ring] = (await deliver()).rings;
    expect(ring).toMatchObject({ id, sound: 'sos', link: `urgentnudge://sos/${id}` });
    expect(maya.state.ownSos?.recipients).toMatchObject([{ deliveredAt: expect.any(Number) }]);
    await ledger.run('acknowledge', ring);
    expect(await sendReceipts()).toEqual([]);
    expect(maya.state.ownSos?.recipients).toMatchObject([{ respondedAt: null }]);
    await world.advance(timings.sosRepeat);
    expect((await deliver()).rings).toMatchObject([{ id, round: String(Number(ring?.round) + 1) }]);
    await maya.engine.sos.resolve();
    expect((await deliver()).rings).toEqual([]);
  });

  test('"Test my pager" rings through the same path', async () => {
    const { world, sam, deliver } = await android();
    await sam.restart();
    await sam.engine.account.testPager();
    await sam.stop();
    await world.advance(timings.testRingAfter);
    expect((await deliver()).rings).toMatchObject([{ title: 'Test of your pager' }]);
  });
});

describe('iOS, from the send through APNs to what the extension is given', () => {
  async function iphone() {
    const { world, service: apns, maya } = await worldWith(startFakeApns);
    const sam = await world.person('Sam', { platform: 'ios' });
    await world.connect(maya, sam);
    await sam.engine.account.updateDevice({ push: apns.newAddress({ critical: true }) });
    await world.settle();
    await sam.stop();
    apns.pushes.length = 0;
    return { world, maya, sam, messages: () => apns.pushes.map(({ message }) => message) };
  }

  test('check 4: an ignored urgent nudge is six critical alerts, then missed', async () => {
    const { world, maya, sam, messages } = await iphone();
    const id = await maya.send(sam, 'The boiler is leaking', { urgent: true });
    await world.advance(timings.ring + 60 * SECOND);
    expect(messages()).toHaveLength(6);
    for (const { aps, body } of messages()) {
      expect(aps).toMatchObject({
        'mutable-content': 1,
        'interruption-level': 'critical',
        category: pushWireNames.acknowledgeCategory,
        sound: { critical: 1, name: pushWireNames.sounds.urgent },
      });
      expect(pushPayload.parse(body.pager)).toMatchObject({ id, alert: 'urgent', from: maya.userId, to: sam.userId });
    }
    await sam.restart();
    expect(sam.contact(maya)?.missedCount).toBe(1);
  });

  test('check 5: a photo’s alert has Acknowledge and nothing of the photo', async () => {
    const { world, maya, sam, messages } = await iphone();
    await maya.engine.nudges.send(sam.userId, PHOTO);
    await world.settle();
    expect(messages()).toMatchObject([{ aps: { category: pushWireNames.acknowledgeCategory, 'mutable-content': 1 } }]);
    expect(messages()[0]?.body).toEqual({ pager: pushPayload.parse(messages()[0]?.body.pager) });
  });

  test('a cancel is a quiet alert that runs the extension', async () => {
    const { world, maya, sam, messages } = await iphone();
    await maya.engine.nudges.cancel(await maya.send(sam, 'Wrong person', { urgent: true }));
    await world.advance(timings.ring);
    expect(messages().map(({ body }) => body.pager.alert)).toEqual(['urgent', 'stop']);
    expect(messages()[1]?.aps).toMatchObject({ 'mutable-content': 1, 'interruption-level': 'passive' });
    expect(messages()[1]?.aps.sound).toBeUndefined();
  });
});

test('an error that quotes a nudge and a position leaves neither at Rollbar', async () => {
  const { service: rollbar, maya, world } = await worldWith(startFakeRollbar);
  const { reportOf } = await importFromApp('src/features/crashes/report.ts');
  const message = 'Could not show "Meet me at the Old Mill" at 51.50135, -0.14189\n    at OldMill (secret.js:51:50135)';
  const error = Object.assign(new TypeError(message), { name: 'OldMill', position: 51.50135 });
  error.stack = [
    `TypeError: ${message}`,
    '    at showNudge (address at index.android.bundle:1:2045)',
    '    at draw (https://pager.example/sos/51.50135:3:4)',
  ].join('\n');
  await maya.engine.account.reportCrash(reportOf(error, { version: '0.1.0', platform: 'android' }));
  await world.settle();
  await expect.poll(() => rollbar.items).toHaveLength(1);
  expect(rollbar.items[0]?.body?.trace).toMatchObject({
    exception: { class: 'TypeError' },
    frames: [{ filename: 'index.android.bundle' }],
  });
  expect(rollbar.requests.map(({ body }) => body.toString()).join()).not.toMatch(/Mill|secret|50135|14189/);
});
