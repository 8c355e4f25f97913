import { expect, test } from 'vitest';
import { createLog } from './log.ts';

function capture() {
  const lines = [];
  return { lines, log: createLog({ write: (line) => lines.push(line) }, { now: () => 0 }) };
}

test("a line is one JSON object, without an error's message or any field that is not listed", () => {
  const { lines, log } = capture();
  const error = Object.assign(new TypeError('sam@example.org sent\n    at secret.ts:1 from 192.0.2.7'), {
    code: 'EPIPE',
    detail: 'Key (email)=(sam@example.org)',
  });
  log.error('call failed', { call: 'sync', error, token: 'eyJ', email: 'sam@example.org' });
  expect(lines.map((line) => JSON.parse(line))).toEqual([
    {
      time: '1970-01-01T00:00:00.000Z',
      level: 'error',
      event: 'call failed',
      call: 'sync',
      error: {
        name: 'TypeError',
        code: 'EPIPE',
        at: expect.arrayContaining([expect.stringMatching(/^log\.test\.ts:\d+$/)]),
      },
    },
  ]);
  expect(lines[0]).not.toMatch(/sam@|secret|192\.0|eyJ/);
});

test('a failure that repeats is written once, and another kind still gets its line', () => {
  const { lines, log } = capture();
  for (let times = 0; times < 1000; times++) log.error('call failed', { call: 'sync' });
  log.error('call failed', { call: 'start_sos' });
  expect(lines.map((line) => JSON.parse(line).call)).toEqual(['sync', 'start_sos']);
});
