import { appleId, appleKeyFile } from '../../infra/key-files.ts';
import { address, type Setting } from '../../infra/settings.ts';

export const appleSettings = {
  appleSignInKey: {
    variable: 'NUDGE_APPLE_SIGN_IN_KEY_FILE',
    help: 'The Sign in with Apple key. It switches that sign-in on.',
    ...appleKeyFile,
  },
  appleSignInKeyId: { variable: 'NUDGE_APPLE_SIGN_IN_KEY_ID', help: 'The id of that key.', ...appleId },
  appleUrl: {
    variable: 'NUDGE_APPLE_URL',
    default: 'https://appleid.apple.com',
    help: "Where Apple's sign-in service is reached. Whoever answers there can sign in to any account.",
    ...address('https', 'http'),
  },
} as const satisfies Record<string, Setting<unknown>>;
