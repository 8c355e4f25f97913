import { timings } from '../limits.ts';

/** The lowest id that a UUID of version 7, which begins with its time, can have at that moment. */
export function firstIdAt(epochMs: number): string {
  const time = Math.max(0, epochMs).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-0000-0000-000000000000`;
}

/** Whether the server may have forgotten this id. One of another version tells no age, and is never forgotten. */
export function isIdTooOld(id: string, now: number): boolean {
  return id[14] === '7' && Number.parseInt(id.slice(0, 8) + id.slice(9, 13), 16) < now - timings.nudgeIdLifetime;
}
