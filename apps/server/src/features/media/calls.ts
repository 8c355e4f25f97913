import { PagerError } from '@nudge/protocol';
import type { Handler } from '../../feature.ts';
import { type Transaction, transact } from '../../infra/db/transaction.ts';
import { contactIds } from '../circle/index.ts';
import { createLink } from './links.ts';
import { findDownload, readMedia } from './store.ts';

const MEGABYTE = 1_000_000;
/** What the smallest file takes on a disk, so that the quota bounds their number too. */
const BLOCK_BYTES = 4096;

async function assertRoom(tx: Transaction, ownerId: string, bytes: number): Promise<void> {
  const [held] = await tx.query<{ bytes: number | null }>(
    'select sum(greatest(bytes, $2)) as bytes from media where owner_id = $1',
    [ownerId, BLOCK_BYTES],
  );
  if ((held?.bytes ?? 0) + bytes > tx.context.config.mediaQuotaMb * MEGABYTE) throw new PagerError('quota_exceeded');
}

export const createUpload: Handler<'create_upload'> = ({ context, caller, input: { mediaId, recipientId, bytes } }) =>
  transact(context, { caller, lock: [recipientId] }, async (tx) => {
    if (!(await contactIds(tx, caller.userId)).includes(recipientId)) throw new PagerError('not_connected');
    // Asking again starts the time to the sweep anew.
    const renewed = await tx.query(
      `update media set created_at = $5 where (id, owner_id, recipient_id, bytes) = ($1, $2, $3, $4) returning 1`,
      [mediaId, caller.userId, recipientId, bytes, new Date(tx.now)],
    );
    if (renewed.length === 0) {
      // The deletion of a swept upload would take the new one with it.
      const leaving = await tx.query('select from media_deletions where media_id = $1', [mediaId]);
      if (leaving.length > 0) throw new PagerError('unavailable');
      await assertRoom(tx, caller.userId, bytes);
      const added = await tx.query(
        `insert into media (id, owner_id, recipient_id, bytes, created_at) values ($1, $2, $3, $4, $5)
         on conflict do nothing returning 1`,
        [mediaId, caller.userId, recipientId, bytes, new Date(tx.now)],
      );
      if (added.length === 0) throw new PagerError('conflict');
    }
    const media = await readMedia(tx, mediaId);
    return { url: media?.isUploaded ? null : createLink(context, 'PUT', { ...caller, mediaId }) };
  });

export const createDownload: Handler<'create_download'> = async ({ context, caller, input: { mediaId } }) => {
  await findDownload(context.db, mediaId, caller.userId);
  return { url: createLink(context, 'GET', { ...caller, mediaId }) };
};
