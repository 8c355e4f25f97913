import { type Account, presetBody } from '@nudge/protocol';
import type { Documents } from '../../cache/documents.ts';
import type { Core } from '../../core.ts';
import { enqueue, type Handlers, queued, queuedCalls } from '../../outbox/jobs.ts';
import { liveDevices, ownAddress, pinDevices } from '../../sealing/sealer.ts';
import type { PageContext } from '../../sync/page-context.ts';
import type { Me } from '../../views.ts';
import { ownDevices } from '../circle/circle.ts';
import { forgetAvatar } from './avatars.ts';

export function applyAccount({ change, sealer }: PageContext, account: Account): void {
  const { docs, journal } = change;
  const known = docs.account;
  const { devices, added } = pinDevices(known?.devices ?? [], account.devices);
  const address = ownAddress('preset', account.userId, account.userId);
  const sosPreset = sealer.read(presetBody, address, account.sosPreset, devices)?.message ?? known?.sosPreset ?? null;
  docs.account = { ...account, devices, sosPreset };
  if (!known) return;

  if (known.avatarId !== account.avatarId) forgetAvatar(change, known.avatarId);
  const newcomers = liveDevices(added);
  for (const { id } of newcomers) journal.push({ type: 'device.added', deviceId: id });
  if (newcomers.length > 0 && sosPreset !== null && queued(docs, 'preset').length === 0) {
    enqueue(change, { type: 'preset', message: sosPreset });
  }
}

export function meView(docs: Documents): Me | null {
  if (!docs.account || !docs.session) return null;
  const { devices: _, ...stored } = docs.account;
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
