import { startWorld } from '@nudge/testkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ReaderGone } from '../terminal/output.ts';
import { Printer } from './printer.ts';

const notes = Array.from({ length: 30 }, (_, index) => `Note ${index}`);

/** Ben has a backlog that he was not shown, and a reader that takes `lines` lines. */
async function backlog(lines) {
  const disk = { isFull: false };
  const world = await startWorld();
  const ana = await world.person('Ana');
  const ben = await world.person('Ben', {
    adaptPorts: (ports) => ({
      ...ports,
      sql: (statement, params) =>
        disk.isFull && statement === 'commit' ? Promise.reject(new Error('disk full')) : ports.sql(statement, params),
    }),
  });
  await world.connect(ana, ben);
  ben.alerts.enabled = false;
  for (const text of notes) await ana.engine.nudges.send(ben.userId, { kind: 'text', text });
  await world.settle();

  const printed = [];
  const printer = new Printer(ben.engine, {
    bell() {},
    async show({ text }) {
      if (printed.length === lines) throw new ReaderGone();
      printed.push(text);
    },
  });
  const pending = (await ben.engine.nudges.unalerted()).map((nudge) => ({ type: 'nudge.received', nudge }));
  async function printAll() {
    while (pending.length > 0) await printer.printNext(pending);
  }
  return { world, ana, ben, disk, printed, printAll };
}

test('a reader that leaves inside a slice has had delivered just what was printed', async () => {
  const { world, ana, ben, printAll } = await backlog(21);
  await expect(printAll()).rejects.toThrow(ReaderGone);
  await world.settle();
  const delivered = (await ana.thread(ben)).filter(({ state }) => state === 'delivered');
  expect(delivered.map(({ content }) => content.text)).toEqual(notes.slice(0, 21));
});

test('a full disk is a warning, and printing goes on', async () => {
  const { disk, printed, printAll } = await backlog(Infinity);
  const stderr = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  onTestFinished(() => stderr.mockRestore());
  disk.isFull = true;
  await printAll();
  expect(printed).toEqual(notes);
  expect(stderr).toHaveBeenCalledWith('warning: disk full\n');
});
