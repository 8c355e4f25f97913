import { isPagerError } from '@nudge/protocol';
import { CommanderError } from 'commander';
import { formatSpan } from '../show/time.ts';
import { note, ReaderGone } from './output.ts';

const REFUSED = 1;
const WRONG_USAGE = 2;
const NOT_DONE_YET = 3;

/** Ends a command with a sentence and an exit code. */
export class CommandFailure extends Error {
  readonly exitCode: number;
  readonly details: readonly string[];

  constructor(exitCode: number, sentence: string, details: readonly string[]) {
    super(sentence);
    this.exitCode = exitCode;
    this.details = details;
  }
}

export const refused = (code: string, sentence: string, ...details: string[]): CommandFailure =>
  new CommandFailure(REFUSED, `${code}: ${sentence}`, details);

export const wrongUsage = (sentence: string, ...details: string[]): CommandFailure =>
  new CommandFailure(WRONG_USAGE, `error: ${sentence}`, details);

export const notDoneYet = (sentence: string, ...details: string[]): CommandFailure =>
  new CommandFailure(NOT_DONE_YET, sentence, details);

export const messageOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));

function asFailure(error: unknown): CommandFailure {
  if (error instanceof CommandFailure) return error;
  if (!isPagerError(error)) return refused('failed', messageOf(error));
  const { retryAfterMs } = error.body;
  return refused(error.code, error.message, ...(retryAfterMs ? [`Try again in ${formatSpan(retryAfterMs)}.`] : []));
}

/** Says what went wrong, and returns the exit code. */
export function reportFailure(error: unknown): number {
  if (error instanceof CommanderError) return error.exitCode === 0 ? 0 : WRONG_USAGE;
  if (error instanceof ReaderGone) return 0;
  const failure = asFailure(error);
  note([failure.message, ...failure.details]);
  return failure.exitCode;
}
