import type { EngineState } from '@nudge/client';
import { router, Stack, usePathname, useUnstableGlobalHref } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useReducedMotion, useTheme, useWide } from '@/design';
import { useEngineState } from '@/engine';
import { getPreference, setPreference } from '@/platform/preferences';
import { Boundary } from './Boundary';
import { CrashedScreen, SuspendedScreen } from './obstacles';

const WELCOME = '/welcome';
const SERVER = '/server';
/** Stored, because a phone may discard the app while the person fetches their code. */
const AFTER_SIGN_IN = 'after-sign-in';

function hasAccount({ session }: EngineState): boolean {
  return session === 'signed_in' || session === 'suspended';
}

/** Every route needs an account unless it is named here. */
function isOpen(path: string, withAccount: boolean): boolean {
  return path === SERVER || (path === WELCOME) !== withAccount;
}

function startOverAt(path: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(path);
}

function useRedirects(): void {
  const path = usePathname();
  const href = useUnstableGlobalHref();
  const withAccount = useEngineState(hasAccount);
  const hadAccount = useRef(withAccount);
  const redirect = useEffectEvent(() => {
    if (withAccount) {
      const wanted = getPreference(AFTER_SIGN_IN);
      setPreference(AFTER_SIGN_IN, null);
      startOverAt('/');
      if (wanted) router.push(wanted);
    } else {
      // The screen on which someone signed out is not where the next person wants to go.
      if (!hadAccount.current && path !== '/') setPreference(AFTER_SIGN_IN, href);
      startOverAt(WELCOME);
    }
  });
  useEffect(() => {
    if (!isOpen(path, withAccount)) redirect();
    else if (withAccount || path === WELCOME) hadAccount.current = withAccount;
  }, [path, withAccount]);
}

function Guarded({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const withAccount = useEngineState(hasAccount);
  const suspended = useEngineState((state) => state.session === 'suspended');
  if (!isOpen(`/${name}`, withAccount)) return null;
  if (suspended) return <SuspendedScreen />;
  function recover(retry: () => void): void {
    router.dismissTo('/');
    retry();
  }
  return <Boundary fallback={(retry) => <CrashedScreen onRetry={() => recover(retry)} />}>{children}</Boundary>;
}

export function Routes(): ReactElement {
  const { colors } = useTheme();
  const still = useReducedMotion();
  const wide = useWide();
  useRedirects();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: still || wide ? 'fade' : 'default',
        contentStyle: { backgroundColor: colors.canvas },
      }}
      screenLayout={({ route, children }) => <Guarded name={route.name}>{children}</Guarded>}
    />
  );
}
