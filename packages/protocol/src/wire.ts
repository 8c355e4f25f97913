import * as z from 'zod';
import type { ServerErrorCode } from './errors.ts';

/** Lower case only, because ids are compared as text and signed. */
export const id = z.string().regex(/^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$/, 'expected a UUID');
export const timestamp = z.iso.datetime();
export const nothing = z.object({});

/** Exactly `bytes` bytes, as unpadded base64url. */
export function encodedBytes(bytes: number): z.ZodString {
  return z
    .string()
    .regex(new RegExp(`^[\\w-]{${Math.ceil((bytes * 4) / 3)}}$`), `expected ${bytes} bytes as base64url`);
}

export const toTimestamp = (epochMs: number): string => new Date(epochMs).toISOString();
export const fromTimestamp = (time: string): number => Date.parse(time);
export const fromOptionalTimestamp = (time: string | null): number | null => (time === null ? null : Date.parse(time));

/** One call: `POST /v1/<name>` with a JSON body, or a `call` frame on the socket. */
export interface Call {
  summary: string;
  /** `receipts` takes the access token, or the receipt token that native code holds. */
  auth: 'none' | 'device' | 'receipts';
  input: z.ZodType;
  output: z.ZodType;
  /** Beyond those that any call can give: bad input, authentication, rate limits and outages. */
  errors: readonly ServerErrorCode[];
}
