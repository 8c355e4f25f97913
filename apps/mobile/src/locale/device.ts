import type { Direction } from './translator';

export function preferredLanguages(): readonly string[] {
  return navigator.languages;
}

export function applyLanguage(language: string, direction: Direction): void {
  // A worker has no document.
  if (typeof document === 'undefined') return;
  document.documentElement.lang = language;
  document.documentElement.dir = direction;
}
