import { expect, test } from 'vitest';
import { pair, texts } from './scenes.ts';

test('a burst that outruns a slow store costs a few commits and fetches, and the ring behind it sounds', async () => {
  let disk = Promise.resolve();
  let transactions = 0;
  const { world, ana, ben } = await pair({
    adaptPorts: (ports) => ({
      ...ports,
      async sql(statement, params) {
        await disk;
        if (/^begin/i.test(statement)) transactions++;
        return ports.sql(statement, params);
      },
    }),
  });
  const stall = Promise.withResolvers();
  disk = stall.promise;
  transactions = 0;
  const fetches = () => ben.network.requests.filter((request) => request === 'sync').length;
  const fetchesBefore = fetches();

  const burst = Array.from({ length: 30 }, (_, index) => `Note ${index}`);
  for (const text of burst) await ana.send(ben, text);
  const urgent = await ana.send(ben, 'Call me', { urgent: true });
  stall.resolve();
  await world.settle();

  expect(await texts(ben, ana)).toEqual([...burst, 'Call me']);
  expect(ben.alerts.queue).toMatchObject([{ id: urgent }]);
  expect(fetches() - fetchesBefore).toBeLessThan(5);
  expect(transactions).toBeLessThan(15);
});
