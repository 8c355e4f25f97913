import type { PushPayload } from '@nudge/protocol';
import { pushText, quietPushText } from '@/platform/alert-text';
import { markHandled, queueReceipt, type Receipt, readOwner, sendQueuedReceipts } from '@/platform/browser/ledger';
import {
  ACKNOWLEDGE_ACTION,
  closeAlerts,
  isUpTo,
  type NotificationData,
  showAlert,
} from '@/platform/browser/notifications';
import { askTab } from './tabs';

declare const self: ServiceWorkerGlobalScope;

export const RECEIPTS_SYNC = 'receipts';

/** Rejects while some are unsent, which makes the browser try again. */
export async function retryReceipts(): Promise<void> {
  if (!(await sendQueuedReceipts())) throw new Error('The server cannot be reached.');
}

/** Stored first. Where a browser lacks or forbids background sync, the next push or the next open tab sends it. */
async function sendReceipt(receipt: Receipt): Promise<void> {
  await queueReceipt(receipt);
  if (await sendQueuedReceipts()) return;
  const { sync } = self.registration as { sync?: { register(tag: string): Promise<void> } };
  await sync?.register(RECEIPTS_SYNC).catch(() => {});
}

/** Safari ends a subscription for good after three pushes for which this worker showed nothing. */
async function keepSubscription(payload: PushPayload): Promise<void> {
  const subscription = await self.registration.pushManager.getSubscription();
  if (!subscription || !new URL(subscription.endpoint).hostname.endsWith('.push.apple.com')) return;
  await showAlert(self.registration, { ...quietPushText(payload), silent: true });
}

export async function onPush(payload: PushPayload | undefined): Promise<void> {
  const owner = await readOwner();
  if (!payload || !owner || payload.to !== owner.userId) return;
  const { subject, id, round, alert } = payload;
  const about = { subject, id, round };

  if (alert === 'stop') {
    await markHandled(id, round);
    await closeAlerts(self.registration, isUpTo(id, round));
  }
  const { handled: shownByTab } = await askTab({ type: 'push', payload });
  if (alert === 'stop') return keepSubscription(payload);

  // Other subjects reuse their ids, as a second request from one person does.
  const comesOnce = subject === 'nudge' || alert !== 'normal';
  const isNew = !comesOnce || (await markHandled(id, round));
  if (shownByTab || !isNew) {
    await keepSubscription(payload);
    if (!shownByTab) await sendQueuedReceipts();
    return;
  }

  // An SOS rings however late it is.
  const late = alert === 'urgent' && Date.now() + owner.clockOffsetMs > payload.deadline;
  await showAlert(self.registration, {
    ...pushText(payload, owner.names[payload.from], late),
    about: comesOnce ? about : undefined,
    ringing: alert !== 'normal' && !late,
  });
  if (comesOnce) await sendReceipt({ ...about, acknowledged: false });
}

export async function onNotificationClick({ action, notification }: NotificationEvent): Promise<void> {
  const { href, about }: NotificationData = notification.data;
  notification.close();
  if (action === ACKNOWLEDGE_ACTION && about) {
    await markHandled(about.id, about.round);
    await Promise.all([askTab({ type: 'acknowledge', about }), sendReceipt({ ...about, acknowledged: true })]);
    return;
  }
  const { tab } = await askTab({ type: 'open', href });
  await (tab ? tab.focus() : self.clients.openWindow(href));
}
