import { progressOf, ringEndOf } from '@nudge/protocol';
import { createMachine } from 'xstate';
import type { StoredNudge } from '../../cache/records.ts';
import type { NudgeState } from '../../views.ts';

export type NudgeAction = 'delivered' | 'seen' | 'acknowledged' | 'cancel' | 'resend' | 'refuse';

const untilAnswered = { acknowledged: 'acknowledged', cancel: 'cancelled' };
const untilDelivered = {
  ...untilAnswered,
  delivered: 'delivered',
  seen: 'seen',
  resend: 'cancelled',
  refuse: 'failed',
};

/**
 * What may still happen to a nudge in each state. Expiry ends only the ringing, so it is no state here:
 * an expired nudge takes receipts and a cancel just as it did before.
 */
const nudgeMachine = createMachine({
  id: 'nudge',
  types: { events: {} as { type: NudgeAction } },
  initial: 'queued',
  states: {
    queued: { on: { cancel: 'cancelled', refuse: 'failed' } },
    failed: { on: { cancel: 'cancelled', resend: 'cancelled' } },
    sent: { on: untilDelivered },
    delivered: { on: { ...untilAnswered, seen: 'seen' } },
    seen: { on: untilAnswered },
    acknowledged: {},
    cancelled: {},
  },
});

function storedState({ status, failure, withdrawnAt }: StoredNudge): Exclude<NudgeState, 'expired'> {
  if (status?.ackAt != null) return 'acknowledged';
  if (withdrawnAt !== null || status?.cancelledAt != null) return 'cancelled';
  if (failure) return 'failed';
  return status ? progressOf(status) : 'queued';
}

export function stateOf(nudge: StoredNudge, now: number): NudgeState {
  const state = storedState(nudge);
  const hasRunOut = nudge.status?.rings && now >= ringEndOf(nudge.status);
  return hasRunOut && allows(nudge, 'acknowledged') ? 'expired' : state;
}

const answers = new Map<string, boolean>();

/** Asks the machine, rebuilt from the row. */
export function allows(nudge: StoredNudge, action: NudgeAction): boolean {
  const value = storedState(nudge);
  const question = `${value} ${action}`;
  const answer = answers.get(question) ?? nudgeMachine.resolveState({ value }).can({ type: action });
  answers.set(question, answer);
  return answer;
}

/** Queued, or accepted and still unanswered: the server may have lost that one in a restore. */
export const isSendable = (nudge: StoredNudge): boolean => allows(nudge, 'refuse') || allows(nudge, 'acknowledged');
