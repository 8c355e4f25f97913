import { type CrashReport, crashReport } from '@nudge/protocol';
import { parse } from 'stacktrace-parser';

type Frame = CrashReport['frames'][number];

const frameSchema = crashReport.shape.frames.element;
/** Code lives in these files only. Any other address in a stack could be a page's, with an id in it. */
const CODE_FILE = /[\w.-]+\.(?:js|bundle|jsbundle|hbc)(?=$|[?#/])/;
const MOST_FRAMES = 50;

/** A stack begins with the message, whose lines can look like frames. */
function stackWithoutMessage({ stack = '', message }: Error): string {
  const start = message ? stack.indexOf(message) : -1;
  return start < 0 ? stack : stack.slice(start + message.length);
}

function framesOf(error: Error): Frame[] {
  return parse(stackWithoutMessage(error))
    .flatMap(({ file, methodName, lineNumber, column }) => {
      const frame = frameSchema.safeParse({
        file: file?.match(CODE_FILE)?.[0],
        method: frameSchema.shape.method.catch('').parse(methodName),
        line: lineNumber,
        column: column ?? 0,
      });
      return frame.success ? [frame.data] : [];
    })
    .slice(0, MOST_FRAMES);
}

/** Built from nothing but the error's class and its places in the code. The message is never copied. */
export function reportOf(thrown: unknown, build: Pick<CrashReport, 'version' | 'platform'>): CrashReport {
  if (!(thrown instanceof Error)) return { ...build, errorClass: 'NotAnError', frames: [] };
  // The class's own name, since `name` is a field that any code can set to any text.
  const errorClass = crashReport.shape.errorClass.catch('Error').parse(thrown.constructor.name);
  return { ...build, errorClass, frames: framesOf(thrown) };
}
