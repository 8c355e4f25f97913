import { timingSafeEqual } from 'node:crypto';
import { encodedBytes, id, PagerError, timings } from '@nudge/protocol';
import * as z from 'zod';
import type { Context } from '../../context.ts';

export const MEDIA_ROUTE = '/v1/media/:mediaId';

/** Who may move which blob. It is no proof of consent, which is checked again at each use. */
export interface Link {
  mediaId: string;
  userId: string;
  deviceId: string;
}

type Method = 'GET' | 'PUT';

const signedLink = z.object({
  mediaId: id,
  userId: id,
  deviceId: id,
  expires: z.coerce.number(),
  signature: encodedBytes(32),
});

const sign = (context: Context, method: Method, link: Link, expires: number): string =>
  context
    .hash(JSON.stringify(['media-link', method, link.mediaId, link.userId, link.deviceId, expires]))
    .toString('base64url');

export function createLink(context: Context, method: Method, link: Link): string {
  const expires = context.clock.now() + timings.signedUrlLifetime;
  const { mediaId, userId, deviceId } = link;
  const signature = sign(context, method, link, expires);
  const query = new URLSearchParams({ userId, deviceId, expires: String(expires), signature });
  return `${MEDIA_ROUTE.replace(':mediaId', mediaId)}?${query}`;
}

export function readLink(context: Context, method: Method, request: { params: unknown; query: unknown }): Link {
  const link = signedLink.safeParse(Object.assign({}, request.query, request.params)).data;
  if (!link || !timingSafeEqual(Buffer.from(link.signature), Buffer.from(sign(context, method, link, link.expires)))) {
    throw new PagerError('not_found');
  }
  if (context.clock.now() >= link.expires) throw new PagerError('link_expired');
  return link;
}
