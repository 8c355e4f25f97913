import { randomInt } from 'node:crypto';
import { type CallInput, type CallName, PagerError, SECOND } from '@nudge/protocol';

/** From the first to be shed to the last. */
export type Priority = 'normal_nudge' | 'ordinary' | 'urgent' | 'sos';

const MIB = 1024 * 1024;
/** What a call holds in memory beside its input. */
const CALL_BYTES = 1024;

/** A call is refused when those under way, on the node or of its own client, already hold this many bytes. */
export const ROOM: Record<Priority, { node: number; client: number }> = {
  normal_nudge: { node: 4 * MIB, client: 2 * MIB },
  ordinary: { node: 16 * MIB, client: 2 * MIB },
  urgent: { node: 64 * MIB, client: 4 * MIB },
  sos: { node: Number.POSITIVE_INFINITY, client: 8 * MIB },
};

/** With this many calls under way a node counts as busy, and stays so for a moment. */
export const BUSY = { calls: 64, forMs: 250 };

export const isPressing = (priority: Priority): boolean => priority === 'urgent' || priority === 'sos';

/** These are never rate-limited, and never wait for the connections that other calls use. */
export const isSosCall = (name: CallName): boolean => name.endsWith('_sos') || name === 'alert_everyone';

export function priorityOf(name: CallName, input: unknown): Priority {
  switch (name) {
    case 'send_nudge':
      return (input as CallInput<typeof name>).urgent ? 'urgent' : 'normal_nudge';
    case 'send_receipts':
      return (input as CallInput<typeof name>).receipts.some(({ state }) => state === 'acknowledged')
        ? 'urgent'
        : 'ordinary';
    case 'cancel_nudge':
    case 'refresh_token':
      return 'urgent';
    case 'answer_check_in':
      return 'sos';
    default:
      return isSosCall(name) ? 'sos' : 'ordinary';
  }
}

/** Without a stack trace, which costs more than taking the nudge would, and so would keep a node overloaded. */
function overloaded(retryAfterMs: number): PagerError {
  const { stackTraceLimit } = Error;
  Error.stackTraceLimit = 0;
  const refusal = new PagerError('overloaded', { retryAfterMs });
  Error.stackTraceLimit = stackTraceLimit;
  return refusal;
}

/** The calls that one node has taken and not yet answered. */
export class Load {
  calls = 0;
  bytes = 0;
  readonly #byClient = new Map<string, number>();
  #busyUntil = 0;

  get isBusy(): boolean {
    return performance.now() < this.#busyUntil;
  }

  /** Refuses with `overloaded`, or counts the call until `leave`. */
  enter(priority: Priority, client: string, inputBytes: number): void {
    const room = ROOM[priority];
    const held = this.#byClient.get(client) ?? 0;
    if (this.bytes >= room.node || held >= room.client) {
      // The waits differ, so that those who were refused together do not return together.
      const retryAfterMs = isPressing(priority) ? SECOND : randomInt(2 * SECOND, 6 * SECOND);
      throw overloaded(retryAfterMs);
    }
    this.#byClient.set(client, held + CALL_BYTES + inputBytes);
    this.bytes += CALL_BYTES + inputBytes;
    if (++this.calls >= BUSY.calls) this.#busyUntil = performance.now() + BUSY.forMs;
  }

  leave(client: string, inputBytes: number): void {
    const held = (this.#byClient.get(client) ?? 0) - CALL_BYTES - inputBytes;
    if (held > 0) this.#byClient.set(client, held);
    else this.#byClient.delete(client);
    this.bytes -= CALL_BYTES + inputBytes;
    this.calls--;
  }
}
