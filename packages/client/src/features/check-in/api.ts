import { calls, PagerError, parseInput, timings, toTimestamp, typedSosMessage } from '@nudge/protocol';
import type { CheckInApi } from '../../api.ts';
import { type Core, newId } from '../../core.ts';
import { enqueueCall } from '../../outbox/calls.ts';
import { dequeue, type Handlers } from '../../outbox/jobs.ts';
import { stopRing } from '../ringing/rings.ts';
import { type Answer, sealCheckIn, settleCheckIn } from './events.ts';

function deadlineText(dueAt: number, now: number): string {
  // Refused here because a number far out of range is no date at all. The server holds the other bounds.
  if (dueAt - now <= timings.checkInLongest) return toTimestamp(Math.round(dueAt));
  throw new PagerError('invalid_input', { field: 'dueAt', message: 'A check-in can be up to 7 days away.' });
}

export function checkInApi(core: Core): CheckInApi {
  const { cache, link, session, time } = core;

  const answer = (answerFor: (dueAt: number) => Answer): Promise<void> =>
    cache.write((change) => {
      const { checkIn } = change.docs;
      if (!checkIn) throw new PagerError('not_found', { message: 'No check-in timer is running.' });
      const input = {
        checkInId: checkIn.id,
        dueAt: toTimestamp(checkIn.dueAt),
        answeredAt: toTimestamp(change.now),
        answer: answerFor(checkIn.dueAt),
      };
      // Only one answer counts for a deadline, so the newest takes the place of any that is still waiting.
      dequeue(change, (job) => job.type === 'call' && job.name === 'answer_check_in');
      enqueueCall(change, 'answer_check_in', input);
      change.docs.lastCheckInAnswer = input;
      stopRing(change, checkIn.id, checkIn.round);
    });

  return {
    async start(deadline, typed) {
      const message = parseInput(typedSosMessage, typed);
      const when = 'dueAt' in deadline ? { dueAt: deadlineText(deadline.dueAt, time.now()) } : deadline;
      const checkInId = newId(core);
      const sealed = sealCheckIn(session.sealer, cache.docs, { id: checkInId, message }, time.now());
      await link.call('set_check_in', parseInput(calls.set_check_in.input, { checkInId, when, sealed }));
      await link.pull();
    },
    ok: () => answer(() => ({ type: 'ok' })),
    extend: (byMs) =>
      answer((dueAt) => ({ type: 'extend', until: deadlineText(Math.max(dueAt, time.now()) + byMs, time.now()) })),
    stop: () => answer(() => ({ type: 'stop' })),
  };
}

export function checkInHandlers({ cache, link, session, time }: Core): Handlers<'check_in.reseal'> {
  return {
    'check_in.reseal': {
      async run() {
        const { checkIn } = cache.docs;
        if (checkIn?.message == null) return undefined;
        const sealed = sealCheckIn(
          session.sealer,
          cache.docs,
          { id: checkIn.id, message: checkIn.message },
          time.now(),
        );
        await link.call('reseal_check_in', { checkInId: checkIn.id, sealed });
        return (change) => {
          const { docs } = change;
          if (docs.checkIn?.id !== checkIn.id) return;
          docs.checkIn = { ...docs.checkIn, sealedFor: Object.keys(sealed.keys) };
          settleCheckIn(change);
        };
      },
    },
  };
}
