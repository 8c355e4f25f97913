import type { Cancel, Engine } from '@nudge/client';
import { type PushAddress, SECOND, type ServerInfo } from '@nudge/protocol';
import { applicationId, getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import Constants from 'expo-constants';
import { getDevicePushTokenAsync, getPermissionsAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { clock } from '../clock';

/** Without a network, iOS never answers at all. */
const TOKEN_WAIT_MS = 10 * SECOND;

let token: string | undefined;
const listeners = new Set<() => void>();

/** Push credentials belong to one build of the app: a server cannot wake any other. */
export function serverCanWake(server: ServerInfo | null): boolean {
  const [held, own] =
    Platform.OS === 'ios'
      ? [server?.push.apnsTopic, applicationId]
      : [server?.push.fcmProject, Constants.expoConfig?.extra?.fcmProject];
  return Boolean(held) && held === own;
}

export function hasPushToken(): boolean {
  return token !== undefined;
}

export function onPushToken(listener: () => void): Cancel {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function takePushToken(next: string): void {
  if (next === token) return;
  token = next;
  for (const listener of listeners) listener();
}

/** It fails with no network or no Play services, which the pager check then shows. */
export function askForPushToken(): Promise<void> {
  return new Promise((resolve) => {
    const cancelWait = clock.after(TOKEN_WAIT_MS, resolve);
    getDevicePushTokenAsync()
      .then(({ data }) => takePushToken(data))
      .catch(() => {})
      .finally(() => {
        cancelWait();
        resolve();
      });
  });
}

async function pushAddress(): Promise<PushAddress | null> {
  await askForPushToken();
  if (token === undefined) return null;
  if (Platform.OS === 'android') return { service: 'fcm', token };
  const [environment, { ios }] = await Promise.all([
    getIosPushNotificationServiceEnvironmentAsync(),
    getPermissionsAsync(),
  ]);
  return {
    service: 'apns',
    token,
    // A build from the App Store has no profile to name one.
    environment: environment === 'development' ? 'sandbox' : 'production',
    critical: ios?.allowsCriticalAlerts === true,
  };
}

/** With no token at hand, the address that the server already has is left alone. */
export async function registerAddress(engine: Engine): Promise<void> {
  const { session, me, server } = engine.getState();
  if (session !== 'signed_in' || !me || !server) return;
  const push = serverCanWake(server) ? await pushAddress() : ({ service: 'local', token: me.deviceId } as const);
  if (push && engine.getState().me?.deviceId === me.deviceId) await engine.account.updateDevice({ push });
}
