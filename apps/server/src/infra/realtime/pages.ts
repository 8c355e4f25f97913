import {
  type Cursor,
  type LoggedEvent,
  limits,
  PagerError,
  type SosPing,
  type SyncEvent,
  type SyncPage,
  toTimestamp,
} from '@nudge/protocol';
import type { Context } from '../../context.ts';
import type { EventType, Reading, Viewer } from '../../feature.ts';
import type { DeviceRefusal } from '../auth/standing.ts';
import type { Queryable } from '../db/database.ts';
import { sharedRead } from '../db/shared-read.ts';
import { uuidArray } from '../db/uuid-array.ts';

/** Where a viewer's log stands. */
export interface LogPosition {
  refusal: DeviceRefusal | null;
  epoch: string;
  head: number;
  trimmed: number;
}

/** Null for a cursor that the log cannot go on from, which takes a snapshot. */
export function eventsBehind(cursor: Cursor | null, { epoch, head, trimmed }: LogPosition): number | null {
  return cursor?.epoch === epoch && cursor.seq >= trimmed && cursor.seq <= head ? head - cursor.seq : null;
}

type Entry = [seq: number, type: EventType, subjectId: string];

type Log = LogPosition & { entries: Entry[] };

// The planner cannot see the length of an array in a subquery, so it keeps one plan for all lengths.
const readLogs = sharedRead<Viewer & { after: number | null }, Log>({
  statement: `select place, device_refusal(ask.user_id, device_id) as refusal, epoch, head, trimmed,
      (select coalesce(json_agg(json_build_array(seq, type, subject_id) order by seq), '[]') from events
       where user_id = ask.user_id and seq > after and seq <= after + ${limits.eventsPerPage}) as entries
    from unnest((select $1::uuid[]), (select $2::uuid[]), (select $3::bigint[]))
      with ordinality as ask (user_id, device_id, after, place)
    left join lateral (select head, trimmed from user_states where user_id = ask.user_id offset 0) state on true,
      log_epoch`,
  paramsOf: (asks) => [
    uuidArray(asks.map(({ userId }) => userId)),
    uuidArray(asks.map(({ deviceId }) => deviceId)),
    asks.map(({ after }) => after),
  ],
});

async function readLog(db: Queryable, { userId, deviceId }: Viewer, after: number | null): Promise<Log> {
  const [log] = await readLogs(db, { userId, deviceId, after });
  if (!log || log.refusal) throw new PagerError(log?.refusal ?? 'unavailable');
  return log;
}

async function joinSubjects(context: Context, reading: Reading, entries: Entry[]): Promise<LoggedEvent[]> {
  const subjects = new Map<EventType, Map<string, SyncEvent> | undefined>();
  for (const [type, ofType] of Map.groupBy(entries, (entry) => entry[1])) {
    const reader = context.features.find((feature) => feature.events?.[type])?.events?.[type];
    subjects.set(type, await reader?.(reading, [...new Set(ofType.map((entry) => entry[2]))]));
  }
  return entries.flatMap(([seq, type, subjectId]) => {
    const event = subjects.get(type)?.get(subjectId);
    return event ? [{ seq, ...event }] : [];
  });
}

export async function readPings(context: Context, db: Queryable, viewers: Viewer[]): Promise<Map<string, SosPing[]>> {
  return (await context.features.find((feature) => feature.pings)?.pings?.(db, viewers)) ?? new Map();
}

function readSnapshot(context: Context, viewer: Viewer): Promise<SyncPage> {
  return context.db.atomically(async (db) => {
    const { epoch, head } = await readLog(db, viewer, null);
    const reading = { db, viewer, now: context.clock.now() };
    const events: LoggedEvent[] = [];
    for (const feature of context.features) {
      for (const event of (await feature.snapshot?.(reading)) ?? []) events.push({ seq: 0, ...event });
    }
    const pings = (await readPings(context, db, [viewer])).get(viewer.deviceId) ?? [];
    return { after: null, cursor: { epoch, seq: head }, events, more: false, pings, now: toTimestamp(reading.now) };
  }, 'snapshot');
}

/** The one way to read a log, for the poll and for a socket that is behind. It refuses a device that is signed out. */
export async function readPage(
  context: Context,
  viewer: Viewer,
  cursor: Cursor | null,
  { withPings }: { withPings: boolean },
): Promise<SyncPage> {
  if (!cursor) return readSnapshot(context, viewer);
  const { logDb: db, clock } = context;
  const log = await readLog(db, viewer, cursor.seq);
  if (eventsBehind(cursor, log) === null) return readSnapshot(context, viewer);

  const { epoch, head, entries } = log;
  const seq = Math.min(head, cursor.seq + limits.eventsPerPage);
  const events = await joinSubjects(context, { db, viewer, now: clock.now() }, entries);
  const pings = withPings ? ((await readPings(context, db, [viewer])).get(viewer.deviceId) ?? []) : undefined;
  return { after: cursor.seq, cursor: { epoch, seq }, events, more: seq < head, pings, now: toTimestamp(clock.now()) };
}
