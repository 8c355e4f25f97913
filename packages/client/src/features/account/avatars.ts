import { id, limits, PagerError, parseInput } from '@nudge/protocol';
import { base64 } from '@scure/base';
import type { AccountApi } from '../../api.ts';
import type { Change } from '../../cache/cache.ts';
import type { Core } from '../../core.ts';

const fileOf = (avatarId: string): string => `avatar-${avatarId}`;

export function forgetAvatar(change: Change, avatarId: string | null): void {
  if (avatarId) change.effects.push(({ files }) => files.remove(fileOf(avatarId)));
}

export function avatarApi({ link, ports, session }: Core): Pick<AccountApi, 'avatar' | 'setAvatar'> {
  return {
    async avatar(avatarId) {
      const identity = session.require();
      const cached = await ports.files.read(fileOf(parseInput(id, avatarId)));
      if (cached) return cached;
      const jpeg = base64.decode((await link.call('get_avatar', { avatarId })).jpeg);
      if (session.identity === identity) await ports.files.write(fileOf(avatarId), jpeg);
      return jpeg;
    },
    async setAvatar(jpeg) {
      if (jpeg && jpeg.length > limits.avatarBytes) throw new PagerError('too_large');
      await link.call('set_avatar', { jpeg: jpeg && base64.encode(jpeg) });
      await link.pull();
    },
  };
}
