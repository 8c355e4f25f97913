import { PagerError } from '@nudge/protocol';
import type { Viewer } from '../../feature.ts';
import type { Queryable } from '../db/database.ts';

/** Why a device may not act, as the SQL function `device_refusal` says it. */
export type DeviceRefusal = 'device_revoked' | 'device_unknown' | 'suspended';

export async function assertLive(db: Queryable, { userId, deviceId }: Viewer): Promise<void> {
  const [row] = await db.query<{ refusal: DeviceRefusal | null }>('select device_refusal($1, $2) as refusal', [
    userId,
    deviceId,
  ]);
  if (row?.refusal) throw new PagerError(row.refusal);
}
