import type { PushPayload } from '@nudge/protocol';
import type { PushGateway } from '@nudge/server';
import type { BrowserContext, Page } from 'playwright-core';

/** Stands in for a browser vendor's push service, on both sides: it takes the server's pushes and hands out a subscription. */
export class BrowserPushService implements PushGateway {
  /** What the server sent to the subscription. */
  readonly sent: PushPayload[] = [];
  isSubscribed = false;

  readonly register: PushGateway['register'] = async (_userId, { service }) => {
    this.isSubscribed = service === 'webpush';
  };

  readonly send: PushGateway['send'] = async (_userId, payload, { address }) => {
    if (address.service === 'webpush') this.sent.push(payload);
    return 'accepted';
  };

  async close(): Promise<void> {}

  /** Takes effect at the next page load. */
  async serve(context: BrowserContext): Promise<void> {
    await context.addInitScript(() => {
      PushManager.prototype.subscribe = async (options) => {
        const key = options?.applicationServerKey as Uint8Array;
        // A real service takes only an uncompressed P-256 point.
        await crypto.subtle.importKey('raw', key as BufferSource, { name: 'ECDSA', namedCurve: 'P-256' }, false, []);
        const subscription = {
          endpoint: 'https://push.invalid/browser',
          toJSON: () => ({ keys: { p256dh: 'key', auth: 'secret' } }),
        };
        return subscription as unknown as PushSubscription;
      };
    });
  }
}

export interface WorkerControls {
  /** Resolves once the service worker has finished with it. */
  deliver(payload: PushPayload): Promise<void>;
  /** Clicks the one notification that is showing, or its action. */
  click(action?: string): Promise<void>;
  /** What the worker did to windows so far: `focus`, or the address that it opened. */
  windows(): Promise<string[]>;
  /** From now on, the subscription is one of Safari's. */
  actAsSafari(): Promise<void>;
  /** What the browser does when it is back online. */
  backgroundSync(): Promise<void>;
}

/** Sends the service worker its events. `page` is any page of the origin. */
export async function controlWorker(page: Page): Promise<WorkerControls> {
  const { origin } = new URL(page.url());
  const session = await page.context().newCDPSession(page);
  const registered = new Promise<string>((resolve) =>
    session.on(
      'ServiceWorker.workerRegistrationUpdated',
      ({ registrations: [first] }) => first && resolve(first.registrationId),
    ),
  );
  await session.send('ServiceWorker.enable');
  const target = { origin, registrationId: await registered };
  const worker = page.context().serviceWorkers()[0] ?? (await page.context().waitForEvent('serviceworker'));
  await worker.evaluate(`{
    const { waitUntil } = ExtendableEvent.prototype;
    ExtendableEvent.prototype.waitUntil = function (work) {
      if (this.isTrusted) waitUntil.call(this, work);
      self.expected?.(work);
    };
    // A browser allows these only after a real click.
    self.windows = [];
    WindowClient.prototype.focus = async () => void windows.push('focus');
    Clients.prototype.openWindow = async (href) => void windows.push(href);
  }`);

  async function handled(dispatch: () => Promise<unknown>): Promise<void> {
    await worker.evaluate('void (self.handled = new Promise((resolve) => { self.expected = resolve; }))');
    await dispatch();
    await worker.evaluate('self.handled');
  }

  return {
    deliver: (payload) =>
      handled(() => session.send('ServiceWorker.deliverPushMessage', { ...target, data: JSON.stringify(payload) })),
    backgroundSync: () =>
      handled(() => session.send('ServiceWorker.dispatchSyncEvent', { ...target, tag: 'receipts', lastChance: true })),
    windows: () => worker.evaluate('self.windows'),
    actAsSafari: () =>
      worker.evaluate(
        `void (PushManager.prototype.getSubscription = async () => ({ endpoint: 'https://web.push.apple.com/1' }))`,
      ),
    // The protocol has no command for this one.
    click: (action = '') =>
      handled(() =>
        worker.evaluate(`registration.getNotifications().then(([notification]) =>
          dispatchEvent(new NotificationEvent('notificationclick', { notification, action: '${action}' })))`),
      ),
  };
}
