import { SECOND, toTimestamp } from '@nudge/protocol';
import type { Clock } from './clock.ts';

/** All that a log line may hold. Nothing here can carry content, a token, an email address or a network address. */
const ALLOWED_FIELDS = ['call', 'job', 'code', 'status', 'service', 'count', 'attempt', 'durationMs'] as const;
const QUIET_PERIOD = 10 * SECOND;

export type LogFields = Partial<Record<(typeof ALLOWED_FIELDS)[number], string | number>> & { error?: unknown };

export interface LogStream {
  write(line: string): unknown;
}

/** `event` is a fixed phrase. A warning or error that repeats is counted rather than written again. */
export type Log = Record<'info' | 'warn' | 'error', (event: string, fields?: LogFields) => void>;

/** An error's message can quote what it was given, so only its class, code and place are kept. */
function describe(error: unknown): { name: string; code?: string; at?: string[] } {
  if (!(error instanceof Error)) return { name: typeof error };
  const trace = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length) ?? '';
  return {
    name: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    at: trace.match(/[\w.-]+\.[cm]?[jt]s:\d+/g)?.slice(0, 6),
  };
}

export function createLog(stream: LogStream, clock: Clock): Log {
  const recent = new Map<string, { writtenAt: number; repeats: number }>();

  function write(level: keyof Log, event: string, fields: LogFields = {}): void {
    const line: Record<string, unknown> = { time: toTimestamp(clock.now()), level, event };
    for (const name of ALLOWED_FIELDS) line[name] = fields[name];
    const error = fields.error === undefined ? undefined : describe(fields.error);
    if (level !== 'info') {
      const kind = [event, fields.call, fields.job, fields.service, fields.code, error?.code].join();
      const last = recent.get(kind);
      if (last && performance.now() - last.writtenAt < QUIET_PERIOD) {
        last.repeats++;
        return;
      }
      line.repeats = last?.repeats || undefined;
      recent.set(kind, { writtenAt: performance.now(), repeats: 0 });
    }
    stream.write(`${JSON.stringify({ ...line, error })}\n`);
  }

  return {
    info: (event, fields) => write('info', event, fields),
    warn: (event, fields) => write('warn', event, fields),
    error: (event, fields) => write('error', event, fields),
  };
}
