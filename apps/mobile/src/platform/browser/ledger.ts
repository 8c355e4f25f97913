import type { ReceiptCredential } from '@nudge/client';
import type { CallInput } from '@nudge/protocol';
import { clear, get, set, update } from 'idb-keyval';
import { durableStore } from './durable-store';
import type { AlertRef } from './notifications';

// The little that the service worker must know while no tab is open.

export interface Owner extends ReceiptCredential {
  /** Display names by user id. */
  names: Record<string, string>;
  /** The server's clock less this device's. */
  clockOffsetMs: number;
}

export interface Receipt extends AlertRef {
  acknowledged: boolean;
}

const HANDLED_KEPT = 500;
const SEND_TIMEOUT_MS = 10_000;
const store = durableStore('ledger');

export function readOwner(): Promise<Owner | undefined> {
  return get<Owner>('owner', store);
}

export async function writeOwner(owner: Owner | null): Promise<void> {
  if ((await readOwner())?.userId !== owner?.userId) await clear(store);
  if (owner) await set('owner', owner, store);
}

/** From now on a push for this round or an earlier one stays quiet. False when that was so already. */
export async function markHandled(id: string, round: number): Promise<boolean> {
  let isNew = false;
  await update<[id: string, round: number][]>(
    'handled',
    (handled = []) => {
      isNew = !handled.some(([known, upTo]) => known === id && upTo >= round);
      return isNew ? [...handled.slice(1 - HANDLED_KEPT), [id, round]] : handled;
    },
    store,
  );
  return isNew;
}

export async function queuedReceipts(): Promise<Receipt[]> {
  return (await get<Receipt[]>('receipts', store)) ?? [];
}

export async function queueReceipt(receipt: Receipt): Promise<void> {
  if (receipt.subject !== 'nudge' && receipt.subject !== 'sos') return;
  await update<Receipt[]>('receipts', (queued = []) => [...queued, receipt], store);
}

function callFor({
  subject,
  id,
  round,
  acknowledged,
}: Receipt): ['confirm_sos', CallInput<'confirm_sos'>] | ['send_receipts', CallInput<'send_receipts'>] {
  if (subject === 'sos') return ['confirm_sos', { sosId: id, ...(acknowledged && { silencedRound: round }) }];
  return ['send_receipts', { receipts: [{ nudgeId: id, state: acknowledged ? 'acknowledged' : 'delivered' }] }];
}

/** True once the server has answered for good, which a proxy's error page has not. */
async function send({ serverUrl, receiptToken }: Owner, receipt: Receipt): Promise<boolean> {
  const [name, input] = callFor(receipt);
  try {
    const response = await fetch(`${serverUrl}/v1/${name}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', authorization: `Bearer ${receiptToken}` },
      body: JSON.stringify(input),
      signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
    });
    const answer = await response.json();
    return response.ok || answer.error?.code === 'not_found';
  } catch {
    return false;
  }
}

/** False when some are left for another try. */
export async function sendQueuedReceipts(): Promise<boolean> {
  const owner = await readOwner();
  if (!owner) return true;
  for (const receipt of await queuedReceipts()) {
    if (!(await send(owner, receipt))) return false;
    const isOther = (each: Receipt): boolean => JSON.stringify(each) !== JSON.stringify(receipt);
    await update<Receipt[]>('receipts', (queued = []) => queued.filter(isOther), store);
  }
  return true;
}
