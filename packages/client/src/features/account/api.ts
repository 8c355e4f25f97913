import { fromTimestamp, PagerError, parseInput, typedSosMessage } from '@nudge/protocol';
import type { AccountApi } from '../../api.ts';
import type { Core } from '../../core.ts';
import { enqueueCall, queueCall } from '../../outbox/calls.ts';
import { dequeue, enqueue, queuedCalls } from '../../outbox/jobs.ts';
import { avatarApi } from './avatars.ts';
import { signInApi } from './sign-in.ts';

export function accountApi(core: Core, sendRevocations: () => Promise<void>): AccountApi {
  const { cache, link, session, tasks } = core;

  async function signOut(): Promise<void> {
    await session.end('chosen');
    tasks.run(sendRevocations);
  }

  return {
    ...signInApi(core, signOut),
    ...avatarApi(core),
    signOut,
    async deleteAccount(confirmation) {
      if (confirmation.trim().toUpperCase() !== 'DELETE') {
        throw new PagerError('invalid_input', { field: 'confirm', message: 'Type DELETE to confirm.' });
      }
      await session.leave(() => link.call('delete_account', { confirm: 'DELETE' }));
      tasks.run(sendRevocations);
    },
    updateProfile: (changes) => queueCall(core, 'update_profile', changes),
    async setSosPreset(typed) {
      session.require();
      const message = parseInput(typedSosMessage, typed);
      await cache.write((change) => enqueue(change, { type: 'preset', message }));
    },
    listDevices: async () => (await link.call('list_devices', {})).devices,
    async revokeDevice(deviceId) {
      if (deviceId === session.require().deviceId) return signOut();
      await link.call('revoke_device', { deviceId });
      await link.pull();
    },
    async updateDevice(changes) {
      session.require();
      await cache.write((change) => {
        const unsent = queuedCalls(change.docs, 'update_device');
        dequeue(change, (job) => job.type === 'call' && job.name === 'update_device');
        enqueueCall(change, 'update_device', Object.assign({}, ...unsent, changes));
      });
    },
    testPager: async () => ({ ringsAt: fromTimestamp((await link.call('test_pager', {})).ringsAt) }),
    async reportCrash(report) {
      await link.call('report_crash', report);
    },
    receiptCredential() {
      if (!session.identity) return null;
      const { serverUrl, userId, receiptToken } = session.identity;
      return { serverUrl, userId, receiptToken };
    },
  };
}
