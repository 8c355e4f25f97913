import { HOUR, MINUTE } from '@nudge/protocol';
import { toast } from '@/design';
import { useAction, useEngine } from '@/engine';

export const EXTENSIONS = [15 * MINUTE, HOUR];

export interface Answers {
  ok: () => void;
  extend: (byMs: number) => void;
  stop: () => void;
}

export function useAnswers(afterwards?: () => Promise<void>): Answers {
  const { checkIn } = useEngine();
  const answer = useAction(
    async (send: () => Promise<void>) => {
      await send();
      await afterwards?.();
    },
    (message) => toast(message, 'error'),
  );
  return {
    ok: () => void answer.run(() => checkIn.ok()),
    extend: (byMs) => void answer.run(() => checkIn.extend(byMs)),
    stop: () => void answer.run(() => checkIn.stop()),
  };
}
