import * as z from 'zod';
import { id } from '../wire.ts';

const token = z.string().regex(/^[\w:.+/=-]{1,4096}$/);

export const pushAddress = z.discriminatedUnion('service', [
  z.object({
    service: z.literal('apns'),
    token,
    environment: z.enum(['production', 'sandbox']),
    /** The build has the entitlement and the person allowed critical alerts. */
    critical: z.boolean(),
  }),
  z.object({ service: z.literal('fcm'), token }),
  z.object({ service: z.literal('webpush'), token: z.url().max(2048), p256dh: token, auth: token }),
  /** Delivered over the device's open socket. */
  z.object({ service: z.literal('local'), token }),
]);
export type PushAddress = z.infer<typeof pushAddress>;

export const alertClasses = ['normal', 'urgent', 'sos', 'stop'] as const;
export type AlertClass = (typeof alertClasses)[number];

export const pushSubjects = [
  'nudge',
  'sos',
  'check_in',
  'test',
  'request',
  'accepted',
  'device',
  'signed_out',
] as const;
export type PushSubject = (typeof pushSubjects)[number];

/** All that a push holds: never content or a name. Times are milliseconds by the server's clock. */
export const pushPayload = z.object({
  /** One of `pushSubjects`; a subject from a later release still alerts by its class. */
  subject: z.string(),
  /** The nudge, SOS, check-in or test; for the other subjects, the user or device concerned. */
  id,
  alert: z.enum(alertClasses),
  /** Which ring of this id; 0 for a nudge. A `stop` ends that round and all before it. */
  round: z.int().nonnegative(),
  from: id,
  /** Whose account it is for, so that a phone that changed hands stays quiet. */
  to: id,
  sentAt: z.int(),
  /** When the ringing ends. */
  deadline: z.int(),
});
export type PushPayload = z.infer<typeof pushPayload>;

/** The round of a `stop` for something that will never ring again, such as a resolved SOS. */
export const FINAL_ROUND = 1_000_000;
