import * as z from 'zod';
import { limits } from '../limits.ts';
import { envelopeText, sealedForCircle, sealedForPair } from '../sealing/schemas.ts';
import { type Call, id, nothing, timestamp } from '../wire.ts';

/** `writtenAt` orders updates: the server keeps the newest. */
const update = z.object({ sosId: id, sealed: sealedForCircle, writtenAt: timestamp });

export const sosCalls = {
  start_sos: {
    summary:
      'Starts an SOS, replacing any active one. It is never rate-limited or refused for its device list. A repeated or already resolved id changes nothing.',
    auth: 'device',
    input: update.extend({
      /** Contacts whose block, removal or leaving out has not reached the server yet. They are left out now. */
      leftOut: z.array(id).max(limits.contactsPerUser).optional(),
    }),
    output: nothing,
    errors: ['conflict'],
  },
  update_sos: {
    summary: 'Sends the message and newest position of your SOS. Nothing is stored unless it is active.',
    auth: 'device',
    input: update,
    output: z.object({ active: z.boolean() }),
    errors: [],
  },
  alert_everyone: {
    summary: 'Alerts the rest of the circle now, whoever is responding.',
    auth: 'device',
    input: z.object({ sosId: id }),
    output: nothing,
    errors: ['not_found'],
  },
  resolve_sos: {
    summary: '"I\'m safe". An id that the server has not seen is kept, so that its delayed start alerts nobody.',
    auth: 'device',
    input: z.object({ sosId: id, safe: envelopeText }),
    output: nothing,
    errors: ['conflict'],
  },
  confirm_sos: {
    summary:
      'Says that this device has alerted for an SOS, and which round was acknowledged, if any. Never Responding.',
    auth: 'receipts',
    input: z.object({ sosId: id, silencedRound: z.int32().nonnegative().optional() }),
    output: nothing,
    errors: ['not_found'],
  },
  respond_sos: {
    summary: 'Responding, or "I can\'t help after all". It changes nothing once the SOS has ended.',
    auth: 'device',
    input: z.object({ sosId: id, responding: z.boolean(), response: sealedForPair.optional() }),
    output: nothing,
    errors: ['not_found'],
  },
} as const satisfies Record<string, Call>;
