import type { AcceptedConnection, Connection, DeviceKeys } from '@nudge/protocol';
import type { Documents, Keyed } from '../../cache/documents.ts';
import type { StoredConnection } from '../../cache/records.ts';
import { type QueuedCall, queued } from '../../outbox/jobs.ts';
import { liveDevices } from '../../sealing/sealer.ts';
import type { Person } from '../../views.ts';

export interface StoredContact extends StoredConnection {
  connection: AcceptedConnection;
}

function withCall(connection: Connection, call: QueuedCall): Connection {
  const { userId, pagerId, changedAt, state } = connection;
  const removed = { state: 'removed', userId, pagerId, changedAt } as const;
  switch (call.name) {
    case 'block_user':
      if (state === 'blocked') return connection;
      return {
        ...removed,
        state: 'blocked',
        displayName: 'profile' in connection ? connection.profile.displayName : null,
      };
    case 'unblock_user':
      return state === 'blocked' ? removed : connection;
    case 'remove_contact':
      return state === 'accepted' ? removed : connection;
    case 'cancel_request':
      return state === 'outgoing' ? removed : connection;
    case 'respond_request':
      return state === 'incoming' ? removed : connection;
    case 'update_contact': {
      const { userId: _, ...changes } = call.input;
      return connection.state === 'accepted'
        ? { ...connection, entry: { ...connection.entry, ...changes } }
        : connection;
    }
    default:
      return connection;
  }
}

const applied = new WeakMap<Documents['outbox'], { from: Documents['connections']; circle: Keyed<StoredConnection> }>();

/** The server's connections with this device's queued changes laid over them: a block counts here from the tap. */
export function circleOf(docs: Documents): Keyed<StoredConnection> {
  const known = applied.get(docs.outbox);
  if (known?.from === docs.connections) return known.circle;
  let circle = docs.connections;
  for (const call of queued(docs, 'call')) {
    const stored = 'userId' in call.input ? circle[call.input.userId] : undefined;
    if (stored)
      circle = { ...circle, [stored.connection.userId]: { ...stored, connection: withCall(stored.connection, call) } };
  }
  applied.set(docs.outbox, { from: docs.connections, circle });
  return circle;
}

const isContact = (stored: StoredConnection | undefined): stored is StoredContact =>
  stored?.connection.state === 'accepted';

export function contactOf(docs: Documents, userId: string): StoredContact | null {
  const stored = circleOf(docs)[userId];
  return isContact(stored) ? stored : null;
}

export const contactsOf = (docs: Documents): StoredContact[] => Object.values(circleOf(docs)).filter(isContact);

export function personOf({ userId, pagerId, profile }: Extract<Connection, { profile: unknown }>): Person {
  return { userId, pagerId, ...profile };
}

export function findPerson(docs: Documents, userId: string): Person | null {
  const connection = circleOf(docs)[userId]?.connection;
  return connection && 'profile' in connection ? personOf(connection) : null;
}

export const ownDevices = (docs: Documents): DeviceKeys[] => docs.account?.devices ?? [];

/** Those whom the server would still alert, because a queued change that leaves them out has not reached it. */
export function leftOutInQueue(docs: Documents): string[] {
  return Object.values(docs.connections)
    .filter(isContact)
    .filter(({ connection: { userId, entry } }) => entry.inSos && !contactOf(docs, userId)?.connection.entry.inSos)
    .map(({ connection }) => connection.userId);
}

/** Who may read an SOS or a check-in: your own devices, and those of everyone not left out or alerted already. */
export function sosReaders(docs: Documents): DeviceKeys[] {
  const alerted = new Set(docs.ownSos?.recipients.flatMap(({ userId, alertedAt }) => (alertedAt ? userId : [])));
  const readers = contactsOf(docs).filter(({ connection }) => connection.entry.inSos || alerted.has(connection.userId));
  return liveDevices([...ownDevices(docs), ...readers.flatMap(({ devices }) => devices)]);
}
