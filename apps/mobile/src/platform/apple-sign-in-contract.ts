import type { ComponentType } from 'react';

export interface AppleProof {
  identityToken: string;
  authorizationCode: string;
}

export interface AppleSignIn {
  /** Apple's own button, as its guidelines ask. */
  Button: ComponentType<{ onPress: () => void }>;
  /** Null when the person backs out. Apple gives a name only the first time. */
  ask: (nonce: string) => Promise<{ proof: AppleProof; name: string } | null>;
}
