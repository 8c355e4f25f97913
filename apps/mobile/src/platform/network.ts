import type { Exchange, Network, Socket, SocketHandlers } from '@nudge/client';
import { onConnectivity } from './connectivity';

interface Outgoing {
  method: 'GET' | 'POST' | 'PUT';
  url: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  onProgress?: (fraction: number) => void;
}

// XMLHttpRequest, because fetch reports no upload progress.
function exchange<Body>(
  { method, url, headers = {}, body, onProgress }: Outgoing,
  responseType: 'text' | 'arraybuffer',
  read: (request: XMLHttpRequest) => Body,
): Exchange<Body> {
  const request = new XMLHttpRequest();
  const reply = new Promise<{ status: number; body: Body }>((resolve, reject) => {
    request.open(method, url);
    request.responseType = responseType;
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    if (onProgress) request.upload.onprogress = ({ loaded, total }) => total > 0 && onProgress(loaded / total);
    const fail = (): void => reject(new Error('The server did not reply.'));
    request.onload = () => resolve({ status: request.status, body: read(request) });
    request.onerror = fail;
    request.onabort = fail;
    request.ontimeout = fail;
    request.send(body as XMLHttpRequestBodyInit | undefined);
  });
  return { reply, abort: () => request.abort() };
}

function exchangeText(outgoing: Outgoing): Exchange<string> {
  return exchange(outgoing, 'text', (request) => request.responseText);
}

function openSocket(url: string, { onOpen, onText, onClose }: SocketHandlers): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => onOpen();
  socket.onmessage = ({ data }) => typeof data === 'string' && onText(data);
  socket.onclose = () => onClose();
  return {
    send(text) {
      if (socket.readyState === WebSocket.OPEN) socket.send(text);
    },
    close: () => socket.close(),
  };
}

export const network: Network = {
  post: (url, body, token) =>
    exchangeText({
      method: 'POST',
      url,
      body,
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    }),
  upload: (url, body, onProgress) =>
    exchangeText({ method: 'PUT', url, body, onProgress, headers: { 'content-type': 'application/octet-stream' } }),
  download: (url) => exchange({ method: 'GET', url }, 'arraybuffer', (request) => new Uint8Array(request.response)),
  openSocket,
  onConnectivity,
};
