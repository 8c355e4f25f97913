const KEY = 'preferences';

export function loadPreferences(): string | null {
  try {
    return localStorage.getItem(KEY);
  } catch {
    // The browser forbids this site all storage. The engine fails to open too, and that screen must be able to draw.
    return null;
  }
}

export function savePreferences(json: string): void {
  localStorage.setItem(KEY, json);
}
