import assert from 'node:assert/strict';
import { MINUTE, progressOf, SECOND } from '@nudge/protocol';
import type { Device } from '@nudge/testkit';
import type { Invariants } from './invariants.ts';
import type { Scene } from './scene.ts';
import { saySafe } from './steps/people.ts';

interface NudgeRow {
  id: string;
  sender_id: string;
  recipient_id: string;
  deliveredAt: unknown;
  seenAt: unknown;
  ackAt: unknown;
  cancelled_at: unknown;
  keys: Record<string, string>;
}

const sorted = (values: readonly unknown[]): string[] => values.map((value) => JSON.stringify(value)).sort();

/** Ends every fault, and gives each retry time to come round. */
async function heal(scene: Scene): Promise<void> {
  const { world } = scene;
  if (!scene.isServerUp) await world.startServer();
  scene.isServerUp = true;
  for (const device of world.devices) {
    device.network.heal();
    if (!device.isRunning) await device.start();
  }
  await world.jump(5 * MINUTE + 11 * SECOND);
}

async function checkNudges(scene: Scene, invariants: Invariants, device: Device, rows: NudgeRow[]): Promise<void> {
  for (const [id, { by, text }] of scene.written) {
    const about = `"${text}" on ${device.name}'s device`;
    const nudge = await device.nudge(id);
    const row = rows.find((stored) => stored.id === id);
    if (!row && by === device)
      assert.ok(nudge?.state === 'failed' || nudge?.state === 'cancelled', `${about} was lost without a word`);
    const isParty = row && [row.sender_id, row.recipient_id].includes(device.userId);
    if (!isParty || !invariants.accepted.get(id)?.isUnbroken) continue;
    assert.ok(nudge, `${about} is missing`);
    assert.equal(
      nudge.content.kind !== 'unreadable',
      device.me.deviceId in row.keys || by === device,
      `${about} is readable or not`,
    );
    assert.equal(nudge.progress, progressOf(row), `${about} has another status than on the server`);
    if (!row.ackAt)
      assert.equal(nudge.state === 'cancelled', row.cancelled_at !== null, `${about} is cancelled or not`);
    const isShown = nudge.direction === 'received' && nudge.content.kind !== 'unreadable' && !row.cancelled_at;
    if (isShown) assert.ok(row.deliveredAt, `${about} was never reported as delivered`);
    if (nudge.content.kind === 'photo') assert.equal((await device.engine.nudges.media(id)).length, 500);
  }
}

async function checkCircleAndSos({ world, usable }: Scene, device: Device): Promise<void> {
  const { state, userId, name } = device;
  const ask = async (query: string): Promise<string[]> =>
    sorted((await world.server.sql(query, [userId])).map(Object.values));
  assert.deepEqual(
    [state.link, state.outboxCount],
    ['live', 0],
    `${name}'s device has not settled after ${device.network.requests.slice(-8)}`,
  );
  assert.deepEqual(
    sorted(state.contacts.map((contact) => [contact.userId, contact.isEmergency, contact.mayRing, contact.inSos])),
    await ask(
      "select other_id, is_emergency, may_ring, in_sos from connections where owner_id = $1 and state = 'accepted'",
    ),
  );
  for (const contact of state.contacts) {
    const other = usable.find((candidate) => candidate.userId === contact.userId);
    const levels = await world.server.sql<{ ring_level: string }>(
      'select ring_level from devices where user_id = $1 and revoked_at is null',
      [contact.userId],
    );
    assert.equal(
      contact.ringLevel === 'rings',
      levels.some(({ ring_level }) => ring_level === 'rings'),
      `${name} sees a stale ring level`,
    );
    if (other) assert.equal(device.engine.circle.safetyNumber(other.userId), other.engine.circle.safetyNumber(userId));
  }
  assert.deepEqual(
    sorted(state.ownSos ? [[state.ownSos.id]] : []),
    await ask("select id from sos_events where sender_id = $1 and state = 'active'"),
    `${name}'s own SOS`,
  );
  assert.deepEqual(
    sorted(state.incomingSos.flatMap(({ id, phase, responding }) => (phase === 'active' ? [[id, responding]] : []))),
    await ask(`select s.id, r.responded_at is not null from sos_events s join sos_recipients r on r.sos_id = s.id
      where r.user_id = $1 and r.shared and s.state = 'active'`),
    `the SOSes that ${name} follows`,
  );
  assert.deepEqual(
    sorted(state.checkIn ? [[state.checkIn.id]] : []),
    await ask('select id from check_ins where user_id = $1'),
  );
}

/** Once the faults have ended, every device agrees with the server. Once everyone is safe, no position is left. */
export async function checkConvergence(scene: Scene, invariants: Invariants): Promise<void> {
  const { world } = scene;
  await heal(scene);
  await invariants.check();
  const rows = await world.server.sql<NudgeRow>(
    'select id, sender_id, recipient_id, delivered_at as "deliveredAt", seen_at as "seenAt", ack_at as "ackAt", cancelled_at, keys from nudges',
  );
  for (const device of scene.usable) {
    await checkNudges(scene, invariants, device, rows);
    await checkCircleAndSos(scene, device);
  }

  for (const device of scene.usable) await saySafe(scene, device);
  await world.settle();
  await invariants.check();
  assert.deepEqual(await world.server.sql('select from sos_updates'), [], 'a position outlived its SOS');
  for (const { state, name } of scene.usable) {
    assert.ok(
      !state.ownSos && state.incomingSos.every(({ phase }) => phase !== 'active'),
      `${name} still shows an SOS`,
    );
  }
}
