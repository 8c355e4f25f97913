import { forDevice, fromTimestamp, PagerError } from '@nudge/protocol';
import type { Caller, Handler } from '../../feature.ts';
import { type Scope, transact } from '../../infra/db/transaction.ts';
import { withContacts } from '../circle/index.ts';
import { escalate } from './escalation.ts';
import { endSos, forgetOldestEnded, startSos } from './lifecycle.ts';
import { senderSharingWith } from './sharing.ts';

const withCircle = (caller: Caller): Scope => ({
  caller,
  sos: true,
  lock: (db) => withContacts(db, [caller.userId]),
});

export const start: Handler<'start_sos'> = async ({ context, caller, input }) => {
  const { sosId, sealed, writtenAt, leftOut = [] } = input;
  await transact(context, withCircle(caller), async (tx) => {
    const update = { ...sealed, type: 'sos', writtenAt: fromTimestamp(writtenAt) } as const;
    await startSos(tx, { sosId, senderId: caller.userId, checkInId: null, update }, leftOut);
  });
  return {};
};

export const update: Handler<'update_sos'> = ({ context, caller, input: { sosId, sealed, writtenAt } }) =>
  transact(context, { caller, sos: true }, async (tx) => {
    // A time in the future counts as now, or one wrong clock would shut out every later position.
    const [sos] = await tx.query<{ isNewest: boolean; deviceIds: string[] }>(
      `with active as (
         select id from sos_events where id = $1 and sender_id = $2 and state = 'active'
       ), stored as (
         insert into sos_updates as u select id, 'sos', $3, $4, $5 from active
         on conflict (sos_id) do update set type = 'sos', envelope = $3, keys = $4, written_at = $5
         where u.written_at <= $5 returning sos_id
       )
       select exists (select from stored) as "isNewest", to_json(array(
         select unnest(device_ids) from user_states
         where user_id = any(array(select user_id from sos_recipients where sos_id = $1 and shared) || $2::uuid)
       )) as "deviceIds" from active`,
      [sosId, caller.userId, sealed.envelope, sealed.keys, new Date(Math.min(fromTimestamp(writtenAt), tx.now))],
    );
    const readers = sos?.isNewest ? sos.deviceIds.filter((deviceId) => deviceId !== caller.deviceId) : [];
    tx.afterCommit(() => {
      for (const deviceId of readers) {
        const ping = { sosId, update: { ...forDevice(sealed, deviceId), type: 'sos' } } as const;
        context.hub.sendToDevice(deviceId, { op: 'location', channel: `sos:${sosId}`, ping });
      }
    });
    return { active: sos !== undefined };
  });

export const alertEveryone: Handler<'alert_everyone'> = async ({ context, caller, input: { sosId } }) => {
  await transact(context, withCircle(caller), async (tx) => {
    const own = await tx.query(
      'update sos_events set circle_open = true where id = $1 and sender_id = $2 returning id',
      [sosId, caller.userId],
    );
    if (own.length === 0) throw new PagerError('not_found');
    await escalate(tx, [sosId]);
  });
  return {};
};

export const resolve: Handler<'resolve_sos'> = async ({ context, caller, input: { sosId, safe } }) => {
  await transact(context, withCircle(caller), async (tx) => {
    const [sos] = await tx.query<{ id: string; senderId: string; state: string }>(
      'select id, sender_id as "senderId", state from sos_events where id = $1',
      [sosId],
    );
    if (!sos) {
      await forgetOldestEnded(tx, caller.userId);
      await tx.query(
        `insert into sos_events (id, sender_id, state, started_at, escalated_at, ended_at, safe)
         values ($1, $2, 'resolved', $3, $3, $3, $4)`,
        [sosId, caller.userId, new Date(tx.now), safe],
      );
      tx.emit(caller.userId, 'sos.changed', sosId);
    } else if (sos.senderId !== caller.userId) {
      // Only someone who knows of the SOS learns that its id is taken.
      if ((await senderSharingWith(tx, sosId, caller.userId)).length > 0) throw new PagerError('conflict');
    } else if (sos.state === 'active') {
      await endSos(tx, sos, safe);
    }
  });
  return {};
};
