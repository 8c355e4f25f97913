import { utf8 } from '@scure/base';
import {
  decodeBytes,
  decrypt,
  encodeBytes,
  encrypt,
  type KeyRing,
  openKey,
  sealKey,
  signText,
  verifyText,
} from './primitives.ts';
import type { Sealed, SealedForDevice } from './schemas.ts';
import type { Sodium } from './sodium.ts';

export const ENVELOPE_VERSION = 1;
const PADDING_BLOCK = 256;
const SPACE = 0x20;
const VERSION_1 = /^1\.(0|[1-9]\d{0,14})\.([\da-f-]{36})\.([\w-]+)\.([\w-]{86})$/;
const LATER_VERSION = /^([2-9]|[1-9]\d+)\./;

/** What the server says about an envelope. The signature covers all of it, so the server cannot say otherwise. */
export interface Address {
  type: 'nudge' | 'sos' | 'safe' | 'sos-response' | 'check-in' | 'preset';
  id: string;
  senderId: string;
  /** The recipient's id; for what goes to a circle, the SOS's or check-in's own id. */
  to: string;
  urgent: boolean;
}

export type Opened =
  | { outcome: 'opened'; writtenAt: number; body: unknown }
  /** The signature holds, but this device has no working key to it. */
  | { outcome: 'locked'; writtenAt: number }
  /** Made by a later release. Nothing about it is known. */
  | { outcome: 'newer' }
  | { outcome: 'forged' };

function headerOf(address: Address, senderDeviceId: string, writtenAt: number): string {
  const { type, id, senderId, to, urgent } = address;
  return JSON.stringify(['urgent-nudge', ENVELOPE_VERSION, type, id, senderId, senderDeviceId, to, urgent, writtenAt]);
}

/** JSON ignores trailing spaces, so they hide a body's length and need no undoing. */
function padded(body: unknown): Uint8Array {
  const json = utf8.decode(JSON.stringify(body));
  const bytes = new Uint8Array(Math.ceil(json.length / PADDING_BLOCK) * PADDING_BLOCK).fill(SPACE);
  bytes.set(json);
  return bytes;
}

export interface Letter {
  address: Address;
  body: unknown;
  writtenAt: number;
  from: KeyRing & { id: string };
  readers: readonly { id: string; sealingKey: string }[];
}

export function sealEnvelope(sodium: Sodium, { address, body, writtenAt, from, readers }: Letter): Sealed {
  const header = headerOf(address, from.id, writtenAt);
  // The header is associated data too, or anyone could sign another person's ciphertext as their own.
  const { key, ciphertext } = encrypt(sodium, padded(body), header);
  const encoded = encodeBytes(ciphertext);
  const signature = signText(sodium, `${header}\n${encoded}`, from);
  const keys: Sealed['keys'] = {};
  for (const reader of readers) {
    try {
      keys[reader.id] = sealKey(sodium, key, reader.sealingKey);
    } catch {
      // One contact's invalid key must not stop an SOS to everyone else: that device gets a key that opens nothing.
      keys[reader.id] = encodeBytes(new Uint8Array(80));
    }
  }
  return { envelope: [ENVELOPE_VERSION, writtenAt, from.id, encoded, signature].join('.'), keys };
}

export interface Delivery {
  address: Address;
  sealed: SealedForDevice;
  /** The claimed sender's devices as this device knows them, retired ones included. */
  senderDevices: readonly { id: string; signingKey: string }[];
  reader: KeyRing;
}

/** Never throws, whatever it is given. */
export function openEnvelope(sodium: Sodium, { address, sealed, senderDevices, reader }: Delivery): Opened {
  if (LATER_VERSION.test(sealed.envelope)) return { outcome: 'newer' };
  const [, time, deviceId, encoded, signature] = VERSION_1.exec(sealed.envelope) ?? [];
  const signer = senderDevices.find((device) => device.id === deviceId);
  if (!signer || !encoded || !signature) return { outcome: 'forged' };

  const writtenAt = Number(time);
  const header = headerOf(address, signer.id, writtenAt);
  try {
    if (!verifyText(sodium, `${header}\n${encoded}`, signature, signer.signingKey)) return { outcome: 'forged' };
  } catch {
    return { outcome: 'forged' };
  }

  if (sealed.key === null) return { outcome: 'locked', writtenAt };
  try {
    const plain = decrypt(sodium, decodeBytes(encoded), header, openKey(sodium, sealed.key, reader));
    return { outcome: 'opened', writtenAt, body: JSON.parse(utf8.encode(plain)) };
  } catch {
    return { outcome: 'locked', writtenAt };
  }
}
