import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { receiptStates } from './schemas.ts';
import { isFurther, mergeStatus, progressOf, shouldRing, withReceipt } from './status.ts';

const RUNS = { seed: 20270106 };
const SENT = { rings: true, createdAt: 0, deliveredAt: null, seenAt: null, ackAt: null, cancelledAt: null };
const receipts = fc.array(fc.constantFrom(...receiptStates));
const after = (states) => states.reduce((status, state, index) => withReceipt(status, state, index + 1), SENT);

test('receipts in any order end at the furthest, and each time is set once and in order', () => {
  fc.assert(
    fc.property(receipts, (states) => {
      const status = after(states);
      expect(progressOf(status)).toBe(receiptStates.findLast((state) => states.includes(state)) ?? 'sent');
      const firstOf = (...implying) => states.findIndex((state) => implying.includes(state)) + 1 || null;
      expect([status.deliveredAt, status.seenAt, status.ackAt]).toEqual([
        firstOf('delivered', 'seen', 'acknowledged'),
        firstOf('seen', 'acknowledged'),
        firstOf('acknowledged'),
      ]);
    }),
    RUNS,
  );
});

test('merging never goes backwards, whichever side is the news', () => {
  fc.assert(
    fc.property(receipts.map(after), receipts.map(after), (one, other) => {
      const merged = progressOf(mergeStatus(one, other));
      expect(merged).toBe(progressOf(mergeStatus(other, one)));
      expect([one, other].some((status) => isFurther(progressOf(status), merged))).toBe(false);
      expect([one, other].map(progressOf)).toContain(merged);
    }),
    RUNS,
  );
});

test('a nudge rings until it is acknowledged or cancelled, or 180 seconds have passed', () => {
  expect([179_999, 180_000].map((now) => shouldRing(after(['seen']), now))).toEqual([true, false]);
  for (const status of [after(['acknowledged']), { ...SENT, cancelledAt: 1 }, { ...SENT, rings: false }]) {
    expect(shouldRing(status, 2)).toBe(false);
  }
});
