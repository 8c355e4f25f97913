import { randomUUID } from 'node:crypto';
import { limits, PagerError } from '@nudge/protocol';
import type { Feature, Handler } from '../../feature.ts';
import { transact } from '../../infra/db/transaction.ts';
import { announceProfile } from '../account/index.ts';
import { watcherIds } from '../circle/index.ts';
import { stripJpeg } from './jpeg.ts';

function readPicture(base64: string): Buffer {
  const picture = stripJpeg(Buffer.from(base64, 'base64'));
  if (!picture) throw new PagerError('invalid_input', { field: 'jpeg', message: 'That picture is not a whole JPEG.' });
  if (Math.max(picture.width, picture.height) > limits.avatarEdge) {
    const message = `A profile picture can be up to ${limits.avatarEdge} pixels wide and high.`;
    throw new PagerError('invalid_input', { field: 'jpeg', message });
  }
  return picture.bytes;
}

const setAvatar: Handler<'set_avatar'> = async ({ context, caller, input }) => {
  const { userId } = caller;
  const jpeg = input.jpeg === null ? null : readPicture(input.jpeg);
  await transact(context, { caller, lock: (db) => watcherIds(db, userId) }, async (tx) => {
    const avatarId = jpeg && randomUUID();
    await tx.query('delete from avatars where user_id = $1', [userId]);
    if (jpeg) await tx.query('insert into avatars values ($1, $2, $3)', [userId, avatarId, jpeg]);
    await tx.query('update users set avatar_id = $2 where id = $1', [userId, avatarId]);
    await announceProfile(tx, userId);
  });
  return {};
};

const getAvatar: Handler<'get_avatar'> = async ({ context: { db }, caller, input }) => {
  const [avatar] = await db.query<{ user_id: string; jpeg: Buffer }>(
    'select user_id, jpeg from avatars where id = $1',
    [input.avatarId],
  );
  if (!avatar || ![avatar.user_id, ...(await watcherIds(db, avatar.user_id))].includes(caller.userId)) {
    throw new PagerError('not_found');
  }
  return { jpeg: avatar.jpeg.toString('base64') };
};

export const avatars: Feature = { calls: { set_avatar: setAvatar, get_avatar: getAvatar } };
