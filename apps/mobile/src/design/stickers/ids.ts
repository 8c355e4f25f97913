import { stickerIds } from '@nudge/protocol';

export { stickerIds };

export type StickerId = (typeof stickerIds)[number];

/** A newer app may send a sticker that this one lacks. */
export function isStickerId(id: string): id is StickerId {
  return stickerIds.some((known) => known === id);
}
