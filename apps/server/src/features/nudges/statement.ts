import {
  type CallInput,
  limits,
  type ReceiptState,
  type Sealed,
  type ServerErrorCode,
  timings,
  toTimestamp,
} from '@nudge/protocol';
import type { Caller } from '../../feature.ts';
import type { DeviceRefusal } from '../../infra/auth/standing.ts';
import type { Queryable } from '../../infra/db/database.ts';
import { uuidArray } from '../../infra/db/uuid-array.ts';
import type { StatusRow, StatusTimesRow } from './views.ts';

export type StepState = ReceiptState | 'cancelled';

/** A send, or one step of a nudge that was sent before. */
export interface Entry {
  id: string;
  caller: Caller;
  send: CallInput<'send_nudge'> | undefined;
  state: StepState | undefined;
}

export type FirstSend = [status: StatusRow, keys: Sealed['keys'] | null];

/** Each part is a table, column by column. A place is an entry's, counted from 1. */
export interface Result {
  sent:
    | [
        places: number[],
        outcomes: ('accepted' | 'repeat' | ServerErrorCode)[],
        rings: boolean[],
        /** For a repeat, what was stored. Past the urgent limit, when the next may go. */
        details: (FirstSend | string | null)[],
      ]
    | null;
  stepped:
    | [
        places: number[],
        refusals: (DeviceRefusal | null)[],
        /** Null for a nudge that is not the caller's to move on. */
        rings: (boolean | null)[],
        times: StatusTimesRow[],
      ]
    | null;
  logged:
    | [
        places: number[],
        userIds: string[],
        types: ('nudge.received' | 'nudge.sent' | 'nudge.status')[],
        seqs: (number | null)[],
      ]
    | null;
  queued: number;
}

const RING = `${timings.ring} milliseconds`;

const flags = (values: (boolean | undefined)[]): string => `{${values.map((value) => (value ? 't' : 'f')).join()}}`;

export async function applyEntries(db: Queryable, entries: Entry[], now: number): Promise<Result> {
  const steppedIds = entries.filter(({ state }) => state).map(({ id }) => id);
  const hasSends = steppedIds.length < entries.length;
  const [row] = await db.query<{ result: Result }>(
    'select apply_nudge_entries($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14) as result',
    [
      uuidArray(entries.map(({ id }) => id)),
      uuidArray(entries.map(({ caller }) => caller.userId)),
      uuidArray(entries.map(({ caller }) => caller.deviceId)),
      uuidArray(entries.map(({ send }) => send?.recipientId)),
      uuidArray(entries.map(({ send }) => send?.mediaId)),
      steppedIds.length > 0 ? uuidArray(steppedIds) : null,
      // The schemas allow no space or comma in these, and Postgres splits text much faster than it reads an array.
      entries.map(({ send, state }) => send?.kind ?? state).join(' '),
      hasSends ? entries.map(({ send }) => send?.sealed.envelope).join(' ') : null,
      hasSends ? entries.map(({ send }) => send && Object.entries(send.sealed.keys).join()).join(' ') : null,
      flags(entries.map(({ send }) => send?.urgent)),
      flags(entries.map(({ caller }) => caller.scope === 'receipts')),
      toTimestamp(now),
      RING,
      limits.urgentPerPairPerHour,
    ],
  );
  if (!row) throw new Error('The batch gave no result');
  return row.result;
}
