import { isFurther, isIdTooOld, type NudgeStatus, PagerError, type ReceiptState } from '@nudge/protocol';
import type { Context } from '../../context.ts';
import { type Handler, perContext } from '../../feature.ts';
import { Allowance } from './allowance.ts';
import { type Answer, createNudgeBatcher, type Item } from './batch.ts';

const batcherOf = perContext(createNudgeBatcher);
const allowanceOf = perContext((context) => new Allowance(context));

async function submit(context: Context, item: Item): Promise<Answer> {
  const answer = await batcherOf(context)(item);
  if (answer.refusal) throw answer.refusal;
  return answer;
}

function statusOf({ statuses }: Answer, nudgeId: string): { status: NudgeStatus } {
  const status = statuses.get(nudgeId);
  if (!status) throw new PagerError('not_found');
  return { status };
}

export const sendNudge: Handler<'send_nudge'> = async ({ context, caller, input }) => {
  const allowance = allowanceOf(context);
  const refusal = isIdTooOld(input.id, context.clock.now())
    ? new PagerError('too_old')
    : !input.urgent && allowance.refusalFor(caller.userId);
  // The repeat of a nudge that was accepted still gets its first answer.
  if (refusal && (await context.db.query('select from nudges where id = $1', [input.id])).length === 0) throw refusal;
  const answer = await submit(context, { caller, send: input });
  if (!answer.sealedFor) allowance.spend(caller.userId, input);
  return { ...statusOf(answer, input.id), sealedFor: answer.sealedFor };
};

export const cancelNudge: Handler<'cancel_nudge'> = async ({ context, caller, input: { nudgeId } }) =>
  statusOf(await submit(context, { caller, steps: [{ id: nudgeId, state: 'cancelled' }] }), nudgeId);

export const sendReceipts: Handler<'send_receipts'> = async ({ context, caller, input }) => {
  const furthest = new Map<string, ReceiptState>();
  for (const { nudgeId, state } of input.receipts) {
    if (isFurther(state, furthest.get(nudgeId) ?? 'sent')) furthest.set(nudgeId, state);
  }
  const steps = Array.from(furthest, ([id, state]) => ({ id, state }));
  return { applied: [...(await submit(context, { caller, steps })).statuses.keys()] };
};
