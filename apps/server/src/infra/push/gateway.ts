import type { PushAddress, PushPayload } from '@nudge/protocol';

export interface PushTarget {
  deviceId: string;
  address: PushAddress;
}

/** `accepted` is the push service's word, and no proof of delivery. `gone`: the address will never work again. */
export type PushOutcome = 'accepted' | 'gone' | 'failed';

/** The server's way to reach a device that may be asleep. */
export interface PushGateway {
  /** Asked before an address is stored. Refuses, with a PagerError, one that this server cannot send to. */
  register(userId: string, address: PushAddress): Promise<void>;
  send(userId: string, payload: PushPayload, target: PushTarget): Promise<PushOutcome>;
  close(): Promise<void>;
}
