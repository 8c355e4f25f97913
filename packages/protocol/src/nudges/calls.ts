import * as z from 'zod';
import { limits } from '../limits.ts';
import { sealedForPair } from '../sealing/schemas.ts';
import { type Call, id } from '../wire.ts';
import { nudgeKinds, nudgeStatus, receiptStates } from './schemas.ts';

export const nudgeCalls = {
  send_nudge: {
    summary:
      'Sends a nudge, sealed for exactly the current devices of sender and recipient. A repeated id returns its status and counts against no limit.',
    auth: 'device',
    input: z.object({
      id,
      recipientId: id,
      kind: z.enum(nudgeKinds),
      urgent: z.boolean(),
      sealed: sealedForPair,
      mediaId: id.optional(),
    }),
    /** `sealedFor` comes with a repeated id, whose first envelope is the one that stands. */
    output: z.object({ status: nudgeStatus, sealedFor: z.array(id).optional() }),
    errors: ['not_connected', 'devices_changed', 'media_missing', 'conflict', 'too_old', 'quota_exceeded'],
  },
  send_receipts: {
    summary: 'Reports nudges as delivered, seen or acknowledged. Any that are not yours to report are passed over.',
    auth: 'receipts',
    input: z.object({
      receipts: z
        .array(z.object({ nudgeId: id, state: z.enum(receiptStates) }))
        .min(1)
        .max(limits.receiptsPerCall),
    }),
    output: z.object({ applied: z.array(id) }),
    errors: [],
  },
  cancel_nudge: {
    summary: 'Withdraws a nudge that you sent and stops its ringing, unless it is already acknowledged.',
    auth: 'device',
    input: z.object({ nudgeId: id }),
    output: z.object({ status: nudgeStatus }),
    errors: ['not_found'],
  },
} as const satisfies Record<string, Call>;
