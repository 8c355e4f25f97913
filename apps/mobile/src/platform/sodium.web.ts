import type { Sodium } from '@nudge/protocol';
import sodium from 'libsodium-wrappers';

export async function loadSodium(): Promise<Sodium> {
  await sodium.ready;
  return sodium;
}
