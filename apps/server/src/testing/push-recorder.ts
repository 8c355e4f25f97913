import type { PushPayload } from '@nudge/protocol';
import type { PushGateway } from '../infra/push/gateway.ts';

export type Pushed = PushPayload & { deviceId: string };

/** A gateway that accepts and keeps every push, except to the tokens that a test has declared dead. */
export function recordPushes(): { pushGateway: PushGateway; pushes: Pushed[]; deadTokens: Set<string> } {
  const pushes: Pushed[] = [];
  const deadTokens = new Set<string>();
  const pushGateway: PushGateway = {
    register: async () => {},
    close: async () => {},
    async send(_userId, payload, { deviceId, address }) {
      if (deadTokens.has(address.token)) return 'gone';
      pushes.push({ deviceId, ...payload });
      return 'accepted';
    },
  };
  return { pushGateway, pushes, deadTokens };
}
