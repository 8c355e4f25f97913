import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { limits } from '@nudge/protocol';
import { until } from '@nudge/testkit';
import { startSeaweedFs } from '@nudge/testkit/media-store';
import { createTestDatabase } from '@nudge/testkit/postgres';
import { codeOf, connect, httpCaller, newIdentity, RawDevice, startMailSink } from '@nudge/testkit/server';
import { afterAll, expect, test } from 'vitest';
import { rounds, startSos } from '../../apps/server/src/features/sos/testing/scene.ts';
import { openDatabase } from '../../apps/server/src/infra/db/database.ts';
import { NudgeProcess } from '../acceptance/command/process.ts';

const [bucket, database, mail] = await Promise.all([startSeaweedFs(), createTestDatabase(), startMailSink()]);
const folder = await mkdtemp(join(tmpdir(), 'nudge-cluster-'));
const env = { ...bucket.env, DATABASE_URL: database.url, SMTP_URL: mail.url };
const processes = ['a', 'b', 'c'].map(
  (name) => new NudgeProcess(['serve', '--port', '0', '--data', join(folder, name)], env),
);
const db = openDatabase(database.url, { connections: 3 }, console);
afterAll(async () => {
  await Promise.all([...processes.map((node) => node.stop('SIGTERM')), db.close()]);
  await Promise.all([bucket.close(), database.drop(), mail.close(), rm(folder, { recursive: true })]);
});

const nodes = await Promise.all(
  processes.map(async (node) => ({
    url: await node.until(() => /running at (\S+)\n/.exec(node.stdout)?.[1]),
    clock: Date,
  })),
);
const [a, b, c] = nodes;

/** Asks one node for the code, and shows it to the device's own. */
async function signUp(displayName, home) {
  const [email, identity] = [`${randomUUID()}@example.org`, newIdentity()];
  await httpCaller(c.url)('requestCode', { email });
  const code = mail.codeFor(email);
  const session = await httpCaller(home.url)('verifyCode', { email, code, displayName, device: identity.device });
  const device = new RawDevice(home, email, identity, session);
  device.pagerId = (await device.sync()).find((event) => event.account).account.pagerId;
  return device;
}

async function pair() {
  const [sam, maya] = [await signUp('Sam', a), await signUp('Maya', b)];
  await connect(sam, maya);
  return { sam, maya };
}

const nudgeIds = (socket) => socket.events.flatMap((event) => event.nudge?.id ?? []);

test('a photo goes in through one node, is announced by a second and is fetched through a third', async () => {
  const { sam, maya } = await pair();
  const socket = await maya.openSocket();
  const [mediaId, body] = [randomUUID(), randomBytes(500_000)];
  const upload = await sam.call('create_upload', { mediaId, recipientId: maya.userId, bytes: body.length });
  expect((await fetch(a.url + upload.url, { method: 'PUT', body })).status).toBe(204);
  const input = { ...sam.nudgeFor(maya), kind: 'photo', mediaId };
  await sam.call('send_nudge', input);
  await socket.until(() => nudgeIds(socket).includes(input.id));
  const download = await maya.call('create_download', { mediaId });
  expect(body.equals(await (await fetch(c.url + download.url)).bytes())).toBe(true);
  expect(await bucket.keys()).toContain(`media/${sam.userId}/${mediaId}`);
});

test('rate limits hold across nodes', async () => {
  const { sam, maya } = await pair();
  const token = await sam.token();
  async function accepted(times, name, input) {
    const tries = Array.from({ length: times }, (_, at) => codeOf(httpCaller(nodes[at % 3].url, token)(name, input())));
    const { ok, rate_limited: refused } = Object.groupBy(await Promise.all(tries), (code) => code);
    expect(ok.length + refused.length).toBe(times);
    return ok.length;
  }
  expect(await accepted(18, 'send_nudge', () => sam.nudgeFor(maya, { urgent: true }))).toBe(
    limits.urgentPerPairPerHour,
  );
  expect(await accepted(18, 'requestCode', () => ({ email: 'kim@example.org' }))).toBe(15);
});

test('a node is killed during an SOS and a stream of nudges: none is lost or doubled, and each round fires once', async () => {
  const { sam, maya } = await pair();
  const [cleo, dev] = [await signUp('Cleo', a), await signUp('Dev', c)];
  for (const contact of [cleo, dev]) await connect(sam, contact);
  await sam.call('update_contact', { userId: cleo.userId, isEmergency: true });
  await dev.call('update_device', { push: { service: 'local', token: 'dev' } });
  const [sams, mayas, cleos, devs] = await Promise.all([sam, maya, cleo, dev].map((device) => device.openSocket()));

  const sosId = await startSos(sam);
  await cleos.until(() => cleos.events.some((event) => event.sos?.id === sosId));
  expect(await rounds(cleo, dev)).toEqual([1, null]);
  /** Moves the SOS into the past, so that its next round is due now. */
  const bringForward = () =>
    db.query(
      `update sos_events set started_at = started_at - (next_alert_at - $1), escalated_at = escalated_at - (next_alert_at - $1),
         next_alert_at = $1`,
      [new Date()],
    );

  const stream = Array.from({ length: 300 }, () => sam.nudgeFor(maya));
  const send = (socket, inputs) => Promise.all(inputs.map((input) => codeOf(socket.call('send_nudge', input))));
  const answers = await send(sams, stream.slice(0, 100));
  // With Sam locked, the node dies in the middle of a batch, while all three are about to fire the same round.
  await db.atomically(async (tx) => {
    await tx.query('select from user_states where user_id = $1 for no key update', [sam.userId]);
    const unanswered = send(sams, stream.slice(100, 200));
    await bringForward();
    const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await until(async () => (await db.query(waiting)).length === 4);
    await processes[0].stop('SIGKILL');
    answers.push(...(await unanswered));
  });
  expect(answers).toEqual([...Array(100).fill('ok'), ...Array(100).fill('offline')]);

  sam.home = c;
  cleo.home = b;
  const cleosAgain = await cleo.openSocket(cleos.pages.at(-1).cursor);
  expect(new Set(await send(await sam.openSocket(), stream.slice(100)))).toEqual(new Set(['ok']));
  await mayas.until(() => nudgeIds(mayas).includes(stream.at(-1).id));
  expect(nudgeIds(mayas)).toEqual(stream.map(({ id }) => id));

  const pushedRounds = () => devs.frames.flatMap((frame) => (frame.payload?.id === sosId ? frame.payload.round : []));
  await devs.until(() => pushedRounds().includes(1));
  await dev.call('confirm_sos', { sosId });
  expect(await rounds(cleo, dev)).toEqual([1, 1]);
  await bringForward();
  await devs.until(() => pushedRounds().includes(2));
  await cleosAgain.until(() => cleosAgain.events.some((event) => event.sos?.round === 2));

  // A clean stop waits for any timer that is still at work.
  const stopped = await Promise.all(processes.slice(1).map((node) => node.stop('SIGTERM')));
  expect(stopped.map(({ code }) => code)).toEqual([0, 0]);
  expect(stopped.map(({ stderr }) => stderr).join('')).not.toContain('"level":"error"');
  expect(pushedRounds()).toEqual([1, 2]);
  expect(await db.query('select distinct round from sos_recipients')).toEqual([{ round: 2 }]);
  expect(await db.query('select count(*) from nudges where recipient_id = $1', [maya.userId])).toEqual([
    { count: 300 },
  ]);
});
