import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createBatcher } from './batcher.ts';

test('a higher rank overtakes other lanes, and never its own', async () => {
  const batches = [];
  const submit = createBatcher({
    most: 2,
    laneOf: (item) => item[0],
    rankOf: (item) => item.split('!').length - 1,
    async run(items) {
      batches.push(items.join(' '));
      return items;
    },
  });
  await Promise.all(['a1', 'a2', 'a3', 'd1!', 'b1', 'a4', 'b2!!', 'b3', 'c1!!'].map(submit));
  expect(batches).toEqual(['a1', 'b1 b2!!', 'c1!! d1!', 'a2 a3', 'a4 b3']);
});

test('a batch is answered once the next has started, and in turn however soon that ends', async () => {
  const steps = [];
  const submit = createBatcher({
    most: 1,
    async run(items) {
      steps.push(`run ${items}`);
      return () => {
        steps.push(`answer ${items}`);
        return items;
      };
    },
  });
  await Promise.all(['a', 'b', 'c'].map(submit));
  expect(steps).toEqual(['run a', 'run b', 'answer a', 'run c', 'answer b', 'answer c']);
});

test('bad items fail alone, and the rest of their batch is stored once and answered in order', async () => {
  const [stored, answered] = [[], []];
  const submit = createBatcher({
    most: 8,
    isItemFault: () => true,
    async run(items) {
      await setImmediate();
      if (items.includes('bad')) throw new Error('Bad');
      stored.push(...items);
      return () => {
        answered.push(...items);
        return items;
      };
    },
  });
  const items = ['a', 'b', 'bad', 'c', 'd', 'e', 'f', 'g', 'bad', 'h'];
  expect(await Promise.all(items.map((item) => submit(item).catch(() => 'bad')))).toEqual(items);
  expect(stored).toEqual([...'abcdefgh']);
  expect(answered).toEqual(stored);
});
