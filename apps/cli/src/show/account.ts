import type { Engine, Me } from '@nudge/client';
import { type DeviceSummary, fromTimestamp } from '@nudge/protocol';
import { shortId } from './nudges.ts';
import { formatTime } from './time.ts';

export function meJson(engine: Engine, { pagerId, displayName, email, mascot }: Me): object {
  return { pagerId, displayName, email, mascot, server: engine.getState().serverUrl };
}

export function meLines(engine: Engine, me: Me): string[] {
  const address = me.email ? ` as ${me.email}` : '';
  return [`${me.displayName}, pager ID ${me.pagerId}`, `Signed in to ${engine.getState().serverUrl}${address}`];
}

export function deviceLine(engine: Engine, device: DeviceSummary): string {
  const isThis = device.id === engine.getState().me?.deviceId;
  const seen = isThis ? 'this device' : `last seen ${formatTime(fromTimestamp(device.lastSeenAt), engine.now())}`;
  return `${shortId(device.id)}  ${device.name}  (${device.platform}, ${seen})`;
}
