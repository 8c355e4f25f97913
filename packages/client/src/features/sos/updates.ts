import { type DeviceKeys, type Position, SECOND, type SosUpdate, sosBody } from '@nudge/protocol';
import type { Change } from '../../cache/cache.ts';
import { ownAddress, type Sealer } from '../../sealing/sealer.ts';

const REMEMBERED_SAFE_IDS = 200;
const CLOCK_TOLERANCE = 10 * SECOND;

interface Told {
  message: string | null;
  position: Position | null;
}

interface Source {
  id: string;
  checkInId: string | null;
  senderId: string;
  senderDevices: readonly DeviceKeys[];
}

/** Further in the future than two devices' ideas of the server's time can differ. */
export const isMisdated = ({ takenAt }: Position, now: number): boolean => takenAt > now + CLOCK_TOLERANCE;

const isSamePlace = (one: Position, other: Position | null): boolean =>
  one.latitude === other?.latitude && one.longitude === other.longitude && one.accuracyM === other.accuracyM;

/** Adds an update to what is known. One that is unreadable, has no fix or has an older fix takes nothing away. */
export function withUpdate(known: Told, update: SosUpdate | null, source: Source, sealer: Sealer, now: number): Told {
  const envelopeId = update?.type === 'check-in' ? source.checkInId : source.id;
  const body =
    update &&
    envelopeId &&
    sealer.read(sosBody, ownAddress(update.type, envelopeId, source.senderId), update, source.senderDevices);
  if (!body) return { message: known.message, position: known.position };
  // A fix dated in the future would otherwise outrank every true one after it.
  const fix = body.position && { ...body.position, takenAt: Math.min(body.position.takenAt, now) };
  // Nor may it read as just taken each time that it is fetched again.
  const isRepeat = body.position && isMisdated(body.position, now) && isSamePlace(body.position, known.position);
  const isNewer = fix && !isRepeat && (!known.position || fix.takenAt > known.position.takenAt);
  return { message: body.message, position: isNewer ? fix : known.position };
}

export function rememberSafe({ docs }: Change, sosId: string): void {
  if (!docs.safeIds.includes(sosId)) docs.safeIds = [...docs.safeIds, sosId].slice(-REMEMBERED_SAFE_IDS);
}
