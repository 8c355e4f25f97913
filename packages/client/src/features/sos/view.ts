import { fromOptionalTimestamp, timings } from '@nudge/protocol';
import type { Documents } from '../../cache/documents.ts';
import type { StoredIncomingSos, StoredOwnSos } from '../../cache/records.ts';
import { queued } from '../../outbox/jobs.ts';
import type { Moment } from '../../state/moment.ts';
import type { IncomingSos, OwnSos, SosRecipientView } from '../../views.ts';
import { contactOf, findPerson } from '../circle/circle.ts';

function recipientView(recipient: StoredOwnSos['recipients'][number], moment: Moment): SosRecipientView {
  const { userId: contactId, tier, reachable, etaMinutes } = recipient;
  const alertedAt = fromOptionalTimestamp(recipient.alertedAt);
  const deliveredAt = fromOptionalTimestamp(recipient.deliveredAt);
  const respondedAt = fromOptionalTimestamp(recipient.respondedAt);
  const isUnheard = alertedAt !== null && deliveredAt === null && respondedAt === null;
  const unconfirmed = isUnheard && moment.hasPassed(alertedAt + timings.unconfirmedAfter);
  return { contactId, tier, alertedAt, deliveredAt, respondedAt, etaMinutes, reachable, unconfirmed };
}

export function ownSosView(
  docs: Documents,
  moment: Moment,
  device: { isOffline: boolean; isLocationUnavailable: boolean },
): OwnSos | null {
  const own = docs.ownSos;
  if (!own) return null;
  const here = device.isLocationUnavailable ? 'unavailable' : own.position ? 'sharing' : 'waiting';
  return {
    id: own.id,
    phase: own.resolving ? 'resolving' : own.server ? 'active' : 'starting',
    offline: device.isOffline,
    startedAt: own.startedAt,
    message: own.message,
    missedCheckIn: Boolean(own.server?.checkInId),
    location: own.sharing ? here : 'elsewhere',
    position: own.position,
    recipients: own.recipients
      .filter(({ userId }) => contactOf(docs, userId))
      .map((recipient) => recipientView(recipient, moment)),
    nextAlertAt: fromOptionalTimestamp(own.server?.nextAlertAt ?? null),
  };
}

export function incomingSosView(docs: Documents, stored: StoredIncomingSos): IncomingSos {
  const { checkInId, round: _, rungAt: __, confirmed: ___, ...sos } = stored;
  const pending = queued(docs, 'sos.respond')
    .filter(({ sosId }) => sosId === sos.id)
    .at(-1);
  const { responding, etaMinutes } = pending ?? sos;
  const from = findPerson(docs, sos.from.userId) ?? { ...sos.from, avatarId: null };
  return {
    ...sos,
    from,
    responding,
    etaMinutes,
    missedCheckIn: checkInId !== null,
    responsePending: pending !== undefined,
  };
}

export function incomingSosViews(docs: Documents): IncomingSos[] {
  const activeThenNewest = (one: StoredIncomingSos, other: StoredIncomingSos): number =>
    Number(other.phase === 'active') - Number(one.phase === 'active') || other.startedAt - one.startedAt;
  return Object.values(docs.incomingSos)
    .sort(activeThenNewest)
    .filter((sos, index, all) => all.findIndex(({ from }) => from.userId === sos.from.userId) === index)
    .map((sos) => incomingSosView(docs, sos));
}
