import type { Cancel } from '@nudge/client';
import { loadPreferences, savePreferences } from './preferences-storage';

// Small values that stay on this device. They are wiped at sign-out, unless the key starts with `device.`.

const OWNER = 'owner';

let loaded: Record<string, string> | undefined;
const listeners = new Set<() => void>();

function all(): Record<string, string> {
  loaded ??= JSON.parse(loadPreferences() ?? '{}') as Record<string, string>;
  return loaded;
}

function replace(next: Record<string, string>): void {
  loaded = next;
  for (const listener of listeners) listener();
  savePreferences(JSON.stringify(next));
}

export function getPreference(key: string): string | null {
  return all()[key] ?? null;
}

export const preferenceKeys = (): string[] => Object.keys(all());

export function setPreference(key: string, value: string | null): void {
  if (value === getPreference(key)) return;
  const { [key]: _old, ...others } = all();
  replace(value === null ? others : { ...others, [key]: value });
}

/** Another tab may have changed them while this one waited for its turn. */
export function reloadPreferences(): void {
  loaded = undefined;
  for (const listener of listeners) listener();
}

/** Wipes another account's values. Their owner is stored with them, since the app may be killed during a sign-out. */
export function keepPreferencesOf(userId: string | null): void {
  const owner = getPreference(OWNER);
  if (owner !== null && owner !== userId) {
    replace(Object.fromEntries(Object.entries(all()).filter(([key]) => key.startsWith('device.'))));
  }
  setPreference(OWNER, userId);
}

export function onPreferenceChange(listener: () => void): Cancel {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
