import { fromTimestamp } from '@nudge/protocol';
import type { Documents } from '../../cache/documents.ts';
import type { BlockedPerson, Contact, EngineState, IncomingRequest, OutgoingRequest } from '../../views.ts';
import { circleOf, personOf } from './circle.ts';

type CircleView = Pick<
  EngineState,
  'contacts' | 'incomingRequests' | 'outgoingRequests' | 'blocked' | 'knownIds' | 'waitingCount'
>;

function favouritesThenNames(one: Contact, other: Contact): number {
  const byFavourite = Number(other.isFavourite) - Number(one.isFavourite);
  return byFavourite || one.displayName.localeCompare(other.displayName) || (one.pagerId < other.pagerId ? -1 : 1);
}

const newestFirst = (one: { at: number }, other: { at: number }): number => other.at - one.at;

/** `stillRinging` has the sender of each unseen nudge that is ringing: it is not missed yet. */
export function circleView(docs: Documents, stillRinging: readonly (string | null)[]): CircleView {
  const contacts: Contact[] = [];
  const incomingRequests: IncomingRequest[] = [];
  const outgoingRequests: OutgoingRequest[] = [];
  const blocked: BlockedPerson[] = [];
  let waitingCount = 0;
  for (const { connection, newDevicesAt } of Object.values(circleOf(docs))) {
    const { userId, pagerId } = connection;
    const at = fromTimestamp(connection.changedAt);
    if (connection.state === 'accepted') {
      const { open = 0, unseen = 0 } = docs.tallies[userId] ?? {};
      const missedCount = unseen - stillRinging.filter((senderId) => senderId === userId).length;
      const { entry, letsMeRing, ringLevel } = connection;
      contacts.push({ ...personOf(connection), ...entry, letsMeRing, ringLevel, missedCount, newDevicesAt });
      waitingCount += open;
    } else if (connection.state === 'incoming') incomingRequests.push({ ...personOf(connection), at });
    else if (connection.state === 'outgoing') outgoingRequests.push({ userId, pagerId, at, retryAt: null });
    else if (connection.state === 'declined')
      outgoingRequests.push({ userId, pagerId, at, retryAt: fromTimestamp(connection.retryAt) });
    else if (connection.state === 'blocked') blocked.push({ userId, pagerId, displayName: connection.displayName });
  }
  return {
    contacts: contacts.sort(favouritesThenNames),
    incomingRequests: incomingRequests.sort(newestFirst),
    outgoingRequests: outgoingRequests.sort(newestFirst),
    blocked,
    knownIds: Object.keys(docs.connections),
    waitingCount,
  };
}
