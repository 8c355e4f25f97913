import type { Feature } from '../../feature.ts';
import { appleJobs, appleRoutes, queueRevocations } from './revocation.ts';
import { createNonce, verifyApple } from './sign-in.ts';

export const apple: Feature = {
  calls: { apple_nonce: createNonce, verify_apple: verifyApple },
  routes: appleRoutes,
  jobs: appleJobs,
  serverInfo: ({ config }) => ({ appleSignIn: config.appleSignInKey !== null }),
  onUserDeleted: queueRevocations,
};
