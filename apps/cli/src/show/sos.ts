import type { CheckInView, Engine, IncomingSos, OwnSos, SosRecipientView } from '@nudge/client';
import { coordinatesOf, isStale, type Position, toTimestamp } from '@nudge/protocol';
import { contactOf } from './nudges.ts';
import { nameOf } from './people.ts';
import { formatSpan, formatTime } from './time.ts';

export const CALL_EMERGENCY_SERVICES = 'If you are in danger, call your local emergency number now.';

export function incomingSosJson(sos: IncomingSos): object {
  return {
    id: sos.id,
    from: sos.from.pagerId,
    displayName: sos.from.displayName,
    state: sos.phase,
    message: sos.message,
    missedCheckIn: sos.missedCheckIn,
    position: sos.position && { ...sos.position, takenAt: toTimestamp(sos.position.takenAt) },
    responding: sos.responding,
    startedAt: toTimestamp(sos.startedAt),
  };
}

export function positionText(position: Position | null, now: number): string {
  if (!position) return 'Location unavailable';
  const age = now - position.takenAt;
  const accuracy = position.accuracyM === null ? '' : ` within ${Math.round(position.accuracyM)} m`;
  const stale = isStale(position, now) ? ' (old position)' : '';
  return `${coordinatesOf(position).join(', ')}${accuracy}, ${formatSpan(age)} ago${stale}`;
}

export function incomingSosLines(sos: IncomingSos, now: number): string[] {
  const name = sos.from.displayName;
  const time = formatTime(sos.endedAt ?? sos.startedAt, now);
  if (sos.phase === 'safe') return [`${time}  ${name} is safe.`];
  if (sos.phase === 'ended') return [`${time}  The SOS of ${name} is no longer shared with you. It may not be over.`];
  const responders = [...(sos.responding ? ['you'] : []), ...sos.responders.map((one) => one.displayName ?? 'someone')];
  return [
    `${time}  SOS from ${name}${sos.missedCheckIn ? ' (missed check-in)' : ''}: ${sos.message ?? '[message unavailable]'}`,
    `  ${positionText(sos.position, now)}`,
    ...(responders.length > 0 ? [`  Responding: ${responders.join(', ')}`] : []),
    ...(sos.responding ? [] : [`  If you can help: nudge sos respond ${sos.from.pagerId}`]),
  ];
}

function recipientState(recipient: SosRecipientView): 'responding' | 'delivered' | 'alerted' | 'not_alerted' {
  if (recipient.respondedAt !== null) return 'responding';
  if (recipient.deliveredAt !== null) return 'delivered';
  return recipient.alertedAt === null ? 'not_alerted' : 'alerted';
}

function recipientText(recipient: SosRecipientView): string {
  const state = recipientState(recipient);
  if (state === 'responding') return recipient.etaMinutes ? `responding, needs ${recipient.etaMinutes} min` : state;
  if (state === 'delivered') return 'their device has it';
  if (!recipient.reachable) return 'cannot be reached';
  return state === 'alerted' ? 'alerted, not confirmed yet' : 'not alerted yet';
}

export function ownSosJson(engine: Engine, sos: OwnSos): object {
  return {
    id: sos.id,
    state: sos.phase,
    message: sos.message,
    missedCheckIn: sos.missedCheckIn,
    startedAt: toTimestamp(sos.startedAt),
    recipients: sos.recipients.map((recipient) => ({
      pagerId: contactOf(engine, recipient.contactId)?.pagerId ?? null,
      tier: recipient.tier,
      state: recipientState(recipient),
      reachable: recipient.reachable,
    })),
  };
}

export function ownSosLines(engine: Engine, sos: OwnSos): string[] {
  if (sos.phase === 'resolving') return ['You said that you are safe. Your contacts have not been told yet.'];
  if (sos.phase === 'starting') return ['Your SOS has not reached the server: nobody has been alerted.'];
  const cause = sos.missedCheckIn ? ', because you missed a check-in' : '';
  return [
    `Your SOS is active since ${formatTime(sos.startedAt, engine.now())}${cause}.`,
    ...sos.recipients.map((one) => `  ${nameOf(contactOf(engine, one.contactId))}: ${recipientText(one)}`),
    ...(sos.recipients.length === 0 ? ['  Nobody has been alerted: your circle has no one who gets your SOS.'] : []),
    CALL_EMERGENCY_SERVICES,
    'When it is over: nudge sos safe',
  ];
}

export function checkInJson(checkIn: CheckInView | null): object | null {
  return checkIn && { ...checkIn, dueAt: toTimestamp(checkIn.dueAt) };
}

export function checkInLine(checkIn: CheckInView | null, now: number): string {
  if (!checkIn) return 'No check-in timer is running.';
  const deadline = `${formatTime(checkIn.dueAt, now)} (in ${formatSpan(checkIn.dueAt - now)})`;
  const repeat = checkIn.daily ? ' It repeats daily.' : '';
  return `Run "nudge check-in ok" by ${deadline}, or your circle gets an SOS.${repeat}`;
}
