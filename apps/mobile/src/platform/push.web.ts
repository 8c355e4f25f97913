import type { Cancel, Engine, EngineState, Happening, Me } from '@nudge/client';
import type { PushAddress, PushPayload } from '@nudge/protocol';
import { router } from 'expo-router';
import { alerts } from './alerts.web';
import { type Owner, queuedReceipts, sendQueuedReceipts, writeOwner } from './browser/ledger';
import type { TabRequest } from './browser/messages';
import { closeAlerts } from './browser/notifications';
import { registerServiceWorker, registrationIdle, withRegistration } from './browser/registration';
import { subscribe, unsubscribe } from './browser/subscription';
import { clock } from './clock';
import { reportError } from './errors';
import { follow } from './follow';
import { onSoundChange, preloadSounds } from './sound.web';

let subscribed = false;
const changeListeners = new Set<() => void>();
let refresh: (() => Promise<void>) | undefined;

/** `local`: pushes come over the socket, so only while a tab is open. */
export function webPushState(): 'subscribed' | 'local' {
  return subscribed ? 'subscribed' : 'local';
}

/** The permission to notify or the subscription may have changed. */
export function onWebPushChange(listener: () => void): Cancel {
  changeListeners.add(listener);
  return () => changeListeners.delete(listener);
}

function announceChange(): void {
  for (const listener of changeListeners) listener();
}

/** Call it from a tap: browsers ask at no other time. */
export async function askToNotify(): Promise<void> {
  if ('Notification' in window) await Notification.requestPermission();
  await refresh?.();
}

function namesOf({ contacts, incomingRequests }: EngineState): Owner['names'] {
  return Object.fromEntries([...contacts, ...incomingRequests].map((each) => [each.userId, each.displayName]));
}

function ownerOf(engine: Engine): Owner | null {
  const credential = engine.account.receiptCredential();
  const state = engine.getState();
  if (state.session === 'signed_out') return null;
  const names = namesOf(state);
  return credential && { ...credential, names, clockOffsetMs: engine.now() - clock.wallTime() };
}

function localAddress({ deviceId }: Me): PushAddress {
  return { service: 'local', token: deviceId };
}

/** The server takes only the push services that it knows. */
function fallBackIfRefused(engine: Engine, happening: Happening): void {
  const { me } = engine.getState();
  if (!me || !subscribed || happening.type !== 'refused' || !happening.error.field?.startsWith('push')) return;
  subscribed = false;
  announceChange();
  engine.account.updateDevice({ push: localAddress(me) }).catch(reportError);
}

async function registerAddress(engine: Engine, registering: Promise<ServiceWorkerRegistration | null>): Promise<void> {
  const { session, me, server } = engine.getState();
  if (session === 'signed_out') {
    subscribed = false;
    withRegistration((registration) => closeAlerts(registration, ({ href }) => href !== '/'));
    withRegistration(unsubscribe);
  }
  if (session !== 'signed_in' || !me) return;
  void navigator.storage.persist?.();
  const registration = await registering;
  const key = server?.push.webPushKey;
  const local = localAddress(me);
  const isSameDevice = (): boolean => engine.getState().me?.deviceId === me.deviceId;
  const existing = await registration?.pushManager?.getSubscription();
  if (!isSameDevice()) return;
  // A push service that cannot be reached may take a long time to say so.
  if (!existing) await engine.account.updateDevice({ push: local });
  const address = registration && key ? await subscribe(registration, key) : null;
  if (!isSameDevice()) return;
  subscribed = address !== null;
  announceChange();
  await engine.account.updateDevice({ push: address ?? local });
}

/** A fetch may fail while the link still looks well, so a ring is left to the service worker unless it rings here. */
function hasCaughtUp(engine: Engine, { alert, id }: PushPayload): boolean {
  const { link, rings } = engine.getState();
  return alert === 'normal' ? link !== 'offline' : rings.some((ring) => ring.id === id);
}

async function answer(engine: Engine, request: TabRequest): Promise<boolean> {
  switch (request.type) {
    case 'open':
      router.navigate(request.href);
      return true;
    case 'push':
      await engine.ringing.handlePush(request.payload);
      // A browser adds a notification of its own to a push that ends with none showing.
      await registrationIdle();
      return alerts.canAlert() && hasCaughtUp(engine, request.payload);
    case 'acknowledge':
      await engine.ringing.acknowledge(request.about);
      return true;
  }
}

/** What was acknowledged on a notification while no tab was open must not ring here. */
async function honourAcknowledgements(engine: Engine): Promise<void> {
  const { rings } = engine.getState();
  if (rings.length === 0) return;
  for (const receipt of await queuedReceipts()) {
    const isRinging = rings.some(({ id, round }) => id === receipt.id && round <= receipt.round);
    if (receipt.acknowledged && isRinging) await engine.ringing.acknowledge(receipt);
  }
}

export function startPush(engine: Engine): Cancel {
  const listening = new AbortController();
  const registering = registerServiceWorker();
  refresh = async () => {
    announceChange();
    await registering;
    engine.wake();
    await registerAddress(engine, registering);
  };
  preloadSounds();

  navigator.serviceWorker?.addEventListener(
    'message',
    ({ data, ports: [port] }: MessageEvent<TabRequest>) => {
      answer(engine, data).then((handled) => port?.postMessage(handled), reportError);
    },
    { signal: listening.signal },
  );
  // The person may allow or forbid notifications in the browser's own settings.
  navigator.permissions
    .query({ name: 'notifications' })
    .then((status) =>
      status.addEventListener('change', () => refresh?.().catch(reportError), { signal: listening.signal }),
    )
    .catch(reportError);

  const stops = [
    engine.onHappening((happening) => fallBackIfRefused(engine, happening)),
    onSoundChange(() => engine.wake()),
    follow(
      engine,
      (state) => [state.session, JSON.stringify(namesOf(state)), state.link],
      () => writeOwner(ownerOf(engine)),
    ),
    follow(
      engine,
      ({ session, me, server }) => [session, me?.deviceId, server?.push.webPushKey],
      () => registerAddress(engine, registering),
    ),
    follow(engine, ({ link }) => [link === 'live' || link === 'polling'], sendQueuedReceipts),
    follow(
      engine,
      ({ rings }) => [rings],
      () => honourAcknowledgements(engine),
    ),
  ];
  return () => {
    listening.abort();
    for (const stop of stops) stop();
  };
}
