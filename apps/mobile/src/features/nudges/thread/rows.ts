import type { NudgeView } from '@nudge/client';
import { MINUTE } from '@nudge/protocol';
import type { ThreadWindow } from './window';

export type Row =
  { type: 'nudge'; key: string; nudge: NudgeView } | { type: 'day' | 'new_device'; key: string; at: number };

const ANSWERS_OFFERED_FOR = 15 * MINUTE;

const dayOf = (at: number): string => new Date(at).toDateString();

/** The window's nudges with the lines between them, oldest first. */
export function rowsOf({ nudges, hasOlder, hasNewer }: ThreadWindow, newDevicesAt: readonly number[]): Row[] {
  const start = hasOlder ? (nudges[0]?.createdAt ?? 0) : 0;
  const devices = [...new Set(newDevicesAt)].filter((at) => at >= start).sort((a, b) => a - b);
  const rows: Row[] = [];
  // Whether a day starts at the top of the window is known only once the nudges before it are.
  let day = hasOlder ? dayOf(start) : undefined;

  function add(row: Row, at: number): void {
    if (dayOf(at) !== day) rows.push({ type: 'day', key: `day ${row.key}`, at });
    day = dayOf(at);
    rows.push(row);
  }

  function addDevicesBefore(time: number): void {
    const earlier = devices.splice(0, devices.filter((at) => at < time).length);
    for (const at of earlier) add({ type: 'new_device', key: `device ${at}`, at }, at);
  }

  for (const nudge of nudges) {
    addDevicesBefore(nudge.createdAt);
    add({ type: 'nudge', key: nudge.id, nudge }, nudge.createdAt);
  }
  if (!hasNewer) addDevicesBefore(Number.POSITIVE_INFINITY);
  return rows;
}

/** The received nudge that was acknowledged last, if that was a moment ago and nothing has been sent since. */
export function awaitingAnswer(nudges: readonly NudgeView[], now: number): string | undefined {
  let last: NudgeView | undefined;
  for (const nudge of nudges) {
    if (nudge.direction === 'received' && nudge.ackAt !== null && nudge.ackAt >= (last?.ackAt ?? 0)) last = nudge;
  }
  const ackAt = last?.ackAt;
  if (!ackAt || now - ackAt > ANSWERS_OFFERED_FOR) return undefined;
  const answered = nudges.some(
    ({ direction, content, createdAt }) =>
      direction === 'sent' && (createdAt > ackAt || (content.kind === 'text' && content.answerTo === last?.id)),
  );
  return answered ? undefined : last?.id;
}
