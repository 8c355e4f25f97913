import type { CallInput, CallName, CallOutput, calls, ServerInfo, SosPing, SyncEvent } from '@nudge/protocol';
import type { FastifyInstance } from 'fastify';
import type { Context } from './context.ts';
import type { Queryable } from './infra/db/database.ts';
import type { Transaction } from './infra/db/transaction.ts';
import type { Job } from './infra/scheduler/scheduler.ts';

/** The device that something is read for: it gets its own key to each envelope. */
export interface Viewer {
  userId: string;
  deviceId: string;
}

export interface Caller extends Viewer {
  /** `receipts` when it came with the receipt token that native code holds. */
  scope: 'device' | 'receipts';
}

export interface CallRequest<Name extends CallName> {
  context: Context;
  /** Already checked against the call's schema. */
  input: CallInput<Name>;
  /** Was signed in when the call arrived. A write checks again, by passing it to `transact`. */
  caller: (typeof calls)[Name]['auth'] extends 'none' ? null : Caller;
  /** The client's network address, for rate limits only. Empty on the socket. */
  client: string;
}

export type Handler<Name extends CallName> = (request: CallRequest<Name>) => Promise<CallOutput<Name>>;
export type Handlers = { [Name in CallName]?: Handler<Name> };
export type EventType = SyncEvent['type'];

export interface Reading {
  db: Queryable;
  viewer: Viewer;
  now: number;
}

/** Each subject as it stands, by id. One that is gone, or is not the viewer's to see, is left out. */
export type EventReader = (reading: Reading, subjectIds: string[]) => Promise<Map<string, SyncEvent>>;

/** All the ways in which a feature joins the server. `features/index.ts` lists them. */
export interface Feature {
  calls?: Handlers;
  /** Calls whose handler finds out by itself, in its one statement, whether the device is still signed in. */
  selfCheckedCalls?: readonly CallName[];
  events?: Partial<Record<EventType, EventReader>>;
  snapshot?(reading: Reading): Promise<SyncEvent[]>;
  /** The pings that each viewer may see, by device id. It is asked for many at once when sockets join. */
  pings?(db: Queryable, viewers: Viewer[]): Promise<Map<string, SosPing[]>>;
  serverInfo?(context: Context): Partial<ServerInfo> | Promise<Partial<ServerInfo>>;
  jobs?(context: Context): Job[];
  /** Routes that are not calls, in a Fastify scope of their own. */
  routes?(app: FastifyInstance, context: Context): void;

  /** Two users accepted each other. Both are locked. */
  onConnected?(tx: Transaction, userId: string, otherId: string): Promise<void>;
  /** A user's accepted connections with these others ended, by removal, block or deletion. All of them are locked. */
  onConnectionsEnded?(tx: Transaction, userId: string, otherIds: string[]): Promise<void>;
  /** A user changed their settings for a contact. Both are locked. */
  onEntryChanged?(tx: Transaction, userId: string, otherId: string): Promise<void>;
  /** A device was added or signed out, or its push address changed. The user and their contacts are locked. */
  onDevicesChanged?(tx: Transaction, userId: string): Promise<void>;
  /** Runs before the user's row goes, for what no cascade does. Their whole circle is locked, so it has to be short. */
  onUserDeleted?(tx: Transaction, userId: string): Promise<void>;
  /** The ids of what goes with the user's row, and is the subject of other people's events. */
  subjectsOf?(db: Queryable, userId: string): Promise<string[]>;
  /** Runs after the user's row has gone, with nobody locked. Returns the ids that events had for what it deleted. */
  deleteHistory?(db: Queryable, userId: string, otherIds: string[]): Promise<string[]>;
}

/** State that a feature keeps for as long as its server runs, made on first use. */
export function perContext<State>(make: (context: Context) => State): (context: Context) => State {
  const states = new WeakMap<Context, State>();
  return (context) => {
    if (!states.has(context)) states.set(context, make(context));
    return states.get(context) as State;
  };
}
