import { isPagerError, type PagerError } from '@nudge/protocol';
import { useCallback, useRef, useState } from 'react';
import { errorMessage, isExpected } from '@/platform/error-message';
import { reportError } from '@/platform/errors';

export interface AsyncAction<Args extends unknown[]> {
  /** Never rejects. Resolves to whether the work succeeded; a call while busy is dropped and gives false. */
  run: (...args: Args) => Promise<boolean>;
  busy: boolean;
  /** The last failure as a translated sentence. */
  error: string | undefined;
  /** The last failure, for its code, field or wait. */
  failure: PagerError | undefined;
  clearError: () => void;
}

export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  onError?: (message: string) => void,
): AsyncAction<Args> {
  const [busy, setBusy] = useState(false);
  const [failed, setFailed] = useState<{ cause: unknown }>();
  // A second tap can come before React has shown `busy`.
  const running = useRef(false);
  const latest = useRef({ work, onError });
  latest.current = { work, onError };

  const run = useCallback(async (...args: Args): Promise<boolean> => {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    setFailed(undefined);
    try {
      await latest.current.work(...args);
      return true;
    } catch (cause) {
      if (!isExpected(cause)) reportError(cause);
      setFailed({ cause });
      latest.current.onError?.(errorMessage(cause));
      return false;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }, []);
  const clearError = useCallback(() => setFailed(undefined), []);

  return {
    run,
    busy,
    error: failed && errorMessage(failed.cause),
    failure: isPagerError(failed?.cause) ? failed.cause : undefined,
    clearError,
  };
}
