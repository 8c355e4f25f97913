import { randomUUID } from 'node:crypto';
import { HOUR, type PushAddress, timings, toTimestamp } from '@nudge/protocol';
import type { Context } from '../../context.ts';
import type { Feature, Handler, Viewer } from '../../feature.ts';
import { transact } from '../../infra/db/transaction.ts';
import { createPushWorker } from '../../infra/push/worker.ts';
import { announceToContacts, readRingLevel, withContacts } from '../circle/index.ts';

const TEST_RINGS = { name: 'test-rings', most: 30, perMs: HOUR };

/** The device can no longer be woken. Its contacts see that, and so does the sender of an SOS. */
function dropAddress(context: Context, { userId, deviceId }: Viewer, { token }: PushAddress): Promise<void> {
  return transact(context, { lock: (db) => withContacts(db, [userId]) }, async (tx) => {
    const levelBefore = await readRingLevel(tx, userId);
    const dropped = await tx.query(
      `update devices set push = null, ring_level = 'may_not_ring' where id = $1 and push ->> 'token' = $2 returning 1`,
      [deviceId, token],
    );
    if (dropped.length === 0) return;
    await tx.query('delete from pushes where device_id = $1', [deviceId]);
    if ((await readRingLevel(tx, userId)) !== levelBefore) await announceToContacts(tx, userId);
    for (const feature of context.features) await feature.onDevicesChanged?.(tx, userId);
  });
}

const testPager: Handler<'test_pager'> = ({ context, caller }) =>
  transact(context, { caller }, async (tx) => {
    const { userId, deviceId } = caller;
    await context.rateLimits.take(TEST_RINGS, userId, tx);
    // A second tap moves the ring rather than adding one.
    await tx.query(`delete from pushes where device_id = $1 and payload ->> 'subject' = 'test'`, [deviceId]);
    const dueAt = tx.now + timings.testRingAfter;
    const times = { sentAt: dueAt, deadline: dueAt + timings.ring };
    tx.push(
      { subject: 'test', id: randomUUID(), alert: 'urgent', round: 0, from: userId, to: userId, ...times },
      { deviceId, dueAt },
    );
    return { ringsAt: toTimestamp(dueAt) };
  });

export const push: Feature = {
  calls: { test_pager: testPager },
  jobs: (context) => [createPushWorker(context, (device, address) => dropAddress(context, device, address))],
  serverInfo: ({ config, webPushKey }) => ({
    push: {
      apnsTopic: config.apnsKey && config.appleBundleId,
      fcmProject: config.fcmAccount?.project_id ?? null,
      webPushKey,
    },
  }),
};
