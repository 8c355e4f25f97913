import type { AppleSignIn } from './apple-sign-in-contract';

/** Only iOS has it. */
export const appleSignIn: AppleSignIn | null = null;
