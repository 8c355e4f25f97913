import { FINAL_ROUND, type PushPayload, type PushSubject, pushWireNames } from '@nudge/protocol';
import { isRing } from './policy.ts';

const { payloadKey, apnsContainerKey, acknowledgeCategory, sounds } = pushWireNames;

const NOTICES: Record<PushSubject, string> = {
  nudge: 'You have a new nudge.',
  sos: 'There is news about your SOS.',
  check_in: 'Your check-in is nearly due.',
  test: 'This is your test ring.',
  request: 'Someone asked to join your circle.',
  accepted: 'Your request was accepted.',
  device: 'A new device signed in to your account.',
  signed_out: 'This device was signed out. It can no longer be paged.',
};

/** It shows only if the app's notification extension does not get to replace it. */
function genericText({ subject, alert, round }: PushPayload, isMissed: boolean): string {
  if (alert === 'stop') {
    return subject === 'sos' && round === FINAL_ROUND ? 'The SOS has ended.' : 'The ringing has stopped.';
  }
  if (alert === 'sos') return 'SOS. Someone in your circle needs help.';
  if (subject === 'nudge' && alert === 'urgent') {
    return isMissed ? 'You missed an urgent nudge.' : 'Someone needs you now.';
  }
  return NOTICES[subject as PushSubject];
}

function loudness({ alert }: PushPayload, isMissed: boolean, critical: boolean): object {
  if (alert === 'stop') return { 'interruption-level': 'passive' };
  if (alert === 'normal' || isMissed) return { sound: sounds.normal };
  return critical
    ? { 'interruption-level': 'critical', sound: { critical: 1, name: sounds[alert], volume: 1 } }
    : { 'interruption-level': 'time-sensitive', sound: sounds[alert] };
}

export function apnsMessage(payload: PushPayload, critical: boolean, now: number): object {
  // An SOS rings however late it is.
  const isMissed = payload.alert === 'urgent' && now >= payload.deadline;
  const canBeAcknowledged = isRing(payload) || (payload.subject === 'nudge' && payload.alert === 'normal');
  return {
    aps: {
      alert: { title: 'Urgent Nudge', body: genericText(payload, isMissed) },
      'mutable-content': 1,
      'thread-id': payload.id,
      ...(canBeAcknowledged && { category: acknowledgeCategory }),
      ...loudness(payload, isMissed, critical),
    },
    [apnsContainerKey]: { [payloadKey]: payload },
  };
}
