import { HOUR, MINUTE } from '@nudge/protocol';
import { toastError } from '@/design';
import { useAction, useEngine } from '@/engine';

export const EXTENSIONS = [15 * MINUTE, HOUR];

export interface Answers {
  ok: () => void;
  extend: (byMs: number) => void;
  stop: () => void;
}

export function useAnswers(): Answers {
  const { checkIn } = useEngine();
  const answer = useAction((send: () => Promise<void>) => send(), toastError);
  return {
    ok: () => void answer.run(() => checkIn.ok()),
    extend: (byMs) => void answer.run(() => checkIn.extend(byMs)),
    stop: () => void answer.run(() => checkIn.stop()),
  };
}
