import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';

const LOOPBACK = '127.0.0.1';

/**
 * A port for a program that cannot be given port 0. One that was merely free could go to any other test before the
 * program binds it. The connection that ends here lingers for a minute, in which only those who name the port get it.
 */
export async function reservePort(): Promise<number> {
  const server = createServer((socket) => socket.end()).listen(0, LOOPBACK);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(connect(port, LOOPBACK).resume(), 'close');
  await once(server.close(), 'close');
  return port;
}
