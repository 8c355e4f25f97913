import type { PushAddress, PushPayload } from '@nudge/protocol';

export interface PushTarget {
  deviceId: string;
  address: PushAddress;
  /** When the device last gave this address. */
  registeredAt: number;
  /** How many tries of this push have failed. */
  failures: number;
  /** Aborted when the worker stops waiting. */
  signal: AbortSignal;
}

/**
 * - `accepted` is the push service's word, and no proof of delivery.
 * - `gone`: the address will never work again.
 * - `refused`: the same push would be refused again.
 * - `failed` may pass, and so may `retryAfterMs`, where the service asks for a wait.
 */
export type PushOutcome = 'accepted' | 'gone' | 'refused' | 'failed' | { retryAfterMs: number };

/** The server's way to reach a device that may be asleep. */
export interface PushGateway {
  /** Asked before an address is stored. Refuses, with a PagerError, one that this server cannot send to. */
  register(userId: string, address: PushAddress): Promise<void>;
  /** A rejection counts as `failed`. */
  send(userId: string, payload: PushPayload, target: PushTarget): Promise<PushOutcome>;
  close(): Promise<void>;
}

export type TargetAt<Service> = PushTarget & { address: Extract<PushAddress, { service: Service }> };

/** What one push service made of one push. */
export interface Answer {
  outcome: PushOutcome;
  status?: number;
  /** The service's own word for the failure. */
  code?: string;
  /** What the host has to put right, as a plain sentence. */
  fault?: string;
}
