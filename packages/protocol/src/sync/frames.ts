import * as z from 'zod';
import { errorBody } from '../errors.ts';
import { pushPayload } from '../push/schemas.ts';
import { timestamp } from '../wire.ts';
import { cursor, sosPing, syncPage } from './schemas.ts';

export const SOCKET_PATH = '/v1/socket';

export const clientFrame = z.discriminatedUnion('op', [
  /** The first frame, which keeps the token out of the URL. At least one page answers it. */
  z.object({ op: z.literal('join'), token: z.string().max(2048), cursor: cursor.nullable() }),
  /** Any call that needs a device, made as the device that joined. */
  z.object({ op: z.literal('call'), ref: z.int(), name: z.string().max(64), input: z.unknown() }),
  z.object({ op: z.literal('ping') }),
]);
export type ClientFrame = z.infer<typeof clientFrame>;

export const serverFrame = z.discriminatedUnion('op', [
  /** On the channel `user:{id}`. The server sends pages in order until the device has caught up, then live. */
  z.object({ op: z.literal('page'), channel: z.string(), page: syncPage }),
  /** On the channel `sos:{id}`, which the server joins a device to while its user may see that SOS. */
  z.object({ op: z.literal('location'), channel: z.string(), ping: sosPing }),
  z.object({ op: z.literal('reply'), ref: z.int(), output: z.unknown().optional(), error: errorBody.optional() }),
  z.object({ op: z.literal('push'), payload: pushPayload }),
  z.object({ op: z.literal('pong'), now: timestamp }),
  /** Why the server is about to close the socket. */
  z.object({ op: z.literal('bye'), error: errorBody }),
]);
export type ServerFrame = z.infer<typeof serverFrame>;
