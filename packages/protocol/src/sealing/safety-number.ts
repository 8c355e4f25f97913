import { utf8 } from '@scure/base';
import type { DeviceKeys } from '../account/schemas.ts';
import type { Sodium } from './sodium.ts';

interface KeyHolder {
  userId: string;
  devices: readonly DeviceKeys[];
}

function sixGroups(sodium: Sodium, { userId, devices }: KeyHolder): string {
  const keys = devices.filter((device) => !device.retired).map((device) => `${device.signingKey}:${device.sealingKey}`);
  const hash = sodium.crypto_generichash(
    32,
    utf8.decode(JSON.stringify(['urgent-nudge/safety', userId, keys.sort()])),
    null,
  );
  return Array.from({ length: 6 }, (_, group) => {
    const value = hash.subarray(group * 5, group * 5 + 5).reduce((sum, byte) => sum * 256 + byte, 0);
    return String(value % 100_000).padStart(5, '0');
  }).join(' ');
}

/** Twelve groups of five digits, the same on both sides when both see the same devices. */
export function safetyNumber(sodium: Sodium, one: KeyHolder, other: KeyHolder): string {
  return [sixGroups(sodium, one), sixGroups(sodium, other)].sort().join(' ');
}
