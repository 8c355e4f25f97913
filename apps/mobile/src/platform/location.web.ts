import type { Location } from '@nudge/client';
import { timings } from '@nudge/protocol';
import { toast } from '@/design';
import { t } from '@/locale';
import type { LocationAccess } from './location-contract';

// Browsers give a position only to HTTPS and localhost.
const supported = (): boolean => isSecureContext && 'geolocation' in navigator;

const options: PositionOptions = { enableHighAccuracy: true, timeout: timings.locationPing };
const isRefusal = (error: GeolocationPositionError): boolean => error.code === error.PERMISSION_DENIED;

let stopWatching = (): void => {};

export const location: Location = {
  start(onFix) {
    stopWatching();
    if (!supported()) return Promise.resolve(false);
    const { geolocation } = navigator;
    return new Promise((resolve) => {
      let watching = true;
      const found = ({ coords, timestamp }: GeolocationPosition): void => {
        if (!watching) return;
        resolve(true);
        onFix({
          latitude: coords.latitude,
          longitude: coords.longitude,
          accuracyM: coords.accuracy,
          takenAt: timestamp,
        });
      };
      const failed = (error: GeolocationPositionError): void => {
        if (watching && isRefusal(error)) stopWatching();
        else resolve(true);
      };
      const watch = geolocation.watchPosition(found, failed, options);
      // A watch stays silent for someone lying still.
      const poll = setInterval(() => geolocation.getCurrentPosition(found, failed, options), timings.locationPing);
      stopWatching = (): void => {
        watching = false;
        geolocation.clearWatch(watch);
        clearInterval(poll);
        resolve(false);
      };
    });
  },
  async stop() {
    stopWatching();
  },
};

export async function locationAccess(): Promise<LocationAccess> {
  if (!supported()) return 'unsupported';
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'unasked' : state;
}

/** A browser asks only when a position is wanted. That position is thrown away. */
export function askForLocation(): Promise<LocationAccess> {
  if (!supported()) return Promise.resolve('unsupported');
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(isRefusal(error) ? 'denied' : 'granted'),
      { maximumAge: Number.POSITIVE_INFINITY, timeout: 1 },
    );
  });
}

/** A page cannot open the browser's settings, so it says where they are. */
export async function openLocationSettings(): Promise<void> {
  toast(t('Allow location for this site, beside the browser’s address bar.'), 'error');
}
