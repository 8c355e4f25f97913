import type { SocketHandlers } from '@nudge/client';
import { WebSocket } from 'ws';

export function connectWebSocket(url: string, handlers: SocketHandlers): WebSocket {
  const socket = new WebSocket(url, { perMessageDeflate: false });
  socket.on('open', () => handlers.onOpen());
  socket.on('message', (data) => handlers.onText(data.toString()));
  socket.on('close', () => handlers.onClose());
  // A close follows every error, and is all that the engine acts on.
  socket.on('error', () => {});
  return socket;
}
