import { type CallName, calls, isPagerError, PagerError, parseInput } from '@nudge/protocol';
import type { Context } from '../context.ts';
import type { Caller } from '../feature.ts';
import { assertLive } from './auth/standing.ts';
import { sqlStateOf } from './db/database.ts';
import type { Log } from './log.ts';
import { createFloodGuard } from './rate-limits.ts';

export interface IncomingCall {
  name: string;
  input: unknown;
  caller: Caller | null;
  client: string;
}

/** Every call passes through here, from HTTP and from the socket. It rejects only with a PagerError. */
export type Dispatch = (call: IncomingCall) => Promise<unknown>;

type AnyHandler = (request: Omit<IncomingCall, 'name'> & { context: Context }) => Promise<unknown>;

const DATA_EXCEPTION = '22';

export const isCallName = (name: string): name is CallName => Object.hasOwn(calls, name);

/** These are never rate-limited, and never wait for the connections that other calls use. */
const isSosCall = (name: CallName): boolean => name.endsWith('_sos') || name === 'alert_everyone';

/** What the caller is told about a failure. One that is not a refusal is logged, and stays on the server. */
export function toRefusal(error: unknown, log: Log, call: string): PagerError {
  if (isPagerError(error)) return error;
  log.error('call failed', { call, error });
  return new PagerError(sqlStateOf(error)?.startsWith(DATA_EXCEPTION) ? 'invalid_input' : 'unavailable');
}

export function createDispatch(context: Context): Dispatch {
  const handlers: Record<string, AnyHandler> = Object.assign({}, ...context.features.map((feature) => feature.calls));
  const selfChecked = new Set(context.features.flatMap((feature) => feature.selfCheckedCalls ?? []));
  const countCall = createFloodGuard(context.config.rateLimitFactor);

  async function run({ name, input, caller, client }: IncomingCall): Promise<unknown> {
    if (!isCallName(name)) throw new PagerError('not_found', { message: 'This server has no such call.' });
    try {
      const { auth, input: schema } = calls[name];
      if (auth !== 'none') {
        if (!caller || (caller.scope === 'receipts' && auth !== 'receipts')) throw new PagerError('unauthorized');
        const isSos = isSosCall(name);
        if (!isSos) countCall(caller.deviceId);
        // Nothing is awaited on the way to a self-checked call, so a socket's calls reach the batcher in order.
        if (!selfChecked.has(name)) await assertLive(isSos ? context.sosDb : context.db, caller);
      }
      const handler = handlers[name];
      if (!handler) throw new PagerError('not_configured');
      return await handler({ context, input: parseInput(schema, input), caller, client });
    } catch (error) {
      throw toRefusal(error, context.log, name);
    }
  }

  return (call) => context.pending.track(run(call));
}
