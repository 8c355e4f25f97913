import { PagerError } from '@nudge/protocol';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { size, useTheme } from '@/design';
import type { AppleSignIn } from './apple-sign-in-contract';

function Button({ onPress }: { onPress: () => void }): ReactElement {
  const dark = useTheme().scheme === 'dark';
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={dark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={size.button / 2}
      onPress={onPress}
      style={{ height: size.button }}
    />
  );
}

async function ask(nonce: string): ReturnType<AppleSignIn['ask']> {
  const requestedScopes = [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL];
  const credential = await signInAsync({ nonce, requestedScopes }).catch((error: { code?: string }) => {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw new PagerError('apple_refused');
  });
  if (!credential) return null;
  const { identityToken, authorizationCode, fullName } = credential;
  if (!identityToken || !authorizationCode) throw new PagerError('apple_refused');
  return { proof: { identityToken, authorizationCode }, name: fullName?.givenName ?? '' };
}

export const appleSignIn: AppleSignIn | null = { Button, ask };
