import { type CallName, calls, isPagerError, PagerError, parseInput } from '@nudge/protocol';
import * as z from 'zod';
import type { Context } from '../context.ts';
import type { Caller } from '../feature.ts';
import { assertLive } from './auth/standing.ts';
import { sqlStateOf } from './db/database.ts';
import type { Log } from './log.ts';
import { isSosCall, type Priority, priorityOf } from './overload.ts';
import { createFloodGuard } from './rate-limits.ts';

export interface IncomingCall {
  name: string;
  input: unknown;
  /** Of the body or frame that carried it. */
  bytes: number;
  caller: Caller | null;
  client: string;
}

/** Every call passes through here, from HTTP and from the socket. It rejects only with a PagerError. */
export type Dispatch = (call: IncomingCall) => Promise<unknown>;

type AnyHandler = (request: Omit<IncomingCall, 'name' | 'bytes'> & { context: Context }) => Promise<unknown>;

const DATA_EXCEPTION = '22';

export const isCallName = (name: string): name is CallName => Object.hasOwn(calls, name);

/** What the caller is told about a failure. One that is not a refusal is logged, and stays on the server. */
export function toRefusal(error: unknown, log: Log, call: string): PagerError {
  if (isPagerError(error)) return error;
  log.error('call failed', { call, error });
  return new PagerError(sqlStateOf(error)?.startsWith(DATA_EXCEPTION) ? 'invalid_input' : 'unavailable');
}

export function createDispatch(context: Context): Dispatch {
  const handlers: Record<string, AnyHandler> = Object.assign({}, ...context.features.map((feature) => feature.calls));
  const selfChecked = new Set(context.features.flatMap((feature) => feature.selfCheckedCalls ?? []));
  // The same rules as generated code, for the calls of the hot path.
  const compiled = new Map([...selfChecked].map((name) => [name, z.compile(calls[name].input)]));
  const countCall = createFloodGuard(context.config.rateLimitFactor);
  const { load, metrics } = context;

  async function run({ name, input: raw, bytes, caller, client }: IncomingCall): Promise<unknown> {
    if (!isCallName(name)) throw new PagerError('not_found', { message: 'This server has no such call.' });
    const startedAt = metrics ? performance.now() : 0;
    const source = caller?.deviceId ?? client;
    let admittedAs: Priority | undefined;
    let outcome = 'ok';
    try {
      const { auth, input: schema } = calls[name];
      const isSos = isSosCall(name);
      if (auth !== 'none') {
        if (!caller || (caller.scope === 'receipts' && auth !== 'receipts')) throw new PagerError('unauthorized');
        if (!isSos) countCall(caller.deviceId);
      }
      const input = parseInput(compiled.get(name) ?? schema, raw);
      const priority = priorityOf(name, input);
      load.enter(priority, source, bytes);
      admittedAs = priority;
      // Nothing is awaited on the way to a self-checked call, so a socket's calls reach the batcher in order.
      if (caller && !selfChecked.has(name)) await assertLive(priority === 'sos' ? context.sosDb : context.db, caller);
      const handler = handlers[name];
      if (!handler) throw new PagerError('not_configured');
      return await handler({ context, input, caller, client });
    } catch (error) {
      const refusal = toRefusal(error, context.log, name);
      outcome = refusal.code;
      throw refusal;
    } finally {
      metrics?.called(name, outcome);
      if (admittedAs) {
        load.leave(source, bytes);
        metrics?.answered(admittedAs, performance.now() - startedAt);
      }
    }
  }

  return (call) => context.pending.track(run(call));
}
