import { PagerError, parseInput, safetyNumber, typedPagerId, withImpliedChanges } from '@nudge/protocol';
import type { CircleApi } from '../../api.ts';
import { type Core, newId } from '../../core.ts';
import { enqueueCall, queueCall } from '../../outbox/calls.ts';
import { contactOf, ownDevices } from './circle.ts';
import { cutOff } from './events.ts';

export function circleApi(core: Core): CircleApi {
  const { cache, link, session, tasks, ports } = core;

  async function endConnection(name: 'remove_contact' | 'block_user', userId: string): Promise<void> {
    session.require();
    await cache.write((change) => {
      enqueueCall(change, name, { userId });
      cutOff(change, userId);
    });
  }

  return {
    async sendRequest(typed) {
      const { connection } = await link.call('send_request', { pagerId: parseInput(typedPagerId, typed) });
      await link.pull().catch((error: unknown) => tasks.report(error));
      return { userId: connection.userId, state: connection.state === 'accepted' ? 'accepted' : 'outgoing' };
    },
    respondToRequest: (userId, accept) => queueCall(core, 'respond_request', { userId, accept }),
    cancelRequest: (userId) => queueCall(core, 'cancel_request', { userId }),
    async update(userId, changes) {
      if (!contactOf(cache.docs, userId)) throw new PagerError('not_connected');
      await queueCall(core, 'update_contact', { ...withImpliedChanges(changes), userId });
    },
    remove: (userId) => endConnection('remove_contact', userId),
    block: (userId) => endConnection('block_user', userId),
    unblock: (userId) => queueCall(core, 'unblock_user', { userId }),
    report: (userId, reason, note) => queueCall(core, 'report_user', { id: newId(core), userId, reason, note }),
    safetyNumber(userId) {
      const contact = contactOf(cache.docs, userId);
      if (!contact) throw new PagerError('not_connected');
      const me = { userId: session.require().userId, devices: ownDevices(cache.docs) };
      return safetyNumber(ports.sodium, me, { userId, devices: contact.devices });
    },
  };
}
