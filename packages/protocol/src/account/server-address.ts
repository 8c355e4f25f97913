import * as z from 'zod';

const ADDRESS = /^(?:(https?):\/\/)?([\p{L}\d.-]+|\[[\da-f:]+\])(:\d{1,5})?(?:[/?#].*)?$/iu;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

function toOrigin(typed: string): string {
  const [, scheme, host, port = ''] = ADDRESS.exec(typed.trim()) ?? [];
  if (!host) return '';
  return `${scheme ?? (LOOPBACK.test(host) ? 'http' : 'https')}://${host}${port}`.toLowerCase();
}

/** A server's address as typed, pasted or scanned, reduced to its origin. Without a scheme it means HTTPS. */
export const typedServerUrl = z
  .string()
  .overwrite(toOrigin)
  .refine((origin) => origin !== '', 'Enter an address such as pager.example.org.');
