import type { Fix, Location } from '@nudge/client';
import { timings } from '@nudge/protocol';
import * as Expo from 'expo-location';
import { AppState, Linking } from 'react-native';
import { t } from '@/locale';
import type { LocationAccess } from './location-contract';
import { cancelLocationStopped, postponeLocationStopped } from './phone/reminders';

/** Defined in `engine/location-task.ts`, which hands its positions to `reportPosition`. */
export const LOCATION_TASK = 'sos-location';

let listener: ((fix: Fix) => void) | null = null;
let postponedAt = Number.NEGATIVE_INFINITY;

/** iOS reports a position each second, which is more often than the notice needs to be moved. */
function noteAlive(): void {
  if (performance.now() - postponedAt < timings.sosRetry) return;
  postponedAt = performance.now();
  postponeLocationStopped();
}

export function reportPosition({ coords, timestamp }: Expo.LocationObject): void {
  const { latitude, longitude, accuracy } = coords;
  // iOS marks a fix as invalid with a negative accuracy.
  if (accuracy !== null && accuracy < 0) return;
  if (listener) noteAlive();
  listener?.({ latitude, longitude, accuracyM: accuracy, takenAt: Math.round(timestamp) });
}

function accessOf(permission: Expo.LocationPermissionResponse): LocationAccess {
  if (!permission.granted) return permission.canAskAgain ? 'unasked' : 'denied';
  const rough = permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  return rough ? 'approximate' : 'granted';
}

export async function locationAccess(): Promise<LocationAccess> {
  return accessOf(await Expo.getForegroundPermissionsAsync());
}

export async function askForLocation(): Promise<LocationAccess> {
  return accessOf(await Expo.requestForegroundPermissionsAsync());
}

export function openLocationSettings(): Promise<void> {
  return Linking.openSettings();
}

async function mayTrack(): Promise<boolean> {
  // A grant for one time expires, so each SOS looks again.
  let access = await locationAccess();
  if (access === 'unasked' && AppState.currentState === 'active') access = await askForLocation();
  return (access === 'granted' || access === 'approximate') && Expo.hasServicesEnabledAsync();
}

function startUpdates(): Promise<void> {
  return Expo.startLocationUpdatesAsync(LOCATION_TASK, {
    accuracy: Expo.Accuracy.High,
    timeInterval: timings.locationPing,
    // The defaults of these two stop the updates from someone lying still.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: t('SOS active'),
      notificationBody: t('Your people can see where you are until you say that you are safe.'),
    },
  });
}

async function stopUpdates(): Promise<void> {
  if (await Expo.hasStartedLocationUpdatesAsync(LOCATION_TASK)) await Expo.stopLocationUpdatesAsync(LOCATION_TASK);
}

export const location: Location = {
  async start(onFix) {
    listener = onFix;
    if (!(await mayTrack()) || !listener) return false;
    // Android refuses to start from the background, where the updates of an earlier run may still be going.
    const tracking = await startUpdates().then(
      () => true,
      () => Expo.hasStartedLocationUpdatesAsync(LOCATION_TASK),
    );
    // "I'm safe" can come while the updates are still starting.
    if (!listener) {
      await stopUpdates();
      return false;
    }
    if (tracking) noteAlive();
    Expo.getLastKnownPositionAsync({ maxAge: timings.positionStaleAfter }).then(
      (known) => known && reportPosition(known),
      () => {},
    );
    return tracking;
  },
  stop() {
    listener = null;
    postponedAt = Number.NEGATIVE_INFINITY;
    cancelLocationStopped();
    return stopUpdates();
  },
};
