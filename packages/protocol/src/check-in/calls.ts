import * as z from 'zod';
import { sealedForCircle } from '../sealing/schemas.ts';
import { type Call, id, nothing, timestamp } from '../wire.ts';
import { dailyTime } from './schemas.ts';

export const checkInCalls = {
  set_check_in: {
    summary: 'Sets the check-in timer, replacing any other. At its deadline the server raises an SOS.',
    auth: 'device',
    input: z.object({
      checkInId: id,
      when: z.union([z.object({ dueAt: timestamp }), z.object({ daily: dailyTime })]),
      sealed: sealedForCircle,
    }),
    output: nothing,
    errors: ['conflict'],
  },
  reseal_check_in: {
    summary: "Replaces the timer's envelope after the circle changed.",
    auth: 'device',
    input: z.object({ checkInId: id, sealed: sealedForCircle }),
    output: nothing,
    errors: ['not_found'],
  },
  answer_check_in: {
    summary:
      '`ok` ends the timer or moves a daily one to its next day, `extend` moves the deadline, and `stop` ends any timer. `ok` and `extend` count only while the deadline is still `dueAt`, or if they were given after the extension that moved it, so a repeat changes nothing.',
    auth: 'device',
    input: z.object({
      checkInId: id,
      dueAt: timestamp,
      answeredAt: timestamp.optional(),
      answer: z.discriminatedUnion('type', [
        z.object({ type: z.literal('ok') }),
        z.object({ type: z.literal('stop') }),
        z.object({ type: z.literal('extend'), until: timestamp }),
      ]),
    }),
    output: nothing,
    errors: [],
  },
} as const satisfies Record<string, Call>;
