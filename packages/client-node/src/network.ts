import type { OutgoingHttpHeaders } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { Exchange, Network, SocketHandlers } from '@nudge/client';
import type { WebSocket } from 'ws';
import loadWs from './load-ws.cjs';

const UPLOAD_CHUNK_BYTES = 64 * 1024;

interface Request {
  method: 'GET' | 'POST' | 'PUT';
  headers?: OutgoingHttpHeaders;
  body?: Uint8Array;
  onProgress?(fraction: number): void;
}

function exchange(url: string, { method, headers, body = new Uint8Array(), onProgress }: Request): Exchange<Buffer> {
  const controller = new AbortController();
  const reply = new Promise<{ status: number; body: Buffer }>((resolve, reject) => {
    // An import of node:http would load all of undici with it.
    const scheme = url.startsWith('https:') ? 'node:https' : 'node:http';
    const request = (process.getBuiltinModule(scheme) as typeof import('node:http')).request(url, {
      method,
      headers: method === 'GET' ? headers : { ...headers, 'content-length': body.length },
      signal: controller.signal,
    });
    request.on('error', reject);
    request.on('response', (response) => {
      buffer(response).then((bytes) => resolve({ status: response.statusCode ?? 0, body: bytes }), reject);
    });
    const writeFrom = (start: number): void => {
      onProgress?.(start / (body.length || 1));
      const end = start + UPLOAD_CHUNK_BYTES;
      if (end >= body.length) request.end(body.subarray(start), () => onProgress?.(1));
      else request.write(body.subarray(start, end), (error) => error || writeFrom(end));
    };
    writeFrom(0);
  });
  return { reply, abort: () => controller.abort() };
}

function asText({ reply, abort }: Exchange<Buffer>): Exchange<string> {
  return { reply: reply.then(({ status, body }) => ({ status, body: body.toString() })), abort };
}

export function connectWebSocket(url: string, handlers: SocketHandlers): WebSocket {
  const socket = new (loadWs().WebSocket)(url, { perMessageDeflate: false });
  socket.on('open', () => handlers.onOpen());
  socket.on('message', (data) => handlers.onText(data.toString()));
  socket.on('close', () => handlers.onClose());
  // A close follows every error, and is all that the engine acts on.
  socket.on('error', () => {});
  return socket;
}

export const nodeNetwork: Network = {
  post(url, json, token) {
    const headers = { 'content-type': 'application/json', ...(token !== null && { authorization: `Bearer ${token}` }) };
    return asText(exchange(url, { method: 'POST', headers, body: Buffer.from(json) }));
  },
  upload(url, body, onProgress) {
    const headers = { 'content-type': 'application/octet-stream' };
    return asText(exchange(url, { method: 'PUT', headers, body, onProgress }));
  },
  download: (url) => exchange(url, { method: 'GET' }),
  openSocket(url, handlers) {
    const socket = connectWebSocket(url, handlers);
    // A closing handshake would keep the process alive for 30 s on a dead link.
    return { send: (text) => socket.send(text), close: () => socket.terminate() };
  },
  // Node is told nothing about the machine's connectivity.
  onConnectivity: () => () => {},
};
