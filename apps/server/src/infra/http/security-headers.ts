import type { Config } from '../../config.ts';

export function securityHeaders({ mapTilesUrl, publicUrl }: Config): Record<string, string> {
  const tiles = mapTilesUrl ? ` ${new URL(mapTilesUrl).origin}` : '';
  return {
    'content-security-policy': [
      `default-src 'self'`,
      `script-src 'self' 'wasm-unsafe-eval'`,
      `style-src 'self' 'unsafe-inline'`,
      `img-src 'self' blob: data:${tiles}`,
      `media-src 'self' blob: data:`,
      `connect-src 'self' blob: data:`,
      `worker-src 'self' blob:`,
      `object-src 'none'`,
      `base-uri 'none'`,
      `form-action 'none'`,
      `frame-ancestors 'none'`,
    ].join('; '),
    'cross-origin-opener-policy': 'same-origin',
    'cross-origin-resource-policy': 'same-origin',
    'permissions-policy': 'camera=(self), microphone=(self), geolocation=(self)',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
    ...(publicUrl?.startsWith('https:') && { 'strict-transport-security': 'max-age=31536000' }),
  };
}
