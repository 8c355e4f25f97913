import { isPagerError } from '@nudge/protocol';
import { notDoneYet } from './failure.ts';
import { note } from './output.ts';

export const atTerminal = (): boolean => process.stdin.isTTY === true;

export async function ask(question: string): Promise<string> {
  const { createInterface } = await import('node:readline/promises');
  const prompt = createInterface({ input: process.stdin, output: process.stderr });
  try {
    return await prompt.question(`${question} `);
  } catch {
    note('');
    throw notDoneYet('Stopped without an answer.');
  } finally {
    prompt.close();
  }
}

/** Asks again for as long as `use` finds the answer mistyped. */
export async function askUntilRight<Result>(
  question: string,
  use: (answer: string) => Result | Promise<Result>,
): Promise<Result> {
  for (;;) {
    try {
      return await use(await ask(question));
    } catch (error) {
      if (!isPagerError(error, 'invalid_input', 'wrong_code')) throw error;
      note(error.message);
    }
  }
}
