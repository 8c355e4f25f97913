import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

const STREETS = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
  <path d="M0 0h256v256H0z" fill="#ece7de"/><path d="M104 24h62v82h-62z" fill="#cfe5c3"/>
  <path d="M0 205q64-30 128 0t128 0" fill="none" stroke="#b9d9e8" stroke-width="18"/>
  <path d="M0 120h256M90 0v256M180 0v256M0 10h256M0 64h90" fill="none" stroke="#fff" stroke-width="9"/></svg>`;

export interface TileServer {
  origin: string;
  requests: string[];
  close(): void;
}

/** A host's map server, whose every tile is the same few streets. */
export async function startTileServer(): Promise<TileServer> {
  const requests: string[] = [];
  const server = createServer((request, response) => {
    requests.push(request.url ?? '');
    response.setHeader('content-type', 'image/svg+xml').end(STREETS);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { origin: `http://127.0.0.1:${port}`, requests, close: () => void server.close() };
}
