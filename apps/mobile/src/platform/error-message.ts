import { errorBody, isPagerError } from '@nudge/protocol';
import { formatSpan, t, t as translateProtocolSentence } from '@/locale';
import { DeviceError } from './device-error';

/** It has a sentence of its own, and is no fault of the app. */
export const isExpected = (error: unknown): boolean => isPagerError(error) || error instanceof DeviceError;

/** A sentence for a PagerError, a DeviceError, an ErrorBody or anything else that was thrown. */
export function errorMessage(error: unknown): string {
  if (error instanceof DeviceError) return error.message;
  if (error instanceof Error && error.name === 'QuotaExceededError') {
    return t('This device is out of space. Free some, then try again.');
  }
  const body = isPagerError(error) ? error.body : error instanceof Error ? undefined : errorBody.safeParse(error).data;
  if (!body) return t('Something went wrong. Try again.');
  if (body.code === 'rate_limited' && body.retryAfterMs) {
    return t('That was too many in a short time. Try again in {{wait}}.', { wait: formatSpan(body.retryAfterMs) });
  }
  // The protocol's English sentences are keys in the catalogues, like the app's own.
  return translateProtocolSentence(body.message);
}
