import { type PushPayload, timings } from '@nudge/protocol';

/** One recipient's round of an SOS. */
export interface Round {
  sosId: string;
  senderId: string;
  userId: string;
  round: number;
}

export function sosPush(alert: 'sos' | 'stop', { sosId, senderId, userId, round }: Round, now: number): PushPayload {
  return {
    subject: 'sos',
    id: sosId,
    alert,
    round,
    from: senderId,
    to: userId,
    sentAt: now,
    deadline: now + timings.ring,
  };
}
