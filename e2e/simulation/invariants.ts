import assert from 'node:assert/strict';
import type { NudgeView } from '@nudge/client';
import { isFurther, type Progress, timings } from '@nudge/protocol';
import type { Device } from '@nudge/testkit';
import type { Scene } from './scene.ts';

interface Witnessed {
  what: 'nudge' | 'round' | 'response' | 'connected' | 'parted';
  id: string;
  one: string;
  other: string;
  consent: string | null;
  allowed: boolean | null;
}

interface SosMember {
  sos_id: string;
  user_id: string;
  is_emergency: boolean;
  started_at: number;
  rung_at: number | null;
}

const SOS_MEMBERS = `
  select s.id as sos_id, c.other_id as user_id,
    case when r.rung then r.tier = 'emergency' else c.is_emergency end as is_emergency,
    (extract(epoch from s.started_at) * 1000)::float8 as started_at, (extract(epoch from r.rung_at) * 1000)::float8 as rung_at
  from sos_events s join connections c on c.owner_id = s.sender_id and c.state = 'accepted'
  left join sos_recipients r on r.sos_id = s.id and r.user_id = c.other_id and r.shared and r.round > 0
  where s.state = 'active' and (c.in_sos or exists (
    select from sos_recipients where sos_id = s.id and user_id = c.other_id and shared))`;

const STRAYS = `
  select 'a position outside an SOS' as stray from sos_updates u join sos_events s on s.id = u.sos_id where s.state <> 'active'
  union all select 'a check-in past its deadline' from check_ins where due_at <= $1`;

/** What must hold after every step. It remembers what it has seen, so that it can tell when something goes backwards. */
export class Invariants {
  /** Each nudge that the server accepted, and whether its two people have stayed connected since. */
  readonly accepted = new Map<string, { pair: string; isUnbroken: boolean }>();
  readonly counts = { nudges: 0, rings: 0, rounds: 0, responses: 0, partings: 0 };
  readonly #answered = new Set<string>();
  readonly #held = new Set<string>();
  readonly #progress = new Map<string, Progress>();
  readonly #checkedState = new WeakMap<object, number>();
  readonly #scene: Scene;

  constructor(scene: Scene) {
    this.#scene = scene;
  }

  async check(): Promise<void> {
    const { world, faults, isServerUp, usable } = this.#scene;
    assert.deepEqual([...faults, ...world.devices.flatMap(({ errors }) => errors.splice(0))], [], 'an engine failed');
    if (isServerUp) await this.#checkWitnessed();
    if (isServerUp) await this.#checkTimers();
    // A recipient's copies are noted first, since they are what a sender's "delivered" rests on.
    const threads = await Promise.all(
      usable.map(async (device) => [device, await this.#changedNudges(device)] as const),
    );
    for (const device of world.devices) this.#checkAlerts(device);
    for (const [device, nudges] of threads) this.#checkNudges(device, nudges);
    for (const device of usable) this.#checkSos(device);
  }

  async #checkWitnessed(): Promise<void> {
    const { world, deeds } = this.#scene;
    const rows = await world.server.sql<Witnessed>(
      'with taken as (delete from witnessed returning *) select * from taken order by n',
    );
    for (const { what, id, one, other, consent, allowed } of rows) {
      const pair = [one, other].sort().join();
      if (what === 'nudge' || what === 'round') {
        assert.equal(consent, 'accepted', `a ${what} was let through without consent`);
        assert.ok(allowed, `a ${what} went against a ring right or reached someone left out`);
      }
      if (what === 'nudge') {
        assert.ok(!this.accepted.has(id), 'a nudge was accepted twice');
        this.accepted.set(id, { pair, isUnbroken: true });
        this.counts.nudges++;
      } else if (what === 'round') this.counts.rounds++;
      else if (what === 'response') this.counts.responses = this.#answered.add(id).size;
      else if (what === 'connected')
        assert.ok(deeds.has(`consent ${one} ${other}`), 'people were connected without consent');
      else {
        this.counts.partings++;
        for (const nudge of this.accepted.values()) if (nudge.pair === pair) nudge.isUnbroken = false;
      }
    }
  }

  async #checkTimers(): Promise<void> {
    const { server, clock } = this.#scene.world;
    const now = clock.now();
    assert.deepEqual(await server.sql(STRAYS, [new Date(now)]), []);
    const members = await server.sql<SosMember>(SOS_MEMBERS);
    for (const { sos_id, is_emergency, started_at, rung_at } of members) {
      const isAnswered = this.#answered.has(sos_id);
      const hasEmergencyTier = members.some((member) => member.sos_id === sos_id && member.is_emergency);
      const isDue = is_emergency || !hasEmergencyTier || (!isAnswered && now >= started_at + timings.sosCircleAfter);
      if (isDue && !isAnswered) {
        assert.ok(rung_at !== null, 'an SOS tier was not alerted when due');
        assert.ok(now - rung_at < timings.sosRepeat, 'an unanswered SOS was not repeated when due');
      }
    }
  }

  async #changedNudges(device: Device): Promise<NudgeView[]> {
    const { engine, state } = device;
    if (this.#checkedState.get(engine) === state.nudgesVersion) return [];
    this.#checkedState.set(engine, state.nudgesVersion);
    const others = this.#scene.people.filter(({ userId }) => userId !== device.userId);
    return (await Promise.all(others.map(({ userId }) => engine.nudges.thread(userId)))).flat();
  }

  #checkAlerts({ alerts, happenings, name }: Device): void {
    const now = this.#scene.world.clock.now();
    for (const { startedAt, stoppedAt } of alerts.rings)
      assert.ok((stoppedAt ?? now) - startedAt <= timings.ring, `${name} rang for too long`);
    const received = happenings.flatMap((told) => (told.type === 'nudge.received' ? told.nudge : []));
    assert.equal(new Set(received.map(({ id }) => id)).size, received.length, `${name} received a nudge twice`);
    for (const { id, content } of received) if (content.kind !== 'unreadable') this.#held.add(id);
    this.counts.rings = Math.max(this.counts.rings, alerts.rings.length);
  }

  #checkNudges(device: Device, nudges: NudgeView[]): void {
    const { written, deeds } = this.#scene;
    for (const { id, contactId, direction, content, progress } of nudges) {
      const { text, senderId, recipientId } =
        written.get(id) ?? assert.fail(`${device.name} shows a nudge that nobody wrote`);
      const about = `"${text}" on ${device.name}'s device`;
      assert.deepEqual(
        [device.userId, contactId],
        direction === 'sent' ? [senderId, recipientId] : [recipientId, senderId],
        about,
      );
      if (content.kind !== 'unreadable') assert.equal(content.text, text);
      if (!progress) continue;
      assert.ok(this.accepted.has(id), `${about} is called sent, and the server never took it`);
      const key = `${device.home} ${id}`;
      assert.ok(!isFurther(this.#progress.get(key) ?? 'sent', progress), `${about} went back to ${progress}`);
      this.#progress.set(key, progress);
      const isTrue =
        progress === 'sent' || (progress === 'delivered' ? this.#held.has(id) : deeds.has(`${progress} ${id}`));
      assert.ok(isTrue, `${about} is called ${progress}, and is not`);
    }
  }

  #checkSos({ state, location, alerts, name }: Device): void {
    const isRunning = state.ownSos !== null && state.ownSos.phase !== 'resolving';
    assert.ok(isRunning || !location.isOn, `${name}'s location is on outside an SOS`);
    for (const { phase, from, message } of state.incomingSos) {
      assert.ok(
        phase !== 'safe' || this.#scene.deeds.has(`safe ${from.userId}`),
        `${from.displayName} never said "I'm safe"`,
      );
      if (message) assert.equal(message, `SOS of ${from.displayName}`);
    }
    for (const { subject, from } of alerts.queue) {
      const isFromContact = state.contacts.some(({ userId }) => userId === from?.userId);
      assert.ok(subject === 'check_in' || isFromContact, `${name} rings for someone who is no contact`);
    }
  }
}
