import type { PushPayload } from '@nudge/protocol';
import type { Context } from '../../context.ts';
import type { Caller, EventType } from '../../feature.ts';
import { assertLive } from '../auth/standing.ts';
import { enqueuePushes, PUSH_JOB, type PushOrder } from '../push/queue.ts';
import { type Queryable, sqlStateOf } from './database.ts';

export interface Transaction extends Queryable {
  readonly context: Context;
  /** The clock's time, read once the locks were held. */
  readonly now: number;
  /** Appends to a locked user's log. Its feature's reader turns the subject's id into the event. */
  emit(userId: string, type: EventType, subjectId: string): void;
  /** Queues a push for each device of `payload.to` that has a push address. */
  push(payload: PushPayload, options?: Omit<PushOrder, 'payload'>): void;
  afterCommit(action: () => void): void;
}

export interface Scope {
  /** Is locked too, and refused if the device is no longer signed in. */
  caller?: Caller;
  /**
   * The users whose state or log may change. A function is asked again once its answer is locked, and the
   * transaction starts over if it then names someone new.
   */
  lock?: readonly string[] | ((db: Queryable) => Promise<readonly string[]>);
  /** Uses the connections kept for SOS, which no other work can use up. */
  sos?: boolean;
}

interface Entry {
  userId: string;
  type: EventType;
  subjectId: string;
}

const DEADLOCK = '40P01';
const MOST_TRIES = 8;

class ScopeGrew extends Error {}

async function lockUsers(db: Queryable, { caller, lock = [] }: Scope): Promise<void> {
  const find = async (): Promise<readonly string[]> => (typeof lock === 'function' ? lock(db) : lock);
  const userIds = new Set([...(await find()), ...(caller ? [caller.userId] : [])]);
  if (userIds.size > 0) {
    await db.query('select from user_states where user_id = any($1) order by user_id for no key update', [
      [...userIds],
    ]);
  }
  if (caller) await assertLive(db, caller);
  if ((await find()).some((userId) => !userIds.has(userId))) throw new ScopeGrew();
}

async function appendEvents(db: Queryable, entries: Entry[], now: number): Promise<[string, number][]> {
  if (entries.length === 0) return [];
  const userIds = entries.map((entry) => entry.userId);
  const [row] = await db.query<{ seqs: (number | null)[] }>('select to_json(log_events($1, $2, $3, $4)) as seqs', [
    userIds,
    entries.map((entry) => entry.type),
    entries.map((entry) => entry.subjectId),
    new Date(now),
  ]);
  const heads = new Map<string, number>();
  for (const [place, userId] of userIds.entries()) {
    const seq = row?.seqs[place];
    if (seq) heads.set(userId, seq);
  }
  return [...heads];
}

/**
 * The way to change anything about a user. Users are locked in id order before anything is read, so consent cannot
 * change under `work`. Events and pushes are written with its changes, and sockets are woken after the commit.
 * `work` may run more than once, so anything outside the database belongs in `afterCommit`.
 */
export async function transact<Result>(
  context: Context,
  scope: Scope,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    const actions: (() => void)[] = [];
    try {
      const result = await (scope.sos ? context.sosDb : context.db).atomically(async (db) => {
        await lockUsers(db, scope);
        const entries = new Map<string, Entry>();
        const pushes: PushOrder[] = [];
        const now = context.clock.now();
        const outcome = await work({
          context,
          now,
          query: db.query,
          emit: (userId, type, subjectId) => entries.set(userId + type + subjectId, { userId, type, subjectId }),
          push: (payload, options) => pushes.push({ payload, ...options }),
          afterCommit: (action) => actions.push(action),
        });
        const heads = await appendEvents(db, [...entries.values()], now);
        if (heads.length > 0) actions.push(() => context.hub.announce(heads));
        if ((await enqueuePushes(db, pushes, now)) > 0) actions.push(() => context.scheduler.wake(PUSH_JOB));
        return outcome;
      });
      for (const action of actions) action();
      return result;
    } catch (error) {
      if (tries === MOST_TRIES || !(error instanceof ScopeGrew || sqlStateOf(error) === DEADLOCK)) throw error;
    }
  }
}
