import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MINUTE, SECOND } from '../limits.ts';
import { beginEscalation, planSos, type SosMember } from './schedule.ts';

const START = 1_800_000_000_000;

/** Keeps what the server keeps between plans. Times are since the start. */
function story(emergency: string[], circle: string[]) {
  const members: SosMember[] = [...emergency, ...circle].map((userId) => ({
    userId,
    tier: emergency.includes(userId) ? 'emergency' : 'circle',
    rung: false,
    responding: false,
  }));
  const sos = {
    members,
    escalation: beginEscalation(START),
    next: null as number | null,
    at(time: number, withdrawnBy?: string) {
      const plan = planSos(sos.escalation, members, START + time, withdrawnBy);
      sos.escalation = plan.escalation;
      sos.next = plan.nextAlertAt === null ? null : plan.nextAlertAt - START;
      for (const member of members) member.rung ||= plan.ring.includes(member.userId);
      return plan.ring;
    },
    respond(time: number, userId: string, responding = true) {
      for (const member of members) if (member.userId === userId) member.responding = responding;
      return sos.at(time, responding ? undefined : userId);
    },
  };
  return sos;
}

describe('the escalation of an SOS', () => {
  test('rings emergency contacts at once, the circle at 60 s, and everyone at 3 and 6 minutes', () => {
    const sos = story(['C'], ['D']);
    expect([sos.at(0), sos.next]).toEqual([['C'], MINUTE]);
    expect(sos.at(MINUTE - 1)).toEqual([]);
    expect([sos.at(MINUTE), sos.next]).toEqual([['D'], 3 * MINUTE]);
    expect([sos.at(3 * MINUTE), sos.next]).toEqual([['C', 'D'], 6 * MINUTE]);
    expect(sos.at(6 * MINUTE)).toEqual(['C', 'D']);
  });

  test('rings the circle at once when there is no emergency contact', () => {
    expect(story([], ['D', 'E']).at(0)).toEqual(['D', 'E']);
  });

  test('keeps its clock running with an empty circle, for whoever joins', () => {
    const sos = story([], []);
    expect([sos.at(0), sos.next]).toEqual([[], 3 * MINUTE]);
  });

  test("an emergency contact's response spares the circle and ends the repeats", () => {
    const sos = story(['C'], ['D']);
    sos.at(0);
    expect([sos.respond(20 * SECOND, 'C'), sos.next]).toEqual([[], null]);
    expect(sos.at(10 * MINUTE)).toEqual([]);
  });

  test("a circle member's response ends the repeats but spares nobody", () => {
    const sos = story(['C'], ['D', 'E']);
    sos.at(0);
    expect([sos.respond(20 * SECOND, 'D'), sos.next]).toEqual([[], MINUTE]);
    expect([sos.at(MINUTE), sos.next]).toEqual([['E'], null]);
  });

  test('the last withdrawal rings everyone else whose turn has come, and the repeats keep their clock', () => {
    const sos = story(['B', 'C'], ['D']);
    sos.at(0);
    sos.respond(10 * SECOND, 'B');
    sos.respond(20 * SECOND, 'C');
    expect(sos.respond(2 * MINUTE, 'B', false)).toEqual([]);
    expect([sos.respond(4 * MINUTE, 'C', false), sos.next]).toEqual([['B', 'D'], 6 * MINUTE]);
  });

  test('gives one round after an outage', () => {
    const sos = story(['C'], ['D']);
    sos.at(0);
    expect([sos.at(20 * MINUTE), sos.next]).toEqual([['C', 'D'], 21 * MINUTE]);
  });

  test('holds its promises through any responses, withdrawals and delays', () => {
    const people = ['A', 'B', 'C', 'D', 'E'];
    const step = fc.record({
      wait: fc.oneof(fc.nat(40 * SECOND), fc.nat(10 * MINUTE)),
      toggles: fc.option(fc.nat(people.length - 1)),
    });
    fc.assert(
      fc.property(fc.nat(people.length), fc.array(step, { maxLength: 20 }), (emergencyCount, steps) => {
        const sos = story(people.slice(0, emergencyCount), people.slice(emergencyCount));
        sos.at(0);
        let time = 0;
        for (const { wait, toggles } of steps) {
          time += wait;
          const due = sos.next !== null && time >= sos.next;
          const actor = toggles === null ? undefined : sos.members[toggles];
          const rung = actor?.rung ? sos.respond(time, actor.userId, !actor.responding) : sos.at(time);
          const responders = sos.members.filter((member) => member.responding);

          if (!actor && !due) expect(rung).toEqual([]);
          expect(responders.filter((member) => rung.includes(member.userId))).toEqual([]);
          if (responders.length === 0) {
            expect(sos.next).toBeGreaterThan(time);
            expect(sos.next).toBeLessThanOrEqual(time + 3 * MINUTE);
            if (time >= MINUTE) expect(sos.members.filter((member) => !member.rung)).toEqual([]);
          }
          if (time < MINUTE && emergencyCount > 0) {
            expect(sos.members.filter((member) => member.tier === 'circle' && member.rung)).toEqual([]);
          }
          expect(sos.at(time)).toEqual([]);
        }
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});
