import type { Cancel } from '@nudge/client';

/** The listener runs before React Native's own handler, which ends the app. */
export function onUncaughtError(listener: (error: unknown) => void): Cancel {
  const original = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    try {
      listener(error);
    } finally {
      original(error, isFatal);
    }
  });
  return () => ErrorUtils.setGlobalHandler(original);
}
