import { type CallInput, calls, parseInput } from '@nudge/protocol';
import type { Change } from '../cache/cache.ts';
import type { Core } from '../core.ts';
import { enqueue, type Handlers, type QueuedCall, type QueuedCallName } from './jobs.ts';

/** Checks the input now, so that the person hears of a fault while they can still mend it. */
export function enqueueCall<Name extends QueuedCallName>(change: Change, name: Name, input: CallInput<Name>): void {
  enqueue(change, { type: 'call', name, input: parseInput(calls[name].input, input) } as QueuedCall);
}

export async function queueCall<Name extends QueuedCallName>(
  core: Core,
  name: Name,
  input: CallInput<Name>,
): Promise<void> {
  core.session.require();
  await core.cache.write((change) => enqueueCall(change, name, input));
}

const LEAVES_NO_EVENT = new Set<QueuedCallName>(['confirm_sos', 'update_device', 'report_user']);

export function callHandlers({ link }: Core): Handlers<'call'> {
  return {
    call: {
      async run({ name, input }) {
        await link.call(name, input);
        // The screen shows a queued change from its job, so the job stays until the server's own word has arrived.
        if (!LEAVES_NO_EVENT.has(name)) await link.pull();
        return undefined;
      },
      refused({ name }, error, { journal }) {
        if (name !== 'confirm_sos') journal.push({ type: 'refused', error });
      },
    },
  };
}
