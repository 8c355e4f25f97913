import type { Theme } from '../themes';

/** Colours what a browser draws around and behind the app. See page.css. */
export function paintPage({ colors, scheme }: Theme): void {
  const { style } = document.documentElement;
  style.setProperty('--canvas', colors.canvas);
  style.setProperty('--ink', colors.ink);
  style.setProperty('--accent', colors.accent);
  style.colorScheme = scheme;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.canvas);
}
