import {
  type CallInput,
  type CallName,
  type CallOutput,
  callPath,
  calls,
  type ErrorCode,
  errorBody,
  isPagerError,
  MINUTE,
  PagerError,
  timings,
} from '@nudge/protocol';
import * as z from 'zod';
import type { Exchange, Network } from '../ports.ts';
import { Alarm, type Tasks } from '../tasks.ts';

const UPLOAD_STALL = MINUTE;
const DOWNLOAD_TIMEOUT = 5 * MINUTE;
const SLOW_CALLS: Partial<Record<CallName, number>> = {
  requestCode: 4 * timings.callTimeout,
  sync: 3 * timings.callTimeout,
};

const errorReply = z.object({ error: errorBody });

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Only our server's own error counts as its word. A proxy's page or a captive portal is an outage. */
function failureOf(status: number, body: string): PagerError {
  const reply = errorReply.safeParse(parseJson(body));
  if (reply.success) return PagerError.from(reply.data.error);
  return new PagerError(status === 413 ? 'too_large' : 'offline');
}

export function outputOf<Name extends CallName>(name: Name, output: unknown): CallOutput<Name> {
  const parsed = calls[name].output.safeParse(output);
  if (!parsed.success) throw new PagerError('offline');
  return parsed.data as CallOutput<Name>;
}

const TEMPORARY: ErrorCode[] = ['offline', 'overloaded', 'unavailable', 'rate_limited', 'link_expired', 'suspended'];

/** Whether trying again later can help. A fault of our own counts too, since dropping the work would lose it. */
export function isTemporary(error: unknown): boolean {
  return !isPagerError(error) || TEMPORARY.includes(error.code) || error.status === 401;
}

/** Single exchanges with a server, each with its time limit. */
export class Http {
  readonly #network: Network;
  readonly #tasks: Tasks;

  constructor(network: Network, tasks: Tasks) {
    this.#network = network;
    this.#tasks = tasks;
  }

  async call<Name extends CallName>(
    serverUrl: string,
    name: Name,
    input: CallInput<Name>,
    token: string | null = null,
  ): Promise<CallOutput<Name>> {
    const start = (): Exchange<string> => this.#network.post(serverUrl + callPath(name), JSON.stringify(input), token);
    const { status, body } = await this.#within(SLOW_CALLS[name] ?? timings.callTimeout, start);
    if (status !== 200) throw failureOf(status, body);
    return outputOf(name, parseJson(body));
  }

  async upload(url: string, bytes: Uint8Array, onProgress: (fraction: number) => void): Promise<void> {
    const { status, body } = await this.#within(UPLOAD_STALL, (extend) =>
      this.#network.upload(url, bytes, (fraction) => {
        extend();
        onProgress(fraction);
      }),
    );
    if (status >= 300) throw failureOf(status, body);
  }

  async download(url: string): Promise<Uint8Array> {
    const { status, body } = await this.#within(DOWNLOAD_TIMEOUT, () => this.#network.download(url));
    if (status !== 200) throw new PagerError(status === 404 ? 'not_found' : 'offline');
    return body;
  }

  #within<Body>(limitMs: number, start: (extend: () => void) => Exchange<Body>): Exchange<Body>['reply'] {
    if (this.#tasks.closed) return Promise.reject(new PagerError('offline'));
    const limit = new Alarm(this.#tasks);
    let giveUp = (): void => undefined;
    const forget = this.#tasks.onClose(() => giveUp());
    return new Promise<Awaited<Exchange<Body>['reply']>>((resolve, reject) => {
      const exchange = start(() => {
        if (limit.isSet) limit.set(limitMs, giveUp);
      });
      giveUp = (): void => {
        reject(new PagerError('offline'));
        exchange.abort();
      };
      limit.set(limitMs, giveUp);
      exchange.reply.then(resolve, () => reject(new PagerError('offline')));
    }).finally(() => {
      limit.clear();
      forget();
    });
  }
}
