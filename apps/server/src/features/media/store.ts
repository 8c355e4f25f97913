import { PagerError } from '@nudge/protocol';
import type { Queryable } from '../../infra/db/database.ts';

export interface MediaRow {
  mediaId: string;
  ownerId: string;
  recipientId: string;
  bytes: number;
  isUploaded: boolean;
  isClaimed: boolean;
  isConsented: boolean;
}

export async function readMedia(db: Queryable, mediaId: string): Promise<MediaRow | undefined> {
  const [row] = await db.query<MediaRow>(
    `select id as "mediaId", owner_id as "ownerId", recipient_id as "recipientId", bytes,
       uploaded_at is not null as "isUploaded", nudge_id is not null as "isClaimed",
       exists (
         select from connections c where c.owner_id = m.recipient_id and c.other_id = m.owner_id and state = 'accepted'
       ) as "isConsented"
     from media m where id = $1`,
    [mediaId],
  );
  return row;
}

/** Every refusal is the same, so none tells that a blob exists. */
export async function findDownload(db: Queryable, mediaId: string, userId: string): Promise<MediaRow> {
  const media = await readMedia(db, mediaId);
  if (media?.isClaimed && media.isConsented && [media.ownerId, media.recipientId].includes(userId)) return media;
  throw new PagerError('not_found');
}
