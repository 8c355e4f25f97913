import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { SECOND } from '@nudge/protocol';
import type { Config } from './config.ts';
import { type Clock, systemClock } from './infra/clock.ts';
import { openMediaStore } from './infra/media-store/index.ts';
import { createApns } from './infra/push/apns.ts';
import { createFcm } from './infra/push/fcm.ts';
import type { Answer } from './infra/push/gateway.ts';

/** What trying an outside service found, in words for the host. */
export interface Finding {
  name: string;
  state: 'works' | 'off' | 'broken';
  message: string;
}

export function codeOf(error: unknown): string {
  const { code, cause, name } = error as NodeJS.ErrnoException;
  if (typeof code === 'string') return code;
  return cause ? codeOf(cause) : name;
}

async function tryPush(
  name: string,
  service: { check(signal: AbortSignal): Promise<Answer> } | null,
  whenOff: string,
): Promise<Finding> {
  if (!service) return { name, state: 'off', message: whenOff };
  try {
    const { outcome, fault, code, status } = await service.check(AbortSignal.timeout(10 * SECOND));
    if (outcome === 'accepted') return { name, state: 'works', message: 'The credentials were accepted.' };
    return { name, state: 'broken', message: fault ?? `${name} is not taking pushes just now (${code ?? status}).` };
  } catch (error) {
    return { name, state: 'broken', message: `${name} cannot be reached (${codeOf(error)}).` };
  }
}

/** Tries the APNs and FCM credentials without reaching any phone. It needs no database. */
export function checkPush(config: Config, clock: Clock = systemClock): Promise<Finding[]> {
  const apns = createApns(config, clock);
  return Promise.all([
    tryPush('APNs', apns, 'iPhones cannot be woken until NUDGE_APNS_KEY_FILE is set.'),
    tryPush('FCM', createFcm(config, clock), 'Android phones cannot be woken until NUDGE_FCM_KEY_FILE is set.'),
  ]).finally(() => apns?.close());
}

/** Writes, reads and deletes one small blob. It needs no database. */
export async function checkMediaStore(config: Config): Promise<Finding> {
  const name = 'Media store';
  const place = config.s3Url ? 'the bucket at NUDGE_S3_URL' : `the folder ${config.dataDir}`;
  const address = { ownerId: randomUUID(), mediaId: randomUUID() };
  const bytes = randomBytes(64);
  try {
    const store = await openMediaStore(config);
    await store.write(address, Readable.from([bytes]), bytes.length);
    const blob = await store.read(address);
    const isIntact = blob && bytes.equals(await buffer(blob));
    await store.removeOwner(address.ownerId);
    return isIntact
      ? { name, state: 'works', message: `Photos and voice are kept in ${place}.` }
      : { name, state: 'broken', message: `What was written to ${place} did not come back.` };
  } catch (error) {
    const advice = config.s3Url ? 'Check that the bucket exists, and its keys.' : 'Check its owner and free space.';
    return {
      name,
      state: 'broken',
      message: `Photos and voice cannot be kept in ${place} (${codeOf(error)}). ${advice}`,
    };
  }
}
