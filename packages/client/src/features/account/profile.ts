import { type Account, presetBody } from '@nudge/protocol';
import type { Documents } from '../../cache/documents.ts';
import type { Core } from '../../core.ts';
import { enqueueCall } from '../../outbox/calls.ts';
import { enqueue, type Handlers, queued, queuedCalls } from '../../outbox/jobs.ts';
import { liveDevices, ownAddress, pinDevices } from '../../sealing/sealer.ts';
import type { PageContext } from '../../sync/page-context.ts';
import type { Me } from '../../views.ts';
import { ownDevices } from '../circle/circle.ts';
import { forgetAvatar } from './avatars.ts';

export function applyAccount({ change, sealer, isRewound }: PageContext, account: Account): void {
  const { docs, journal } = change;
  const known = docs.account;
  const { devices, added } = pinDevices(known?.devices ?? [], account.devices);
  const address = ownAddress('preset', account.userId, account.userId);
  const sosPreset = sealer.read(presetBody, address, account.sosPreset, devices)?.message ?? known?.sosPreset ?? null;
  const retiredIds = account.devices.flatMap(({ id, retired }) => (retired ? id : []));
  const revokedIds = [...new Set([...(known?.revokedIds ?? []), ...retiredIds])];
  docs.account = { ...account, devices, sosPreset, revokedIds };
  if (!known) return;

  // A restore can bring back a device that was lost or stolen.
  for (const { id } of isRewound ? liveDevices(account.devices) : []) {
    if (revokedIds.includes(id)) enqueueCall(change, 'revoke_device', { deviceId: id });
  }

  if (known.avatarId !== account.avatarId) forgetAvatar(change, known.avatarId);
  const newcomers = liveDevices(added);
  for (const { id } of newcomers) journal.push({ type: 'device.added', deviceId: id });
  if (newcomers.length > 0 && sosPreset !== null && queued(docs, 'preset').length === 0) {
    enqueue(change, { type: 'preset', message: sosPreset });
  }
}

export function meView(docs: Documents): Me | null {
  if (!docs.account || !docs.session) return null;
  const { devices: _, revokedIds: __, ...stored } = docs.account;
  const sosPreset = queued(docs, 'preset').at(-1)?.message ?? stored.sosPreset;
  return Object.assign(stored, ...queuedCalls(docs, 'update_profile'), { sosPreset, deviceId: docs.session.deviceId });
}

export function presetHandlers({ cache, link, session, time }: Core): Handlers<'preset'> {
  return {
    preset: {
      async run({ message }) {
        const { sealer } = session;
        const address = ownAddress('preset', sealer.userId, sealer.userId);
        await link.call('update_profile', {
          sosPreset: sealer.seal(address, { message }, time.now(), ownDevices(cache.docs)),
        });
        await link.pull();
        return undefined;
      },
    },
  };
}
