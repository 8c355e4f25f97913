import type { Feature } from '../../feature.ts';
import { requestCode, verifyCode } from './codes.ts';
import { listDevices, revokeOwnDevice, updateDevice } from './devices.ts';
import { readAccount, updateProfile } from './profile.ts';
import { refreshAccess, signOut } from './refresh.ts';
import { describeServer } from './server-info.ts';

export { announceDevices, revokeDevice } from './devices.ts';
export { announceProfile } from './profile.ts';
export { finishSignIn, type SignIn } from './sign-in.ts';
export { setSuspended } from './suspension.ts';

export const account: Feature = {
  calls: {
    server_info: describeServer,
    requestCode,
    verifyCode,
    refresh_token: refreshAccess,
    sign_out: signOut,
    list_devices: async ({ context, caller }) => ({
      devices: await listDevices(context.db, caller.userId, context.clock.now()),
    }),
    revoke_device: revokeOwnDevice,
    update_device: updateDevice,
    update_profile: updateProfile,
  },
  events: {
    'account.changed': async (reading) =>
      new Map((await readAccount(reading)).map((event) => [reading.viewer.userId, event])),
  },
  snapshot: readAccount,
};
