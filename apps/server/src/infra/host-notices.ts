import { DAY } from '@nudge/protocol';
import type { Clock } from './clock.ts';
import type { LogStream } from './log.ts';

/** Prints something that the host has to put right. The same sentence is printed once a day at most. */
export type TellHost = (sentence: string) => void;

export function createTellHost(terminal: LogStream, clock: Clock): TellHost {
  const toldAt = new Map<string, number>();
  return (sentence) => {
    if (clock.now() - (toldAt.get(sentence) ?? Number.NEGATIVE_INFINITY) < DAY) return;
    toldAt.set(sentence, clock.now());
    terminal.write(`${sentence}\n`);
  };
}
