/** The stickers that this release can draw. */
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
