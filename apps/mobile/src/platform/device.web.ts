import type { EngineOptions } from '@nudge/client';
import { t } from '@/locale';

// In the order to try: most browsers also claim to be the ones after them.
const browsers = { Edge: /Edg/, Opera: /OPR/, Firefox: /Firefox|FxiOS/, Chrome: /Chrom|CriOS/, Safari: /Safari/ };
const systems = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  ChromeOS: /CrOS/,
  Windows: /Windows/,
  Mac: /Mac/,
  Linux: /Linux/,
};

function nameIn(names: Record<string, RegExp>): string | undefined {
  return Object.entries(names).find(([, sign]) => sign.test(navigator.userAgent))?.[0];
}

export function engineOptions(): EngineOptions {
  const browser = nameIn(browsers) ?? t('Browser');
  const system = nameIn(systems);
  return {
    defaultServerUrl: window.location.origin,
    device: { platform: 'web', name: system ? `${browser} (${system})` : browser },
  };
}
