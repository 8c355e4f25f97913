import { PagerError, type PushAddress, type PushPayload } from '@nudge/protocol';
import type { Context } from '../../context.ts';
import { createApns } from './apns.ts';
import { createFcm } from './fcm.ts';
import type { Answer, PushGateway, PushOutcome, PushTarget } from './gateway.ts';
import type { WebPush } from './web-push.ts';

const missing = (phones: string, variable: string): Answer => ({
  outcome: 'refused',
  fault: `${phones} that signed in earlier cannot be woken, because ${variable} is no longer set.`,
});

/** The PushGateway of a real server: each address goes to its own service. */
export function createPushGateway(
  { config, clock, log, hub, tellHost }: Pick<Context, 'config' | 'clock' | 'log' | 'hub' | 'tellHost'>,
  webPush: WebPush,
): PushGateway {
  const apns = createApns(config, clock);
  const fcm = createFcm(config, clock);

  async function route(payload: PushPayload, target: PushTarget): Promise<Answer> {
    const { address } = target;
    switch (address.service) {
      case 'apns':
        return apns?.send(payload, { ...target, address }) ?? missing('iPhones', 'NUDGE_APNS_KEY_FILE');
      case 'fcm':
        return fcm?.send(payload, { ...target, address }) ?? missing('Android phones', 'NUDGE_FCM_KEY_FILE');
      case 'webpush':
        return webPush.send(payload, { ...target, address });
      case 'local':
        hub.sendToDevice(target.deviceId, { op: 'push', payload });
        return { outcome: 'accepted' };
    }
  }

  return {
    async register(_userId: string, address: PushAddress): Promise<void> {
      if (address.service === 'webpush') return webPush.register(address);
      // An address that nothing can be sent to would make the device count as reachable in an SOS.
      if ((address.service === 'apns' && !apns) || (address.service === 'fcm' && !fcm)) {
        throw new PagerError('not_configured', { message: 'This server has no credentials to wake this phone.' });
      }
    },
    async send(_userId: string, payload: PushPayload, target: PushTarget): Promise<PushOutcome> {
      const { outcome, status, code, fault } = await route(payload, target);
      const fields = { service: target.address.service, status, code };
      if (outcome === 'gone') log.info('push address gone', fields);
      else if (outcome !== 'accepted') log.warn(outcome === 'refused' ? 'push refused' : 'push failed', fields);
      if (fault) tellHost(fault);
      return outcome;
    },
    close: async () => apns?.close(),
  };
}
