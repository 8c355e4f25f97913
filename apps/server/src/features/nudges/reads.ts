import type { Sealed, SyncEvent } from '@nudge/protocol';
import type { EventReader, Reading } from '../../feature.ts';
import { sharedRead } from '../../infra/db/shared-read.ts';
import { uuidArray } from '../../infra/db/uuid-array.ts';
import { nudgeEvent, type StatusRow, statusEvent, toStatus } from './views.ts';

/** What a snapshot holds, newest first. Nudges that no device has yet come before the other open ones. */
export const SNAPSHOT_NUDGES = { open: 2000, closed: 200 };

interface Row {
  id: string;
  sender_id: string;
  recipient_id: string;
  kind: string;
  urgent: boolean;
  envelope: string | null;
  keys: Sealed['keys'] | null;
  status: StatusRow;
}

const COLUMNS = 'n.id, n.sender_id, n.recipient_id, n.kind, n.urgent, n.envelope, n.keys, nudge_status(n) as status';

const MOST_SHARED_IDS = 20;

/** Looks each id up by its key, however long the viewer's threads are. */
function readVisible<Columns>(columns: string): (reading: Reading, ids: string[]) => Promise<Columns[]> {
  const read = sharedRead<{ userId: string; ids: string[] }, Columns>({
    statement: `select place, ${columns}
      from unnest((select $1::int[]), (select $2::uuid[])) as wanted (place, id),
        lateral (select * from nudges where id = wanted.id offset 0) n
      where ($3::uuid[])[place] in (n.sender_id, n.recipient_id) and (
        select state from connections where owner_id = n.recipient_id and other_id = n.sender_id) = 'accepted'`,
    paramsOf: (asks) => [
      asks.flatMap(({ ids }, index) => ids.map(() => index + 1)),
      uuidArray(asks.flatMap(({ ids }) => ids)),
      uuidArray(asks.map(({ userId }) => userId)),
    ],
    isLarge: ({ ids }) => ids.length > MOST_SHARED_IDS,
  });
  return ({ db, viewer }, ids) => read(db, { userId: viewer.userId, ids });
}

const visibleNudges = readVisible<Row>(COLUMNS);
const visibleStatuses = readVisible<Pick<Row, 'id' | 'status'>>('n.id, nudge_status(n) as status');

function toEvent({ viewer }: Reading, row: Row): SyncEvent {
  const { id, sender_id: senderId, recipient_id: recipientId, kind, urgent, envelope, keys } = row;
  const sealed = envelope === null ? null : { envelope, keys: keys ?? {} };
  const nudge = { id, senderId, recipientId, kind, urgent, sealed, status: toStatus(row.status) };
  return nudgeEvent(senderId === viewer.userId ? 'nudge.sent' : 'nudge.received', nudge, viewer.deviceId);
}

export const readNudges: EventReader = async (reading, ids) => {
  const rows = await visibleNudges(reading, ids);
  return new Map(rows.map((row) => [row.id, toEvent(reading, row)]));
};

export const readStatuses: EventReader = async (reading, ids) => {
  const rows = await visibleStatuses(reading, ids);
  return new Map(rows.map((row) => [row.id, statusEvent(row.id, toStatus(row.status))]));
};

export async function snapshotNudges(reading: Reading): Promise<SyncEvent[]> {
  const rows = await reading.db.query<Row>(
    `with thread as (
       select way.* from connections c,
         lateral (values (c.owner_id, c.other_id), (c.other_id, c.owner_id)) as way (sender_id, recipient_id)
       where c.owner_id = $1 and c.state = 'accepted'
     ), chosen as (
       select top.id from (values (true, $2::int), (false, $3::int)) as part (is_open, most), lateral (
         select newest.id from thread, lateral (
           select id, created_at, delivered_at from nudges
           where sender_id = thread.sender_id and recipient_id = thread.recipient_id
             and (ack_at is null and cancelled_at is null) = part.is_open
           order by created_at desc limit part.most
         ) newest
         order by (part.is_open and delivered_at is null) desc, created_at desc limit part.most
       ) top
     )
     select ${COLUMNS} from nudges n where n.id = any(array(select id from chosen)) order by n.created_at, n.id`,
    [reading.viewer.userId, SNAPSHOT_NUDGES.open, SNAPSHOT_NUDGES.closed],
  );
  return rows.map((row) => toEvent(reading, row));
}
