import * as z from 'zod';
import { sealedForDevice } from '../sealing/schemas.ts';
import { id, timestamp } from '../wire.ts';

/** A local time of day, kept across daylight saving. */
export const dailyTime = z.object({
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'expected HH:MM'),
  /** An IANA time zone. */
  zone: z.string().regex(/^[\w+/-]{1,64}$/),
});
export type DailyTime = z.infer<typeof dailyTime>;

/** A user has at most one, and only they see it. */
export const checkIn = z.object({
  id,
  dueAt: timestamp,
  daily: dailyTime.nullable(),
  /** When the server rang the user about this deadline; null until then. */
  warnedAt: timestamp.nullable(),
  /** How often it has rung the user, over all its deadlines. */
  round: z.int().nonnegative(),
  sealed: sealedForDevice,
  sealedFor: z.array(id),
});
export type CheckIn = z.infer<typeof checkIn>;
