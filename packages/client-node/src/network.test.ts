import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { nodeNetwork } from './index.ts';

async function serve(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

test('a refusal is a reply like any other', async () => {
  const url = await serve(async (request, response) => {
    response.writeHead(403).end(`${request.headers.authorization} ${await buffer(request)}`);
  });
  expect(await nodeNetwork.post(url, '"é👋"', 'token').reply).toEqual({ status: 403, body: 'Bearer token "é👋"' });
});

test('bytes go up with progress and come down unchanged', async () => {
  let stored;
  const url = await serve(async (request, response) => {
    stored ??= await buffer(request);
    response.end(request.method === 'GET' ? stored : '');
  });
  const bytes = randomBytes(200_000);
  const progress = [];
  await nodeNetwork.upload(url, bytes, (fraction) => progress.push(fraction)).reply;
  expect(progress.length).toBeGreaterThan(2);
  expect(progress).toEqual(progress.toSorted());
  expect(progress.at(-1)).toBe(1);
  expect(bytes.equals((await nodeNetwork.download(url).reply).body)).toBe(true);
});

test('a reply that is cut short or aborted is no reply', async () => {
  const url = await serve((request, response) => {
    if (request.url === '/cut')
      response.writeHead(200, { 'content-length': 9 }).write('half', () => response.destroy());
  });
  await expect(nodeNetwork.download(`${url}/cut`).reply).rejects.toThrow();
  const hanging = nodeNetwork.post(url, '{}', null);
  hanging.abort();
  await expect(hanging.reply).rejects.toThrow('aborted');
});

test('a refused socket closes without opening', async () => {
  const url = await serve((_request, response) => response.writeHead(502).end());
  const first = await new Promise((resolve) => {
    const handlers = { onOpen: () => resolve('open'), onText: resolve, onClose: () => resolve('close') };
    nodeNetwork.openSocket(url.replace('http', 'ws'), handlers);
  });
  expect(first).toBe('close');
});
