import * as z from 'zod';
import { pagerId } from '../account/pager-id.ts';
import { deviceKeys, profile } from '../account/schemas.ts';
import { limits } from '../limits.ts';
import { typedText } from '../text.ts';
import { id, timestamp } from '../wire.ts';

/** What you decide about one contact. They learn only `mayRing`. */
export const circleEntry = z.object({
  isFavourite: z.boolean(),
  isEmergency: z.boolean(),
  /** False: their urgent nudges arrive quietly. An SOS always rings. */
  mayRing: z.boolean(),
  /** False: they are left out of your SOS. */
  inSos: z.boolean(),
});
export type CircleEntry = z.infer<typeof circleEntry>;

/** How every connection starts, also after a removal or a block. */
export const NEW_CIRCLE_ENTRY: CircleEntry = { isFavourite: false, isEmergency: false, mayRing: true, inSos: true };

/** The best that any of a contact's devices reported. */
export const ringLevel = z.enum(['rings', 'may_not_ring', 'signed_out', 'hidden']).catch('may_not_ring');
export type RingLevel = z.infer<typeof ringLevel>;

const party = {
  userId: id,
  pagerId,
  /** When the state, as this user sees it, last changed. It never gives away a block by the other side. */
  changedAt: timestamp,
};

/** One user's view of another. Being blocked reads as `removed`, or as `outgoing` after a new request. */
export const connection = z.discriminatedUnion('state', [
  z.object({
    state: z.literal('accepted'),
    ...party,
    profile,
    devices: z.array(deviceKeys),
    entry: circleEntry,
    /** Their `mayRing` for you. */
    letsMeRing: z.boolean(),
    ringLevel,
  }),
  z.object({ state: z.literal('incoming'), ...party, profile }),
  z.object({ state: z.literal('outgoing'), ...party }),
  /** They declined your request. One that you declined, or that was cancelled, reads as `removed`. */
  z.object({ state: z.literal('declined'), ...party, retryAt: timestamp }),
  /** You blocked them. The name is the one that you could see at that time. */
  z.object({ state: z.literal('blocked'), ...party, displayName: z.string().nullable() }),
  z.object({ state: z.literal('removed'), ...party }),
]);
export type Connection = z.infer<typeof connection>;
export type AcceptedConnection = Extract<Connection, { state: 'accepted' }>;

export const reportReasons = ['spam', 'harassment', 'other'] as const;
export type ReportReason = (typeof reportReasons)[number];
export const typedReportNote = typedText(limits.reportNote, 'A note can have up to 300 characters.');
