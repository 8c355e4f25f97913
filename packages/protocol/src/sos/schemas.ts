import * as z from 'zod';
import { limits } from '../limits.ts';
import { sealedForDevice } from '../sealing/schemas.ts';
import { typedText } from '../text.ts';
import { id, timestamp } from '../wire.ts';

export const typedSosMessage = typedText(limits.sosMessage, 'An SOS message can have up to 200 characters.');

/** For someone who has typed none and saved no preset. */
export const DEFAULT_SOS_MESSAGE = 'I need help. Please call me or come to me.';

export const position = z
  .object({
    latitude: z.number().min(-90).max(90),
    longitude: z.number().min(-180).max(180),
    accuracyM: z.number().nonnegative().nullable(),
    /** When the fix was taken, in milliseconds by the server's clock. */
    takenAt: z.int(),
  })
  // Either coordinate may be 0. Both, with no accuracy, is what a receiver without a fix reports.
  .refine((fix) => fix.latitude !== 0 || fix.longitude !== 0 || Boolean(fix.accuracyM));
export type Position = z.infer<typeof position>;

/** Inside an `sos` or `check-in` envelope. Each holds all that a recipient needs. */
export const sosBody = z.object({ message: z.string(), position: position.nullable().catch(null) });

/** Inside an `sos-response` envelope. */
export const sosResponseBody = z.object({ etaMinutes: z.int().positive() });

/** Inside a `preset` envelope. */
export const presetBody = z.object({ message: z.string() });

export const sosTier = z.enum(['emergency', 'circle']);
export type SosTier = z.infer<typeof sosTier>;

/** The newest sealed update. Until the sender of a missed check-in sends one, it is the check-in's own envelope. */
export const sosUpdate = z.object({ ...sealedForDevice.shape, type: z.enum(['sos', 'check-in']) });
export type SosUpdate = z.infer<typeof sosUpdate>;

const shared = {
  id,
  senderId: id,
  /**
   * `replaced` never means safe. The sender started a new SOS, which carries on from this one, or this one ended for
   * the reader when the two parted.
   */
  state: z.enum(['active', 'resolved', 'replaced']),
  startedAt: timestamp,
  endedAt: timestamp.nullable(),
  /** The check-in whose deadline raised it. */
  checkInId: id.nullable(),
  /** Null once it is no longer active. */
  update: sosUpdate.nullable(),
  /** The sender's signed "I'm safe". */
  safe: z.string().nullable(),
};

export const sosRecipient = z.object({
  userId: id,
  tier: sosTier,
  alertedAt: timestamp.nullable(),
  /** When one of their devices confirmed that it has the SOS. */
  deliveredAt: timestamp.nullable(),
  respondedAt: timestamp.nullable(),
  /** False when none of their devices has a live push address or was connected just now. */
  reachable: z.boolean(),
  /** An `sos-response` envelope. */
  response: sealedForDevice.nullable(),
});

export const sos = z.discriminatedUnion('role', [
  z.object({
    role: z.literal('sender'),
    ...shared,
    /** Everyone who is or may be alerted. */
    recipients: z.array(sosRecipient),
    nextAlertAt: timestamp.nullable(),
  }),
  z.object({
    role: z.literal('recipient'),
    ...shared,
    /** How often this recipient was rung for it; 0 for someone carried over from the SOS that it replaced. */
    round: z.int().nonnegative(),
    rungAt: timestamp,
    /** The newest round that this recipient acknowledged, on any of their devices. */
    silencedRound: z.int().nonnegative(),
    responding: z.boolean(),
    /** The others who are responding. A name is null where a block stands between the two. */
    responders: z.array(z.object({ displayName: z.string().nullable(), respondedAt: timestamp })),
  }),
]);
export type Sos = z.infer<typeof sos>;
export type SentSos = Extract<Sos, { role: 'sender' }>;
export type ReceivedSos = Extract<Sos, { role: 'recipient' }>;
