import { timings } from '../limits.ts';
import type { SosTier } from './schemas.ts';

/** How far an active SOS has got. Times are in milliseconds. */
export interface Escalation {
  /** The tiers and the repeats count from here. */
  since: number;
  /** The circle's turn has come. It stays so, whoever responds later. */
  circleOpen: boolean;
  /** The 3-minute marks that have been dealt with. */
  repeats: number;
}

/** Someone who is or may be alerted. */
export interface SosMember {
  userId: string;
  tier: SosTier;
  /** Rung in this escalation. */
  rung: boolean;
  responding: boolean;
}

export interface SosPlan {
  /** Who to ring now, each once. */
  ring: string[];
  escalation: Escalation;
  /** When to plan again; null while only a change can call for a round. */
  nextAlertAt: number | null;
}

export const beginEscalation = (now: number): Escalation => ({ since: now, circleOpen: false, repeats: 0 });

/**
 * The whole escalation policy. Call it at the start, at `nextAlertAt` and after any change: it rings nobody twice for
 * one reason, and however late it is called it gives one round. `withdrawnBy` has just stopped responding.
 */
export function planSos(
  escalation: Escalation,
  members: readonly SosMember[],
  now: number,
  withdrawnBy?: string,
): SosPlan {
  const { since } = escalation;
  const emergency = members.filter((member) => member.tier === 'emergency');
  const circleSpared = emergency.some((member) => member.responding);
  const circleAt = since + timings.sosCircleAfter;
  const circleOpen = escalation.circleOpen || emergency.length === 0 || (now >= circleAt && !circleSpared);

  const answered = members.some((member) => member.responding);
  const repeats = Math.max(escalation.repeats, Math.floor((now - since) / timings.sosRepeat));
  const ringAgain = !answered && (repeats > escalation.repeats || withdrawnBy !== undefined);

  const ring = members
    .filter((member) => circleOpen || member.tier === 'emergency')
    .filter((member) => !member.responding && member.userId !== withdrawnBy && (ringAgain || !member.rung))
    .map((member) => member.userId);

  const nextRepeatAt = answered ? null : since + (repeats + 1) * timings.sosRepeat;
  return {
    ring,
    escalation: { since, circleOpen, repeats },
    nextAlertAt: circleOpen || circleSpared ? nextRepeatAt : circleAt,
  };
}
