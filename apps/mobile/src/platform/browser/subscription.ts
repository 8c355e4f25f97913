import type { PushAddress } from '@nudge/protocol';
import { toByteArray } from 'base64-js';
import { mayNotify } from './notifications';

function keyBytes(base64url: string): Uint8Array {
  return toByteArray(base64url.padEnd(Math.ceil(base64url.length / 4) * 4, '='));
}

/** Null without permission, or where the browser has no push service or cannot reach it. */
export async function subscribe(
  registration: ServiceWorkerRegistration,
  serverKey: string,
): Promise<PushAddress | null> {
  if (!mayNotify() || !registration.pushManager) return null;
  const key = keyBytes(serverKey);
  try {
    const existing = await registration.pushManager.getSubscription();
    const existingKey = existing?.options.applicationServerKey;
    if (existingKey && new Uint8Array(existingKey).join() !== key.join()) await existing.unsubscribe();
    const subscription = await registration.pushManager.subscribe({
      userVisibleOnly: true,
      applicationServerKey: key as BufferSource,
    });
    const { p256dh, auth } = subscription.toJSON().keys ?? {};
    return p256dh && auth ? { service: 'webpush', token: subscription.endpoint, p256dh, auth } : null;
  } catch {
    return null;
  }
}

export async function unsubscribe(registration: ServiceWorkerRegistration): Promise<void> {
  await (await registration.pushManager?.getSubscription())?.unsubscribe();
}
