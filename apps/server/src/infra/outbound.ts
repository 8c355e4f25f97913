import type { z } from 'zod';

/** What an outside service said, or nothing where it sent something else, such as a proxy's error page. */
export function parseReply<Schema extends z.ZodType>(schema: Schema, text: string): z.output<Schema> | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export interface Reply {
  status: number;
  headers: Headers;
  text: string;
}

/** Follows no redirect, so a credential goes only where it was meant to. */
export async function post(url: string | URL, request: RequestInit & { signal: AbortSignal }): Promise<Reply> {
  const response = await fetch(url, { ...request, method: 'POST', redirect: 'manual' });
  return { status: response.status, headers: response.headers, text: await response.text() };
}

export const isTransient = (status: number): boolean => status === 408 || status === 429 || status >= 500;
