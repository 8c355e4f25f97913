import * as z from 'zod';
import { limits } from '../limits.ts';
import { encodedBytes, id } from '../wire.ts';

/** Opaque to the server, whatever its version. */
export const envelopeText = z
  .string()
  .max(limits.envelopeCharacters)
  .regex(/^[\w.-]+$/, 'expected an envelope');

/** An envelope as it is sent, with its key sealed for each device by id. */
export interface Sealed {
  envelope: string;
  keys: Record<string, string>;
}

export function sealedFor(mostDevices: number): z.ZodType<Sealed, Sealed> {
  const keys = z
    .record(id, encodedBytes(80))
    .refine((sealed) => Object.keys(sealed).length <= mostDevices, 'It is sealed for too many devices.');
  return z.object({ envelope: envelopeText, keys });
}

export const sealedForPair = sealedFor(2 * limits.devicesPerUser);
export const sealedForCircle = sealedFor((limits.contactsPerUser + 1) * limits.devicesPerUser);

/** An envelope as one device receives it: with its own key, or none if it was not sealed for this device. */
export const sealedForDevice = z.object({ envelope: z.string(), key: z.string().nullable() });
export type SealedForDevice = z.infer<typeof sealedForDevice>;

export function forDevice(sealed: Sealed, deviceId: string): SealedForDevice {
  return { envelope: sealed.envelope, key: sealed.keys[deviceId] ?? null };
}
