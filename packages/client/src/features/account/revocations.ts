import { MINUTE } from '@nudge/protocol';
import type { Core } from '../../core.ts';
import { isTemporary } from '../../sync/http.ts';
import { Alarm } from '../../tasks.ts';

/** Tells servers of devices that were wiped. It stands apart from the outbox, which belongs to the account. */
export function revocationSender({ cache, http, tasks }: Core): () => Promise<void> {
  const retry = new Alarm(tasks);
  return async function send(): Promise<void> {
    for (const { serverUrl, deviceId, refreshToken } of cache.docs.revocations) {
      const isPending = await http
        .call(serverUrl, 'sign_out', { deviceId, refreshToken })
        .then(() => false, isTemporary);
      if (isPending) {
        retry.set(MINUTE, () => tasks.run(send));
        continue;
      }
      await cache.write(({ docs }) => {
        docs.revocations = docs.revocations.filter((revocation) => revocation.deviceId !== deviceId);
      });
    }
  };
}
