import { randomBytes, randomUUID } from 'node:crypto';
import { createScript, type FakeService, jsonOf, type ServiceReply, serveOnLoopback } from './service.ts';

const KINDS = ['trace', 'trace_chain', 'message', 'crash_report'];

export interface RollbarItem {
  environment?: string;
  body?: { trace?: { exception?: { class?: string }; frames?: { filename?: string }[] } };
}

export interface FakeRollbar extends FakeService {
  /** What it accepted. */
  items: RollbarItem[];
}

const refuse = (status: number, message: string): ServiceReply => ({ status, body: { err: 1, message } });

function isValid({ environment, body = {} }: RollbarItem): boolean {
  if (!environment || KINDS.filter((kind) => kind in body).length !== 1) return false;
  return !body.trace || Boolean(body.trace.exception?.class && body.trace.frames?.every((frame) => frame.filename));
}

/** Rollbar's item API. */
export async function startFakeRollbar(): Promise<FakeRollbar> {
  const token = randomBytes(16).toString('hex');
  const script = createScript();
  const items: RollbarItem[] = [];
  const server = await serveOnLoopback(async ({ method, path, headers, body }): Promise<ServiceReply> => {
    if (method !== 'POST' || path !== '/api/1/item/') return refuse(404, 'Not found');
    if (headers['x-rollbar-access-token'] !== token) return refuse(403, 'Invalid access token');
    if (body.length > 512 * 1024) return refuse(413, 'Too large');
    const item = jsonOf<{ data?: RollbarItem }>(body)?.data;
    if (!item) return refuse(400, 'No data');
    if (!isValid(item)) return refuse(422, 'Invalid format');
    const scripted = script.next(path);
    if (!scripted) items.push(item);
    return scripted ?? { status: 200, body: { err: 0, result: { uuid: randomUUID() } } };
  });
  return {
    ...server,
    env: { NUDGE_ROLLBAR_URL: server.url, NUDGE_ROLLBAR_TOKEN: token },
    items,
    answer: script.answer,
  };
}
