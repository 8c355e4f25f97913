import * as z from 'zod';
import { limits } from '../limits.ts';
import { pushAddress } from '../push/schemas.ts';
import { sealedFor } from '../sealing/schemas.ts';
import { type Call, encodedBytes, id, nothing, timestamp } from '../wire.ts';
import {
  accessToken,
  crashReport,
  deviceRingLevel,
  deviceSummary,
  mascots,
  newDevice,
  serverInfo,
  signInStep,
  themes,
  typedCode,
  typedDisplayName,
  typedEmail,
} from './schemas.ts';

const signIn = {
  /** A device that the account already has may sign in again with the same id and keys. */
  device: newDevice,
  /** Used only when the account is new. */
  displayName: typedDisplayName.optional(),
  /** The device to sign out when the account has no room for another. */
  replaceDeviceId: id.optional(),
};
const deviceCredential = { deviceId: id, refreshToken: z.string().max(200) };
const jpeg = z.base64().max(Math.ceil(limits.avatarBytes / 3) * 4);

export const accountCalls = {
  server_info: {
    summary: 'What this server offers.',
    auth: 'none',
    input: nothing,
    output: serverInfo,
    errors: [],
  },
  requestCode: {
    summary: 'Mails a sign-in code. The reply is the same whether or not the address has an account.',
    auth: 'none',
    input: z.object({ email: typedEmail }),
    output: z.object({ delivery: serverInfo.shape.codeDelivery }),
    errors: ['mail_failed'],
  },
  verifyCode: {
    summary: 'Signs a device in with a mailed code. The same device may repeat it after a lost reply.',
    auth: 'none',
    input: z.object({ email: typedEmail, code: typedCode, ...signIn }),
    output: signInStep,
    errors: ['wrong_code', 'code_expired', 'sign_up_closed', 'suspended', 'conflict'],
  },
  apple_nonce: {
    summary: 'A nonce for one Sign in with Apple.',
    auth: 'none',
    input: nothing,
    output: z.object({ nonce: z.string() }),
    errors: ['not_configured'],
  },
  verify_apple: {
    summary: "Signs a device in with Apple's identity token.",
    auth: 'none',
    input: z.object({ identityToken: z.string().max(8192), authorizationCode: z.string().max(1024), ...signIn }),
    output: signInStep,
    errors: ['apple_refused', 'not_configured', 'sign_up_closed', 'suspended', 'conflict'],
  },
  refresh_token: {
    summary: "A new access token, for the refresh token and the device's signature. The refresh token never rotates.",
    auth: 'none',
    input: z.object({ ...deviceCredential, signedAt: timestamp, signature: encodedBytes(64) }),
    output: accessToken,
    errors: ['device_revoked', 'device_unknown', 'stale_proof', 'suspended'],
  },
  sign_out: {
    summary: 'Revokes the calling device. It needs no signature, so it can be sent after the keys are wiped.',
    auth: 'none',
    input: z.object(deviceCredential),
    output: nothing,
    errors: [],
  },
  list_devices: {
    summary: "The account's signed-in devices.",
    auth: 'device',
    input: nothing,
    output: z.object({ devices: z.array(deviceSummary) }),
    errors: [],
  },
  revoke_device: {
    summary: "Signs out one of the account's devices.",
    auth: 'device',
    input: z.object({ deviceId: id }),
    output: nothing,
    errors: ['not_found'],
  },
  update_device: {
    summary: "Sets this device's push address, which leaves any other device, and what its pager check found.",
    auth: 'device',
    input: z.object({ push: pushAddress.nullable().optional(), ringLevel: deviceRingLevel.optional() }),
    output: nothing,
    errors: [],
  },
  update_profile: {
    summary: 'Changes the given parts of the profile.',
    auth: 'device',
    input: z.object({
      displayName: typedDisplayName.optional(),
      mascot: z.enum(mascots).optional(),
      theme: z.enum(themes).optional(),
      hidesRingLevel: z.boolean().optional(),
      sosPreset: sealedFor(limits.devicesPerUser).optional(),
    }),
    output: nothing,
    errors: [],
  },
  set_avatar: {
    summary: 'Sets or clears the profile picture, a JPEG without EXIF.',
    auth: 'device',
    input: z.object({ jpeg: jpeg.nullable() }),
    output: nothing,
    errors: [],
  },
  get_avatar: {
    summary: 'The picture of yourself, a contact, or someone who sent you a request.',
    auth: 'device',
    input: z.object({ avatarId: id }),
    output: z.object({ jpeg }),
    errors: ['not_found'],
  },
  test_pager: {
    summary: 'Rings this device through its push address in 10 seconds.',
    auth: 'device',
    input: nothing,
    output: z.object({ ringsAt: timestamp }),
    errors: [],
  },
  report_crash: {
    summary: "Relays a crash report, so that the monitoring service never sees a device's address.",
    auth: 'device',
    input: crashReport,
    output: nothing,
    errors: ['not_configured'],
  },
  delete_account: {
    summary: 'Deletes the account and all its data, and retires its pager ID.',
    auth: 'device',
    input: z.object({ confirm: z.literal('DELETE') }),
    output: nothing,
    errors: [],
  },
} as const satisfies Record<string, Call>;
