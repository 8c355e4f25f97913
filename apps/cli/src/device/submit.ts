import type { Engine, Happening, NudgeView } from '@nudge/client';
import { PagerError } from '@nudge/protocol';
import { showHappening } from '../show/happenings.ts';
import { reachesByPrinting } from '../show/nudges.ts';
import { notDoneYet } from '../terminal/failure.ts';
import { note } from '../terminal/output.ts';
import { type Device, requireSignIn } from './open.ts';

export const STILL_QUEUED = 'It waits in the outbox: the next command sends it, and so does "nudge watch".';

interface Particulars {
  /** What to say while the server does not have it. */
  meanwhile?: string;
  /** The nudge or SOS that it acknowledges, cancels or ends. */
  closedId?: string;
}

/** Queues a change and sends it. It fails if that change, and no other, is refused or still waits. */
export async function submit(
  { engine }: Device,
  change: () => Promise<unknown>,
  { meanwhile = 'The server does not have this yet.', closedId }: Particulars = {},
): Promise<void> {
  const refusals: Extract<Happening, { type: 'refused' }>[] = [];
  const stopListening = engine.onHappening((happening) => happening.type === 'refused' && refusals.push(happening));
  const { refusal, isQueued } = await engine.submit(change, closedId).finally(stopListening);
  for (const other of refusals) if (other.error !== refusal) note(showHappening(engine, other).lines);
  requireSignIn(engine);
  if (refusal) throw PagerError.from(refusal);
  if (isQueued) throw notDoneYet(meanwhile, STILL_QUEUED);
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
