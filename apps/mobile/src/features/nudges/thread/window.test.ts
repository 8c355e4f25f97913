import { expect, test } from 'vitest';
import { keepUnchanged, MOST_IN_WINDOW, PAGE, readWindows } from './window';

function threadOf(count) {
  const all = Array.from({ length: count }, (_, index) => ({ id: String(index), state: 'sent' }));
  const store = {
    get: async (id) => ({ ...all[Number(id)] }),
    async thread(_contactId, { before, after, limit }) {
      const part =
        after === undefined
          ? all.slice(0, Number(before ?? all.length)).slice(-limit)
          : all.slice(Number(after) + 1, Number(after) + 1 + limit);
      return part.map((nudge) => ({ ...nudge }));
    },
  };
  return { all, reader: readWindows(store, 'maya') };
}

test('scrolling through 10,000 nudges and back passes each in order and holds only a few', async () => {
  const { reader } = threadOf(10_000);
  let window = await reader.newest();
  for (const [more, read] of [
    ['hasOlder', reader.older],
    ['hasNewer', reader.newer],
  ]) {
    const passed = new Set(window.nudges.map(({ id }) => id));
    while (window[more]) {
      window = await read(window);
      const { nudges } = window;
      expect(nudges.length).toBeLessThanOrEqual(MOST_IN_WINDOW);
      expect(nudges.every(({ id }, index) => Number(id) === Number(nudges[0].id) + index)).toBe(true);
      for (const { id } of nudges) passed.add(id);
    }
    expect(passed.size).toBe(10_000);
  }
});

test('a flood of new nudges does not move the start of a window that is read again', async () => {
  const { all, reader } = threadOf(100);
  const window = await reader.newest();
  for (let index = 100; index < 1100; index++) all.push({ id: String(index), state: 'sent' });
  const again = await reader.reread(window);
  expect(again.nudges[0].id).toBe(String(100 - PAGE));
  expect(again).toMatchObject({ hasOlder: true, hasNewer: true, nudges: { length: MOST_IN_WINDOW } });
});

test('only a nudge that changed gets a new identity', async () => {
  const { all, reader } = threadOf(2);
  const window = await reader.newest();
  all[1].state = 'seen';
  const { nudges } = keepUnchanged(await reader.reread(window), window);
  expect(nudges[0]).toBe(window.nudges[0]);
  expect(nudges[1].state).toBe('seen');
});
