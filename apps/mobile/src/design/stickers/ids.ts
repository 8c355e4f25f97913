export const stickerIds = [
  'hello',
  'love',
  'hug',
  'yes',
  'no',
  'call-me',
  'on-my-way',
  'food',
  'coffee',
  'sleep',
  'sorry',
  'party',
] as const;

export type StickerId = (typeof stickerIds)[number];

/** A newer app may send a sticker that this one lacks. */
export function isStickerId(id: string): id is StickerId {
  return stickerIds.some((known) => known === id);
}
