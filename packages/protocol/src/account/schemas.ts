import * as z from 'zod';
import { limits } from '../limits.ts';
import { sealedForDevice } from '../sealing/schemas.ts';
import { compactCode, typedName } from '../text.ts';
import { encodedBytes, id, timestamp } from '../wire.ts';
import { pagerId } from './pager-id.ts';

export const mascots = ['owl', 'cat', 'robot', 'duck'] as const;
export const themes = ['sunrise', 'ocean', 'night', 'mono'] as const;
export const platforms = ['ios', 'android', 'web', 'cli'] as const;
export type Mascot = (typeof mascots)[number];
export type Theme = (typeof themes)[number];
export type Platform = (typeof platforms)[number];

export const typedEmail = z
  .string()
  .overwrite((typed) =>
    typed
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .trim()
      .toLowerCase(),
  )
  .refine(
    (email) => email.length <= 254 && /^[^\s\p{C}@<>(),;:"\\]+@[\p{L}\p{M}\d-]+(\.[\p{L}\p{M}\d-]+)+$/u.test(email),
    'Enter an email address such as name@example.org.',
  );

export const typedCode = z
  .string()
  .overwrite(compactCode)
  .refine((code) => /^\d{6}$/.test(code), 'The code has 6 digits.');

export const typedDisplayName = typedName(limits.displayName, {
  empty: 'Enter the name that your people know you by.',
  tooLong: 'A name can have up to 40 characters.',
});

/** What a device's pager check found: whether it rings through silent mode. */
export const deviceRingLevel = z.enum(['rings', 'may_not_ring']);
export type DeviceRingLevel = z.infer<typeof deviceRingLevel>;

const publicKeys = { id, signingKey: encodedBytes(32), sealingKey: encodedBytes(32) };

/** Nothing is sealed for a retired device, but what it signed still verifies. */
export const deviceKeys = z.object({ ...publicKeys, retired: z.boolean() });
export type DeviceKeys = z.infer<typeof deviceKeys>;

export const newDevice = z.object({
  ...publicKeys,
  name: typedName(limits.deviceName, { empty: 'A device needs a name.', tooLong: "The device's name is too long." }),
  platform: z.enum(platforms),
});
export type NewDevice = z.infer<typeof newDevice>;

export const deviceSummary = z.object({
  id,
  name: z.string(),
  platform: z.string(),
  addedAt: timestamp,
  lastSeenAt: timestamp,
});
export type DeviceSummary = z.infer<typeof deviceSummary>;

export const profile = z.object({
  displayName: z.string(),
  /** Changes with the picture, so a device may keep a picture for as long as its id stands. */
  avatarId: id.nullable(),
  mascot: z.enum(mascots).catch('owl'),
});
export type Profile = z.infer<typeof profile>;

export const account = z.object({
  ...profile.shape,
  userId: id,
  pagerId,
  email: z.string().nullable(),
  theme: z.enum(themes).catch('sunrise'),
  hidesRingLevel: z.boolean(),
  sosPreset: sealedForDevice.nullable(),
  devices: z.array(deviceKeys),
});
export type Account = z.infer<typeof account>;

export const accessToken = z.object({ accessToken: z.string(), expiresAt: timestamp, now: timestamp });

/** Until `done`, the code or Apple token stays valid and the same call is made again with the missing answer. */
export const signInStep = z.discriminatedUnion('step', [
  z.object({ step: z.literal('name') }),
  z.object({ step: z.literal('choose_device'), devices: z.array(deviceSummary) }),
  z.object({
    step: z.literal('done'),
    userId: id,
    ...accessToken.shape,
    refreshToken: z.string(),
    receiptToken: z.string(),
  }),
]);
export type SignInStep = z.infer<typeof signInStep>;

export const serverInfo = z.object({
  product: z.literal('urgent-nudge'),
  version: z.string(),
  now: timestamp,
  codeDelivery: z.enum(['email', 'terminal']),
  appleSignIn: z.boolean(),
  /** The app builds that this server holds credentials to wake, and its public Web Push key. */
  push: z.object({
    apnsTopic: z.string().nullable(),
    fcmProject: z.string().nullable(),
    webPushKey: z.string().nullable(),
  }),
  /** A raster tile address with {z}, {x} and {y}, where the host chose one. */
  mapTiles: z.object({ url: z.string(), attribution: z.string() }).nullable(),
  crashReports: z.boolean(),
});
export type ServerInfo = z.infer<typeof serverInfo>;

/** What a device signs to use its refresh token. */
export const refreshProofText = (deviceId: string, refreshToken: string, signedAt: string): string =>
  JSON.stringify(['urgent-nudge/refresh', deviceId, refreshToken, signedAt]);

/** All that leaves a device about a crash. No message, since a message can quote content. */
export const crashReport = z.object({
  errorClass: z.string().regex(/^[A-Za-z]{1,60}$/),
  frames: z
    .array(
      z.object({
        file: z.string().regex(/^[\w.-]{1,100}$/),
        method: z.string().regex(/^[\w$.<>]{0,100}$/),
        line: z.int().nonnegative(),
        column: z.int().nonnegative(),
      }),
    )
    .max(50),
  version: z.string().regex(/^[\w.-]{1,30}$/),
  platform: z.enum(platforms),
});
export type CrashReport = z.infer<typeof crashReport>;
