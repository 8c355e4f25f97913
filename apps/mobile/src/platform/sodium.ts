import type { Sodium } from '@nudge/protocol';
import sodium from 'react-native-libsodium';

export async function loadSodium(): Promise<Sodium> {
  await sodium.ready;
  return sodium;
}
