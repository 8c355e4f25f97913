import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

export interface ServiceOptions {
  /** The server's clock, where a test moves it. */
  clock?: { now(): number };
}

export interface ServiceRequest {
  method: string;
  path: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

/** `hang` never answers, and `cut` breaks the connection. A body that is not text is sent as JSON. */
export type ServiceReply = { status: number; body?: unknown; headers?: Record<string, string> } | 'hang' | 'cut';

/** What every fake of an outside service offers. */
export interface FakeService {
  url: string;
  /** The settings that point a server at it. */
  env: Record<string, string>;
  /** All that it was sent, refused or not. */
  requests: ServiceRequest[];
  /** Gives these replies, one each, to the next valid requests for a device's token, or for a path. */
  answer(key: string, ...replies: ServiceReply[]): void;
  close(): Promise<void>;
}

export function createScript(): { answer: FakeService['answer']; next(key: string): ServiceReply | undefined } {
  const waiting = new Map<string, ServiceReply[]>();
  return {
    answer: (key, ...replies) => void waiting.set(key, [...(waiting.get(key) ?? []), ...replies]),
    next: (key) => waiting.get(key)?.shift(),
  };
}

export const bodyText = (body: unknown): string => (typeof body === 'string' ? body : (JSON.stringify(body) ?? ''));

export function jsonOf<Shape>(body: Buffer): Shape | undefined {
  try {
    return JSON.parse(body.toString());
  } catch {
    return undefined;
  }
}

export function formOf({ headers, body }: ServiceRequest): Record<string, string | undefined> {
  const isForm = headers['content-type']?.startsWith('application/x-www-form-urlencoded');
  return isForm ? Object.fromEntries(new URLSearchParams(body.toString())) : {};
}

/** A folder for the key files that settings name. */
export async function createKeyFolder(): Promise<{
  write(name: string, text: string | Buffer): Promise<string>;
  remove(): Promise<void>;
}> {
  const folder = await mkdtemp(join(tmpdir(), 'nudge-test-keys-'));
  return {
    write: (name, text) => writeFile(join(folder, name), text).then(() => join(folder, name)),
    remove: () => rm(folder, { recursive: true, force: true }),
  };
}

export async function serveOnLoopback(
  handle: (request: ServiceRequest) => Promise<ServiceReply>,
): Promise<Pick<FakeService, 'url' | 'requests' | 'close'>> {
  const requests: ServiceRequest[] = [];
  const server = createServer(async (incoming, response) => {
    const body = await buffer(incoming).catch(() => null);
    if (!body) return;
    const request = { method: incoming.method ?? '', path: incoming.url ?? '', headers: incoming.headers, body };
    requests.push(request);
    const reply = await handle(request);
    if (reply === 'cut') response.destroy();
    else if (reply !== 'hang') response.writeHead(reply.status, reply.headers).end(bodyText(reply.body));
  });
  // An idle connection that closed just as a push took it would count as a failure.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    async close(): Promise<void> {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
