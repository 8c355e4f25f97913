import type { RingingApi } from '../../api.ts';
import type { Core } from '../../core.ts';
import { enqueueCall } from '../../outbox/calls.ts';
import { coalesced } from '../../tasks.ts';
import { recordReceipts } from '../nudges/changes.ts';
import { startRing, stopRing } from './rings.ts';

export function ringingApi({ cache, link, session, tasks, time }: Core): RingingApi {
  const heardTests = new Set<string>();
  const pull = (): Promise<void> => link.pull().catch((error: unknown) => tasks.report(error));
  // A burst of pushes would otherwise fetch the same backlog once each. What rings never waits for another fetch.
  const pullQuietly = coalesced(pull);
  return {
    acknowledge: ({ id, round }) =>
      cache.writeOrHold(async (change) => {
        const nudge = await change.nudges.find(id);
        if (nudge) recordReceipts(change, [nudge], 'acknowledged');
        else stopRing(change, id, round);
        if (change.docs.incomingSos[id]?.phase === 'active')
          enqueueCall(change, 'confirm_sos', { sosId: id, silencedRound: round });
      }),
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
