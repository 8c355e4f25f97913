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

/** Where a viewer's log stands. */
export interface LogPosition {
  refusal: DeviceRefusal | null;
  epoch: string;
  head: number;
  trimmed: number;
}

type Entry = [seq: number, type: EventType, subjectId: string];

async function readLog(
  db: Queryable,
  viewer: Viewer,
  after: number | null,
): Promise<LogPosition & { entries: Entry[] }> {
  const [log] = await db.query<LogPosition & { entries: Entry[] }>(
    `select device_refusal($1, $2) as refusal, epoch, head, trimmed,
       (select coalesce(json_agg(json_build_array(seq, type, subject_id) order by seq), '[]') from events
        where user_id = $1 and seq > $3 and seq <= $3 + ${limits.eventsPerPage}) as entries
     from log_epoch left join user_states on user_id = $1`,
    [viewer.userId, viewer.deviceId, after],
  );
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
  const { db, clock } = context;
  const { epoch, head, trimmed, entries } = await readLog(db, viewer, cursor.seq);
  if (cursor.epoch !== epoch || cursor.seq < trimmed || cursor.seq > head) return readSnapshot(context, viewer);

  const seq = Math.min(head, cursor.seq + limits.eventsPerPage);
  const events = await joinSubjects(context, { db, viewer, now: clock.now() }, entries);
  const pings = withPings ? ((await readPings(context, db, [viewer])).get(viewer.deviceId) ?? []) : undefined;
  return { after: cursor.seq, cursor: { epoch, seq }, events, more: seq < head, pings, now: toTimestamp(clock.now()) };
}
