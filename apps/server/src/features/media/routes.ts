import type { Readable } from 'node:stream';
import { PagerError } from '@nudge/protocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../../context.ts';
import { perContext } from '../../feature.ts';
import { assertLive } from '../../infra/auth/standing.ts';
import { MEDIA_DELETIONS } from './jobs.ts';
import { MEDIA_ROUTE, readLink } from './links.ts';
import { findDownload, type MediaRow, readMedia } from './store.ts';

const wrongSize = (): PagerError =>
  new PagerError('invalid_input', { message: 'The upload does not have the size that was declared.' });

/** The last chunk is held back until the body has ended, so that no store takes a longer body for whole. */
async function* exactly(bytes: number, body: Readable): AsyncGenerator<Uint8Array> {
  let received = 0;
  let last: Uint8Array | undefined;
  try {
    // The request outlives a failed write, so that the refusal reaches the device.
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      received += chunk.length;
      if (received > bytes) break;
      if (received === bytes) last = chunk;
      else yield chunk;
    }
  } catch {
    // The device went away, which is no fault of the server's.
    throw wrongSize();
  }
  if (!last || received !== bytes) throw wrongSize();
  yield last;
}

const uploadsUnderWay = perContext(() => new Map<string, Readable>());

/** A new try ends the one before it, so that one link cannot fill the disk with unfinished copies. */
async function storeNewest(context: Context, media: MediaRow, body: Readable): Promise<void> {
  const uploads = uploadsUnderWay(context);
  uploads.get(media.mediaId)?.destroy();
  uploads.set(media.mediaId, body);
  try {
    await context.mediaStore.write(media, exactly(media.bytes, body), media.bytes);
  } finally {
    if (uploads.get(media.mediaId) === body) uploads.delete(media.mediaId);
  }
}

async function receive(context: Context, request: FastifyRequest): Promise<void> {
  const { db, clock } = context;
  const link = readLink(context, 'PUT', request);
  await assertLive(db, link);
  const media = await readMedia(db, link.mediaId);
  if (media?.ownerId !== link.userId) throw new PagerError('not_found');
  if (!media.isConsented) throw new PagerError('not_connected');
  if (Number(request.headers['content-length'] ?? media.bytes) !== media.bytes) throw wrongSize();
  // A repeat after a lost reply succeeds, and changes nothing.
  if (media.isUploaded) return;

  await storeNewest(context, media, request.raw);
  const stored = await db.query(
    'update media set uploaded_at = coalesce(uploaded_at, $3) where id = $1 and owner_id = $2 returning 1',
    [media.mediaId, media.ownerId, new Date(clock.now())],
  );
  if (stored.length > 0) return;
  // One of the two accounts was deleted meanwhile.
  await db.query('insert into media_deletions (owner_id, media_id) values ($1, $2)', [media.ownerId, media.mediaId]);
  context.scheduler.wake(MEDIA_DELETIONS);
  throw new PagerError('not_found');
}

export function mediaRoutes(app: FastifyInstance, context: Context): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  app.put(MEDIA_ROUTE, async (request, reply) => {
    await receive(context, request).finally(() => request.raw.resume());
    return reply.code(204).send();
  });

  app.get(MEDIA_ROUTE, { exposeHeadRoute: false }, async (request, reply) => {
    const link = readLink(context, 'GET', request);
    await assertLive(context.db, link);
    const media = await findDownload(context.db, link.mediaId, link.userId);
    const blob = await context.mediaStore.read(media);
    if (!blob) throw new PagerError('not_found');
    return reply
      .headers({ 'content-length': media.bytes, 'cache-control': 'no-store' })
      .type('application/octet-stream')
      .send(blob);
  });
}
