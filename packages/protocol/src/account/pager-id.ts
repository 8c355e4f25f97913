import * as z from 'zod';
import { compactCode } from '../text.ts';
import { typedServerUrl } from './server-address.ts';

/** 32 characters, so that five random bits pick one evenly. */
export const PAGER_ID_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const PAGER_ID_LENGTH = 8;

export const pagerId = z.string().regex(new RegExp(`^[${PAGER_ID_ALPHABET}]{${PAGER_ID_LENGTH}}$`));

export function pagerIdFromBytes(random: Uint8Array): string {
  return Array.from(random.subarray(0, PAGER_ID_LENGTH), (byte) => PAGER_ID_ALPHABET.charAt(byte % 32)).join('');
}

export const formatPagerId = (id: string): string => `${id.slice(0, 4)} ${id.slice(4)}`;

/** What a QR code or a shared link holds. */
export const pagerLink = (serverUrl: string, id: string): string => `${serverUrl}/add?id=${id}`;

/** The server that a pager link names, also inside a shared sentence. Null for a bare ID. */
export function serverOfPagerLink(typed: string): string | null {
  const address = /(https?:\/\/[^\s/]{1,300})\/add\?/i.exec(typed)?.[1];
  return typedServerUrl.safeParse(address).data ?? null;
}

function extractPagerId(typed: string): string {
  const linked = /\/add\?(?:\S*&)?id=([\w-]*)/i.exec(typed)?.[1];
  return compactCode(linked ?? typed).toUpperCase();
}

function faultOf(id: string): string | null {
  if (id === '') return 'Enter a pager ID.';
  if (/[^A-Z\d]/.test(id)) return 'A pager ID has only the letters A to Z and the digits 2 to 9.';
  if (/[0O1I]/.test(id)) return 'Pager IDs never contain 0, O, 1 or I. Look at those characters again.';
  return id.length === PAGER_ID_LENGTH ? null : 'A pager ID has 8 characters.';
}

/** A pager ID in any case, with spaces or dashes, or inside a link. */
export const typedPagerId = z
  .string()
  .refine((typed) => typed.length <= 500, { message: 'A pager ID has 8 characters.', abort: true })
  .overwrite(extractPagerId)
  .superRefine((id, context) => {
    const message = faultOf(id);
    if (message) context.addIssue({ code: 'custom', message });
  });
