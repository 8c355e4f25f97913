import { limits } from '@nudge/protocol';
import { refused } from '../terminal/failure.ts';

const MOST_BYTES = 4 * limits.nudgeText * limits.bytesPerCharacter;
// biome-ignore lint/suspicious/noControlCharactersInRegex: it finds the colours in a program's output
const COLOURS = /\u001b\[[\d;]*[mK]/g;

async function readStdin(): Promise<string> {
  const chunks: Buffer[] = [];
  let bytes = 0;
  for await (const chunk of process.stdin) {
    bytes += chunk.length;
    if (bytes > MOST_BYTES) throw refused('too_large', `A nudge can have up to ${limits.nudgeText} characters.`);
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks)).replace(COLOURS, '');
}

/** The words of a command line as one text, quoted or not. A lone `-` reads stdin. */
export async function readText(words: readonly string[]): Promise<string> {
  const text = words.join(' ');
  return text === '-' ? readStdin() : text;
}
