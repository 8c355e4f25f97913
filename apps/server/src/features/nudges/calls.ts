import { isFurther, isIdTooOld, type NudgeStatus, PagerError, type ReceiptState } from '@nudge/protocol';
import { type Handler, perContext } from '../../feature.ts';
import { Allowance } from './allowance.ts';
import { type Answer, createNudgeBatcher } from './batch.ts';

const batcherOf = perContext(createNudgeBatcher);
const allowanceOf = perContext((context) => new Allowance(context));

function statusOf([answer]: Answer[]): NudgeStatus {
  if (!answer?.status) throw answer?.refusal ?? new PagerError('not_found');
  return answer.status;
}

export const sendNudge: Handler<'send_nudge'> = async ({ context, caller, input }) => {
  const allowance = allowanceOf(context);
  const refusal = isIdTooOld(input.id, context.clock.now())
    ? new PagerError('too_old')
    : !input.urgent && allowance.refusalFor(caller.userId);
  // The repeat of a nudge that was accepted still gets its first answer.
  if (refusal && (await context.db.query('select from nudges where id = $1', [input.id])).length === 0) throw refusal;
  const answers = await batcherOf(context)({ caller, send: input });
  const output = { status: statusOf(answers), sealedFor: answers[0]?.sealedFor };
  if (!output.sealedFor) allowance.spend(caller.userId, input);
  return output;
};

export const cancelNudge: Handler<'cancel_nudge'> = async ({ context, caller, input: { nudgeId } }) => ({
  status: statusOf(await batcherOf(context)({ caller, steps: [{ id: nudgeId, state: 'cancelled' }] })),
});

export const sendReceipts: Handler<'send_receipts'> = async ({ context, caller, input }) => {
  const furthest = new Map<string, ReceiptState>();
  for (const { nudgeId, state } of input.receipts) {
    if (isFurther(state, furthest.get(nudgeId) ?? 'sent')) furthest.set(nudgeId, state);
  }
  const steps = [...furthest].map(([id, state]) => ({ id, state }));
  const answers = await batcherOf(context)({ caller, steps });
  // A refusal is of the device, so every step has it.
  if (answers[0]?.refusal) throw answers[0].refusal;
  return { applied: answers.filter(({ status }) => status).map(({ id }) => id) };
};
