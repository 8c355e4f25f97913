const KEY = 'preferences';

export function loadPreferences(): string | null {
  return localStorage.getItem(KEY);
}

export function savePreferences(json: string): void {
  localStorage.setItem(KEY, json);
}
