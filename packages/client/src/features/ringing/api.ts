import type { RingingApi } from '../../api.ts';
import type { Core } from '../../core.ts';
import { enqueueCall } from '../../outbox/calls.ts';
import { coalesced } from '../../tasks.ts';
import { enqueueReceipts, recordReceipts } from '../nudges/changes.ts';
import { startRing, stopRing } from './rings.ts';

export function ringingApi({ cache, link, session, tasks, time }: Core): RingingApi {
  const heardTests = new Set<string>();
  const pull = (): Promise<void> => link.pull().catch((error: unknown) => tasks.report(error));
  // A burst of pushes would otherwise fetch the same backlog once each. What rings never waits for another fetch.
  const pullQuietly = coalesced(pull);
  return {
    async acknowledge({ id, round }) {
      try {
        await cache.writeOrHold(async (change) => {
          const nudge = await change.nudges.find(id);
          if (nudge) recordReceipts(change, [nudge], 'acknowledged');
          else stopRing(change, id, round);
          if (change.docs.incomingSos[id]?.phase === 'active')
            enqueueCall(change, 'confirm_sos', { sosId: id, silencedRound: round });
        });
      } catch (error) {
        if (cache.docs.rings[id]?.subject !== 'nudge') throw error;
        // A full disk cannot note it on the nudge, but the ring still has to stop and the sender to know.
        tasks.report(error);
        await cache.writeOrHold((change) => {
          stopRing(change, id, round);
          enqueueReceipts(change, 'acknowledged', [id]);
        });
      }
    },
    async handlePush({ subject, alert, id, round, to, deadline }) {
      if (to !== session.identity?.userId) return;
      if (subject !== 'test') return alert === 'normal' ? pullQuietly() : pull();
      if (alert === 'stop' || heardTests.has(id) || deadline <= time.earliest()) return;
      heardTests.add(id);
      await cache.write((change) =>
        startRing(change, { subject, id, round, sound: 'urgent', fromId: null, content: null, endsAt: deadline }),
      );
    },
  };
}
