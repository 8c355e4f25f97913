import * as z from 'zod';
import { limits } from '../limits.ts';
import { sealedForDevice } from '../sealing/schemas.ts';
import { typedText } from '../text.ts';
import { encodedBytes, id, timestamp } from '../wire.ts';

export const nudgeKinds = ['text', 'photo', 'sticker', 'voice'] as const;

export const receiptStates = ['delivered', 'seen', 'acknowledged'] as const;
export type ReceiptState = (typeof receiptStates)[number];

export const typedNudgeText = typedText(limits.nudgeText, 'A nudge can have up to 500 characters.');

const media = { mediaId: id, mediaKey: encodedBytes(32) };
const caption = z.string().default('');

/** What is inside a nudge's envelope. */
export const nudgeBody = z.discriminatedUnion('kind', [
  /** With `answerTo`, it is a quick answer to that nudge and asks for no acknowledgement itself. */
  z.object({ kind: z.literal('text'), text: z.string(), answerTo: id.optional() }),
  z.object({ kind: z.literal('sticker'), text: caption, stickerId: z.string().max(40) }),
  /** A JPEG. */
  z.object({
    kind: z.literal('photo'),
    text: caption,
    ...media,
    width: z.int().positive(),
    height: z.int().positive(),
  }),
  /** AAC-LC in MP4. */
  z.object({ kind: z.literal('voice'), text: caption, ...media, durationMs: z.int().nonnegative() }),
]);
export type NudgeBody = z.infer<typeof nudgeBody>;

/** Each time is set once, by the server's clock. A later step sets the earlier ones too. */
export const nudgeStatus = z.object({
  /** The server's decision: urgent, and the recipient lets the sender ring. */
  rings: z.boolean(),
  createdAt: timestamp,
  deliveredAt: timestamp.nullable(),
  seenAt: timestamp.nullable(),
  ackAt: timestamp.nullable(),
  cancelledAt: timestamp.nullable(),
});
export type NudgeStatus = z.infer<typeof nudgeStatus>;

export const nudge = z.object({
  id,
  senderId: id,
  recipientId: id,
  kind: z.string(),
  urgent: z.boolean(),
  /** Null once the server has dropped the content. */
  sealed: sealedForDevice.nullable(),
  /** The devices that can open it. */
  sealedFor: z.array(id),
  status: nudgeStatus,
});
export type Nudge = z.infer<typeof nudge>;
