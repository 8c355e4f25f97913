import { type Connection, FINAL_ROUND, fromTimestamp } from '@nudge/protocol';
import type { Change } from '../../cache/cache.ts';
import { without } from '../../cache/documents.ts';
import { enqueueCall } from '../../outbox/calls.ts';
import { liveDevices, pinDevices } from '../../sealing/sealer.ts';
import type { PageContext } from '../../sync/page-context.ts';
import { forgetAvatar } from '../account/avatars.ts';
import { discardNudge } from '../nudges/changes.ts';
import { stopRing } from '../ringing/rings.ts';
import { endIncomingSos } from '../sos/incoming.ts';

const avatarOf = (connection?: Connection): string | null =>
  connection && 'profile' in connection ? connection.profile.avatarId : null;

/** Whatever of theirs is ringing or being followed stops with the consent. */
export function cutOff(change: Change, userId: string): void {
  for (const sos of Object.values(change.docs.incomingSos)) {
    if (sos.from.userId === userId && sos.phase === 'active') endIncomingSos(change, sos, 'ended', change.now);
  }
  for (const ring of Object.values(change.docs.rings))
    if (ring.fromId === userId) stopRing(change, ring.id, FINAL_ROUND);
}

/** A restore can undo a block or a removal. Whoever knows of a later one than the server does says it again. */
function reassert(change: Change, known: Connection, server: Connection | null): void {
  // Any other state may be the other person's doing since the restore, such as their saying the removal again.
  const isOwnChoice = server?.state === 'accepted' || server?.state === 'outgoing';
  if (isOwnChoice && fromTimestamp(known.changedAt) < fromTimestamp(server.changedAt)) return;
  const { userId } = known;
  if (known.state === 'blocked' && server?.state !== 'blocked') enqueueCall(change, 'block_user', { userId });
  if (known.state === 'removed' && server?.state === 'accepted') enqueueCall(change, 'remove_contact', { userId });
}

export function applyConnection({ change, isFirst, isRewound }: PageContext, connection: Connection): void {
  const { docs, journal, now } = change;
  const { userId, state } = connection;
  const known = docs.connections[userId];
  const wasState = known?.connection.state;
  if (known && isRewound) reassert(change, known.connection, connection);

  let { devices, newDevicesAt } = known ?? { devices: [], newDevicesAt: [] };
  if (connection.state === 'accepted') {
    const pinned = pinDevices(devices, connection.devices);
    if (devices.length > 0) newDevicesAt = [...newDevicesAt, ...liveDevices(pinned.added).map(() => now)];
    devices = pinned.devices;
  }
  docs.connections = { ...docs.connections, [userId]: { connection, devices, newDevicesAt } };
  if (avatarOf(known?.connection) !== avatarOf(connection)) forgetAvatar(change, avatarOf(known?.connection));

  if (state !== 'accepted') cutOff(change, userId);
  if (isFirst || state === wasState) return;
  if (state === 'incoming') journal.push({ type: 'request.received', userId });
  if (state === 'accepted' && wasState === 'outgoing') journal.push({ type: 'request.accepted', userId });
}

/** Those whom a snapshot leaves out can no longer be paged. Their threads stay on the device. */
export function reconcileCircle({ change, isRewound }: PageContext, listed: ReadonlySet<string>): void {
  for (const known of Object.values(change.docs.connections)) {
    const { userId, pagerId, state } = known.connection;
    if (listed.has(userId) || state === 'removed') continue;
    if (isRewound) reassert(change, known.connection, null);
    // Nobody chose this removal, so it is dated before anything that the server could say.
    const connection = { state: 'removed', userId, pagerId, changedAt: new Date(0).toISOString() } as const;
    change.docs.connections = { ...change.docs.connections, [userId]: { ...known, connection } };
    cutOff(change, userId);
  }
}

export async function applyDeletion({ change }: PageContext, pagerId: string): Promise<void> {
  const known = Object.values(change.docs.connections).find(({ connection }) => connection.pagerId === pagerId);
  if (!known) return;
  const { userId } = known.connection;
  cutOff(change, userId);
  forgetAvatar(change, avatarOf(known.connection));
  const earlierInPage = [...change.nudges.changed.values()].flatMap((nudge) =>
    nudge?.contactId === userId ? nudge : [],
  );
  for (const nudge of [...earlierInPage, ...(await change.nudges.thread(userId, {}))]) discardNudge(change, nudge);
  change.docs.connections = without(change.docs.connections, (stored) => stored === known);
}
