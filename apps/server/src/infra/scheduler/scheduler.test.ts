import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { systemClock } from '../clock.ts';
import { createLog } from '../log.ts';
import { createScheduler } from './scheduler.ts';

let lines;
let scheduler;
beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  lines = [];
  scheduler = createScheduler(systemClock, createLog({ write: (line) => lines.push(line) }, systemClock));
});
afterEach(async () => {
  await scheduler.close();
  vi.useRealTimers();
});

function timers(name, due) {
  const firedAt = [];
  const run = async () => {
    if (!(due[0] <= Date.now())) return false;
    due.shift();
    firedAt.push(Date.now());
    return true;
  };
  return { name, run, nextDueAt: async () => due[0] ?? null, firedAt };
}

test('a job runs when it is due, while another hangs and a third keeps failing', async () => {
  const hanging = Promise.withResolvers();
  const job = timers('timers', [40, 40, 1234]);
  const failing = { name: 'failing', run: () => Promise.reject(new Error('sam@example.org')) };
  scheduler.start([{ name: 'hanging', run: () => hanging.promise }, failing, job]);
  await vi.advanceTimersByTimeAsync(2000);
  hanging.resolve(false);
  expect(job.firedAt).toEqual([40, 40, 1234]);
  expect(lines).toHaveLength(1);
  expect(lines[0]).not.toContain('example.org');
});

test('a row written elsewhere is seen within 250 ms, and at once after a wake', async () => {
  const due = [];
  const job = timers('timers', due);
  scheduler.start([job]);
  await vi.advanceTimersByTimeAsync(10);
  due.push(10);
  await vi.advanceTimersByTimeAsync(290);
  due.push(300);
  scheduler.wake('timers');
  await vi.advanceTimersByTimeAsync(0);
  expect(job.firedAt).toEqual([250, 300]);
});
