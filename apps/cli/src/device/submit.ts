import type { Engine, NudgeView } from '@nudge/client';
import { type ErrorBody, PagerError } from '@nudge/protocol';
import { reachesByPrinting } from '../show/nudges.ts';
import { notDoneYet } from '../terminal/failure.ts';
import { type Device, requireSignIn } from './open.ts';

export const STILL_QUEUED = 'It waits in the outbox: the next command sends it, and so does "nudge watch".';

/** Queues a change and sends it. It fails with the server's refusal, or as not done yet, saying `meanwhile`. */
export async function submit(
  { engine, online }: Device,
  change: () => Promise<unknown>,
  meanwhile = 'The server does not have this yet.',
): Promise<void> {
  const refusals: ErrorBody[] = [];
  const stopListening = engine.onHappening(
    (happening) => happening.type === 'refused' && refusals.push(happening.error),
  );
  await change();
  const reached = online && (await engine.sync());
  await engine.idle();
  stopListening();
  requireSignIn(engine);
  if (refusals[0]) throw PagerError.from(refusals[0]);
  if (!reached || engine.getState().outboxCount > 0) throw notDoneYet(meanwhile, STILL_QUEUED);
}

/** Reports nudges that were just printed. */
export async function reportPrinted(engine: Engine, nudges: readonly NudgeView[]): Promise<void> {
  const shown = nudges.filter(reachesByPrinting);
  if (shown.length > 0) await engine.nudges.markDelivered(shown.map((nudge) => nudge.id));
}

/** Sends receipts before the command ends. Offline they stay in the outbox, which is no failure of the command. */
export async function flushReceipts({ engine, online }: Device): Promise<void> {
  if (online && engine.getState().outboxCount > 0) await engine.sync();
}
