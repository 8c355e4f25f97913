import {
  type Address,
  type Delivery,
  type DeviceKeys,
  type KeyRing,
  type Opened,
  openEnvelope,
  type Sealed,
  type SealedForDevice,
  type Sodium,
  sealEnvelope,
} from '@nudge/protocol';
import type { z } from 'zod';

/** All that the Secrets port holds. */
export interface Identity {
  serverUrl: string;
  userId: string;
  email: string | null;
  deviceId: string;
  keys: KeyRing;
  refreshToken: string;
  receiptToken: string;
}

export const liveDevices = (devices: readonly DeviceKeys[]): DeviceKeys[] =>
  devices.filter((device) => !device.retired);

/** A device keeps the keys that it was first seen with, and one that has left the list counts as retired. */
export function pinDevices(
  known: readonly DeviceKeys[],
  listed: readonly DeviceKeys[],
): { devices: DeviceKeys[]; added: DeviceKeys[] } {
  const live = new Set(liveDevices(listed).map((device) => device.id));
  const added = listed.filter((device) => !known.some(({ id }) => id === device.id));
  return { devices: [...known.map((device) => ({ ...device, retired: !live.has(device.id) })), ...added], added };
}

export function isSealedForAll(sealedFor: readonly string[], readers: readonly DeviceKeys[]): boolean {
  const sealed = new Set(sealedFor);
  return readers.every(({ id }) => sealed.has(id));
}

/** The address of what belongs to no single recipient. */
export function ownAddress(type: Address['type'], id: string, senderId: string): Address {
  return { type, id, senderId, to: id, urgent: type === 'sos' || type === 'check-in' };
}

/** Seals as this device, and opens for it. */
export class Sealer {
  readonly userId: string;
  readonly deviceId: string;
  readonly #sodium: Sodium;
  readonly #keys: KeyRing;

  constructor(sodium: Sodium, identity: Identity) {
    this.userId = identity.userId;
    this.deviceId = identity.deviceId;
    this.#sodium = sodium;
    this.#keys = identity.keys;
  }

  seal(address: Address, body: unknown, writtenAt: number, readers: readonly DeviceKeys[]): Sealed {
    const from = { ...this.#keys, id: this.deviceId };
    return sealEnvelope(this.#sodium, { address, body, writtenAt, from, readers: liveDevices(readers) });
  }

  delivery(address: Address, sealed: SealedForDevice, senderDevices: readonly DeviceKeys[]): Delivery {
    return { address, sealed, senderDevices, reader: this.#keys };
  }

  open(delivery: Delivery): Opened {
    return openEnvelope(this.#sodium, delivery);
  }

  /** The body, if it verifies, opens and has the expected shape. */
  read<T>(
    shape: z.ZodType<T>,
    address: Address,
    sealed: SealedForDevice | null,
    senderDevices: readonly DeviceKeys[],
  ): T | null {
    const opened = sealed && this.open(this.delivery(address, sealed, senderDevices));
    return opened?.outcome === 'opened' ? (shape.safeParse(opened.body).data ?? null) : null;
  }
}
